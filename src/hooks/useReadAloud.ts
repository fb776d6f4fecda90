import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from './useCurrentUser';
import type { Utterance } from '../adapters/speechSynthesis';
import { useAdapters } from '../contexts/AdaptersProvider';
import { useOverlays } from '../contexts/OverlayContext';
import { acquireAudioFocus, releaseAudioFocus } from '../services/voice/audioFocus';
import { guessLanguageCode } from '../utils/speech/speechLanguage';
import { getSpokenSentences } from '../utils/speech/speechText';

interface ReadAloud {
  playUtterances: (ownerId: string, utterances: Utterance[]) => Promise<void>;
  /** Holds the audio focus under the message's id while it plays. */
  readMessage: (messageId: string, content: string) => Promise<void>;
}

export function useReadAloud(): ReadAloud {
  const { t } = useTranslation('voice');
  const { speechSynthesis } = useAdapters();
  const { showToast } = useOverlays();
  const { ttsRate } = useCurrentUser();

  async function playUtterances(ownerId: string, utterances: Utterance[]): Promise<void> {
    const signal = acquireAudioFocus(ownerId);

    for (const utterance of utterances) {
      const outcome = await speechSynthesis.speak(utterance, signal);
      if (signal.aborted) return;
      if (outcome === 'failed') showToast({ message: t('readAloud.failed') });
      if (outcome !== 'completed') break;
    }
    releaseAudioFocus();
  }

  function readMessage(messageId: string, content: string): Promise<void> {
    const sentences = getSpokenSentences(content, { isComplete: true });
    const languageCode = guessLanguageCode(sentences.join(' '), getLocales()[0].languageTag);
    const utterances = sentences.map((text) => ({ text, languageCode, rate: ttsRate }));
    return playUtterances(messageId, utterances);
  }

  return { playUtterances, readMessage };
}
