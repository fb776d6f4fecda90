import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import type { FakeSpeechRecognition } from '../../adapters/speechRecognition';

const KEYSTROKE_VOLUME_LEVEL = 0.8;
const KEYSTROKE_DURATION_MS = 120;

interface TypedSpeechOverlayProps {
  speechRecognition: FakeSpeechRecognition;
}

/** Stands in for the microphone: keystrokes are interim results, and Enter ends the utterance. */
export function TypedSpeechOverlay({
  speechRecognition,
}: TypedSpeechOverlayProps): ReactElement | null {
  const { subscribe, isListening } = speechRecognition;
  const isVisible = useSyncExternalStore(subscribe, isListening);

  function handleChangeText(text: string): void {
    speechRecognition.emitInterimTranscript(text.trim());
    speechRecognition.emitVolume(KEYSTROKE_VOLUME_LEVEL);
    setTimeout(() => speechRecognition.emitVolume(0), KEYSTROKE_DURATION_MS);
  }

  if (!isVisible) return null;

  return (
    <TextInput
      aria-label="Preview microphone"
      autoFocus
      onChangeText={handleChangeText}
      onSubmitEditing={({ nativeEvent }) =>
        speechRecognition.emitUtterance(nativeEvent.text.trim())
      }
      placeholder="Type what you’d say, then Enter"
      placeholderTextColor="#C8C8C8"
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    position: 'absolute',
    top: 6,
    left: 16,
    right: 16,
    height: 44,
    paddingHorizontal: 16,
    borderRadius: 22,
    backgroundColor: '#303030',
    color: '#FFFFFF',
    fontSize: 16,
  },
});
