import { useEffect, type Dispatch } from 'react';

import { useAdapters } from '../../../contexts/AdaptersProvider';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { APP_LANGUAGE_CODE } from '../../../utils/speech/speechLanguage';
import type { TalkEvent, TalkState } from '../talkReducer';

/** Plays the current sentence during the speaking phase only. */
export function useSpeaking(
  { phase, response, sentenceIndex }: TalkState,
  dispatch: Dispatch<TalkEvent>,
): void {
  const { speechSynthesis } = useAdapters();
  const { ttsRate } = useCurrentUser();
  const text = phase === 'speaking' ? response?.sentences[sentenceIndex] : undefined;

  useEffect(() => {
    if (text === undefined) return;

    const controller = new AbortController();
    const utterance = { text, languageCode: APP_LANGUAGE_CODE, rate: ttsRate };

    void speechSynthesis.speak(utterance, controller.signal).then((outcome) => {
      if (controller.signal.aborted) return;

      // A sentence that failed to play is still on screen, so the conversation goes on.
      if (outcome === 'stopped') dispatch({ type: 'paused', reason: 'interrupted' });
      else dispatch({ type: 'sentenceSpoken' });
    });

    return () => controller.abort();
    // `sentenceIndex` restarts the effect when two consecutive sentences have the same text.
  }, [text, sentenceIndex, ttsRate, speechSynthesis, dispatch]);
}
