import { useEffect, useEffectEvent, type Dispatch } from 'react';

import type { ActionController } from '../../../components/actions/types';
import { useAction } from '../../../components/actions/useAction';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useReply } from '../../../hooks/useReply';
import type { TalkEvent, TalkState } from '../talkReducer';
import { buildActionResponse, buildReplyResponse } from '../talkResponse';

/** Reports each change of the reply, or of its action, to the reducer. Returns that action. */
export function useTalkResponse(
  conversationId: string,
  state: TalkState,
  dispatch: Dispatch<TalkEvent>,
): ActionController | null {
  const isOnline = useIsOnline();
  const reply = useReply(conversationId, state.replyId);
  const action = useAction(reply?.status === 'done' ? reply.message : undefined);
  const response =
    reply &&
    (action ? buildActionResponse(reply, action, state) : buildReplyResponse(reply, isOnline));

  const reportResponse = useEffectEvent(() => {
    if (response) dispatch({ type: 'responseChanged', response });
  });

  useEffect(
    () => reportResponse(),
    [state.replyId, response?.key, response?.sentences.length, response?.isComplete],
  );

  return action;
}
