import { useLocales } from 'expo-localization';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasAudioFocus } from './useHasAudioFocus';
import { useScreenExit } from './useScreenExit';
import { useSpeechAccess, type SpeechAccess } from './useSpeechAccess';
import type { RecognitionSession } from '../adapters/recognitionSession';
import { useAdapters } from '../contexts/AdaptersProvider';
import { useOverlays } from '../contexts/OverlayContext';
import { playHaptic } from '../services/haptics';
import { acquireAudioFocus, releaseAudioFocus } from '../services/voice/audioFocus';
import type { RecognitionResult, Recognizer } from '../types/speech';

export const DICTATION_OWNER_ID = 'dictation';

export interface DictationTarget {
  value: string;
  onChangeText: (text: string) => void;
  maxLength: number;
}

interface Dictation {
  access: SpeechAccess;
  isDictating: boolean;
  toggleDictation: () => void;
}

/** Appends one utterance, in the device's language, to `value`. */
export function useDictation({ value, onChangeText, maxLength }: DictationTarget): Dictation {
  const { t } = useTranslation('voice');
  const { speechRecognition } = useAdapters();
  const { showToast } = useOverlays();
  const [{ languageTag }] = useLocales();
  const isDictating = useHasAudioFocus(DICTATION_OWNER_ID);
  const sessionRef = useRef<RecognitionSession>(null);
  const dictatedTextsRef = useRef(new Set<string>());

  function handleTranscript(transcript: string): void {
    const separator = /\S$/.test(value) ? ' ' : '';
    const dictatedText = (value + separator + transcript).slice(0, maxLength);

    dictatedTextsRef.current.add(dictatedText);
    onChangeText(dictatedText);
  }

  function handleEnd({ transcript, failure }: RecognitionResult): void {
    releaseAudioFocus();
    if (failure || !transcript) showToast({ message: t(`pauseHint.${failure ?? 'silence'}`) });
  }

  function startDictation(recognizer: Recognizer): void {
    dictatedTextsRef.current = new Set([value]);
    playHaptic('listen');

    const signal = acquireAudioFocus(DICTATION_OWNER_ID);
    const session = speechRecognition.startSession(
      { recognizer, expectsShortAnswer: false },
      { onTranscript: handleTranscript, onEnd: handleEnd },
    );
    signal.addEventListener('abort', () => session.abort());
    sessionRef.current = session;
  }

  const access = useSpeechAccess(languageTag, startDictation);

  function toggleDictation(): void {
    if (isDictating) sessionRef.current?.stop();
    else void access.requestAccess();
  }

  // After typing or sending, a later transcript would bring the previous text back.
  useEffect(() => {
    if (isDictating && !dictatedTextsRef.current.has(value)) releaseAudioFocus();
  }, [isDictating, value]);

  useScreenExit(releaseAudioFocus);

  return { access, isDictating, toggleDictation };
}
