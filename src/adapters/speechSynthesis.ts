import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { retainAudioSession, selectPlaybackCategory } from './audioSession';

export interface Utterance {
  /** One sentence: Android rejects more than 4,000 characters without calling back. */
  text: string;
  /** An ISO 639 code with no region, which Android would not resolve. */
  languageCode: string;
  /** A multiple of the normal speed, from 0.5 to 2. */
  rate: number;
}

export type UtteranceOutcome = 'completed' | 'stopped' | 'failed';

export interface SpeechSynthesisAdapter {
  /** Always resolves: when the utterance ends, or at once when `signal` aborts. */
  speak(utterance: Utterance, signal: AbortSignal): Promise<UtteranceOutcome>;
}

// iOS multiplies its default rate on a steep scale, on which 2 is far beyond double speed.
const IOS_RATE_STEP_PER_DOUBLING = 0.2;

const ENGINE_START_TIMEOUT_MS = 8_000;
const TIMEOUT_PER_CHARACTER_MS = 200;

function getNativeRate(rate: number): number {
  return Platform.OS === 'ios' ? 1 + Math.log2(rate) * IOS_RATE_STEP_PER_DOUBLING : rate;
}

function getTimeoutMs({ text, rate }: Utterance): number {
  return ENGINE_START_TIMEOUT_MS + (text.length * TIMEOUT_PER_CHARACTER_MS) / rate;
}

function playUtterance(utterance: Utterance, signal: AbortSignal): Promise<UtteranceOutcome> {
  return new Promise((resolve) => {
    let hasEnded = false;

    function endUtterance(outcome: UtteranceOutcome): void {
      hasEnded = true;
      clearTimeout(timer);
      signal.removeEventListener('abort', handleAbort);
      resolve(outcome);
    }

    function stopUtterance(outcome: UtteranceOutcome): void {
      endUtterance(outcome);
      void Speech.stop();
    }

    function handleAbort(): void {
      stopUtterance('stopped');
    }

    // iOS never reports an error, and either platform can drop an utterance without a callback.
    const timer = setTimeout(() => stopUtterance('failed'), getTimeoutMs(utterance));
    signal.addEventListener('abort', handleAbort);

    Speech.speak(utterance.text, {
      language: utterance.languageCode,
      rate: getNativeRate(utterance.rate),
      onStart: () => {
        // On Android, an utterance that is waiting for the engine to initialize survives stop().
        if (hasEnded) void Speech.stop();
      },
      onDone: () => endUtterance('completed'),
      onStopped: () => endUtterance('stopped'),
      onError: () => endUtterance('failed'),
    });
  });
}

export const nativeSpeechSynthesis: SpeechSynthesisAdapter = {
  async speak(utterance, signal) {
    if (signal.aborted) return 'stopped';

    const releaseAudioSession = retainAudioSession();
    selectPlaybackCategory();
    return playUtterance(utterance, signal).finally(releaseAudioSession);
  },
};
