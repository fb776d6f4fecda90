import { useEffect, useEffectEvent, type Dispatch } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { useAdapters } from '../../../contexts/AdaptersProvider';
import { playHaptic } from '../../../services/haptics';
import type { RecognitionResult } from '../../../types/speech';
import type { TalkEvent, TalkState } from '../talkReducer';

const LEVEL_TIMING = { duration: 120 };

/** Keeps the microphone open during the listening phase only. Returns the voice level, 0 to 1. */
export function useListening(
  { phase, recognizer, response, silenceCount }: TalkState,
  dispatch: Dispatch<TalkEvent>,
  onUtterance: (transcript: string) => void,
): SharedValue<number> {
  const { speechRecognition } = useAdapters();
  const voiceLevel = useSharedValue(0);
  const isListening = phase === 'listening';
  const expectsShortAnswer = response?.kind === 'question';

  const handleEnd = useEffectEvent(({ transcript, failure }: RecognitionResult) => {
    // A failure can cut "yes, but…" down to "yes", so its transcript is never submitted.
    if (failure) dispatch({ type: 'paused', reason: failure });
    else if (transcript) onUtterance(transcript);
    else dispatch({ type: 'silenceDetected' });
  });

  useEffect(() => {
    if (!isListening || !recognizer) return;
    if (silenceCount === 0) playHaptic('listen');

    const session = speechRecognition.startSession(
      { recognizer, expectsShortAnswer },
      {
        onTranscript: (transcript) => dispatch({ type: 'transcriptChanged', transcript }),
        onVolume: (level) => voiceLevel.set(withTiming(level, LEVEL_TIMING)),
        onEnd: (result) => handleEnd(result),
      },
    );

    return () => {
      session.abort();
      voiceLevel.set(withTiming(0, LEVEL_TIMING));
    };
  }, [
    isListening,
    silenceCount,
    expectsShortAnswer,
    recognizer,
    speechRecognition,
    dispatch,
    voiceLevel,
  ]);

  return voiceLevel;
}
