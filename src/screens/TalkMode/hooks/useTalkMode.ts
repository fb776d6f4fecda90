import { useLocales } from 'expo-localization';
import { useEffect, useEffectEvent, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import type { SharedValue } from 'react-native-reanimated';

import { useListening } from './useListening';
import { useSpeaking } from './useSpeaking';
import { useTalkResponse } from './useTalkResponse';
import type { ActionController } from '../../../components/actions/types';
import { useMessageCommands } from '../../../hooks/useMessageCommands';
import { useScreenExit } from '../../../hooks/useScreenExit';
import { useSpeechAccess, type SpeechAccess } from '../../../hooks/useSpeechAccess';
import { selectEnglishLocale } from '../../../utils/speech/speechLanguage';
import { isStopPhrase } from '../../../utils/speech/stopPhrase';
import { applySpokenAnswer } from '../spokenAnswer';
import { INITIAL_TALK_STATE, reduceTalkState, type TalkState } from '../talkReducer';
import { buildFixedResponse } from '../talkResponse';

interface TalkMode {
  state: TalkState;
  access: SpeechAccess;
  action: ActionController | null;
  voiceLevel: SharedValue<number>;
  pauseTalk: () => void;
  skipResponse: () => void;
  endTalk: () => void;
}

export function useTalkMode(conversationId: string): TalkMode {
  const { t } = useTranslation('voice');
  const [state, dispatch] = useReducer(reduceTalkState, INITIAL_TALK_STATE);
  const { sendMessage, stopReply } = useMessageCommands(conversationId);
  const action = useTalkResponse(conversationId, state, dispatch);

  function submitMessage(transcript: string): void {
    if (action?.status === 'unavailable') action.cancel();

    dispatch({ type: 'messageSubmitted' });
    sendMessage(transcript, 'voice').then(
      (replyId) => dispatch({ type: 'messageQueued', replyId }),
      () => {
        const response = buildFixedResponse('error', [t('response.notSent')]);
        dispatch({ type: 'responseChanged', response });
      },
    );
  }

  function handleUtterance(transcript: string): void {
    if (isStopPhrase(transcript)) return dispatch({ type: 'ended' });

    const answerEventType = action && applySpokenAnswer(action, transcript);
    if (answerEventType) dispatch({ type: answerEventType });
    else submitMessage(transcript);
  }

  function skipResponse(): void {
    dispatch({ type: 'skipped' });
    if (state.replyId && !action && !state.response?.isComplete) void stopReply(state.replyId);
  }

  const voiceLevel = useListening(state, dispatch, handleUtterance);
  useSpeaking(state, dispatch);
  useScreenExit(() => dispatch({ type: 'paused', reason: 'interrupted' }));

  const locale = selectEnglishLocale(useLocales().map(({ languageTag }) => languageTag));
  const access = useSpeechAccess(locale, (recognizer) =>
    dispatch({ type: 'accessGranted', recognizer }),
  );
  const requestAccess = useEffectEvent(access.requestAccess);
  useEffect(() => void requestAccess(), []);

  return {
    state,
    access,
    action,
    voiceLevel,
    pauseTalk: () => dispatch({ type: 'paused', reason: 'requested' }),
    skipResponse,
    endTalk: () => dispatch({ type: 'ended' }),
  };
}
