import type { Utterance } from '../../../src/adapters/speechSynthesis';
import {
  createFakeSpeechSynthesis,
  type FakeSpeechSynthesis,
} from '../../adapters/speechSynthesis';

// Keeps the speaking state visible in a browser that has no voice installed.
const SILENT_PLAYBACK_MS = 600;

function playInBrowser(utterance: Utterance, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (window.speechSynthesis.getVoices().length === 0) {
      setTimeout(resolve, SILENT_PLAYBACK_MS);
      return;
    }

    const browserUtterance = new SpeechSynthesisUtterance(utterance.text);
    browserUtterance.lang = utterance.languageCode;
    browserUtterance.rate = utterance.rate;
    browserUtterance.onend = () => resolve();
    browserUtterance.onerror = () => resolve();

    signal.addEventListener('abort', () => window.speechSynthesis.cancel());
    window.speechSynthesis.speak(browserUtterance);
  });
}

/** The recording fake, made audible through the browser's own voices. */
export function createBrowserSpeechSynthesis(): FakeSpeechSynthesis {
  return createFakeSpeechSynthesis(playInBrowser);
}
