import { act, waitFor } from '@testing-library/react-native';

import type { FakeAdapters } from '../adapters';

export function waitForMicrophone({ speechRecognition }: FakeAdapters): Promise<void> {
  return waitFor(() => {
    if (!speechRecognition.isListening()) throw new Error('No recognition session is listening');
  });
}

export function waitForSpeech({ speechSynthesis }: FakeAdapters, pattern: RegExp): Promise<void> {
  return waitFor(() => {
    const spokenText = speechSynthesis.getSpokenTexts().join(' ');
    if (!pattern.test(spokenText)) throw new Error(`"${spokenText}" does not match ${pattern}`);
  });
}

/** Emits `transcript` as soon as the app listens. */
export async function speakToApp(adapters: FakeAdapters, transcript: string): Promise<void> {
  await waitForMicrophone(adapters);
  // An asynchronous act() also covers the speech that the utterance starts at once.
  await act(() => Promise.resolve(adapters.speechRecognition.emitUtterance(transcript)));
}
