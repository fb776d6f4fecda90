import type { TalkResponse, TalkState } from './talkReducer';
import type { ActionChoice, ActionController } from '../../components/actions/types';
import type { Reply } from '../../hooks/useReply';
import { i18n } from '../../i18n';
import { getErrorMessage } from '../../i18n/errorMessage';
import { getSpokenSentences } from '../../utils/speech/speechText';

const REPLY_KEY = 'reply';

export function getChoiceLabel({ label, detail }: ActionChoice): string {
  return detail ? `${label}, ${detail}` : label;
}

/** Builds a response that does not stream, and so is spoken again whenever its text changes. */
export function buildFixedResponse(
  kind: TalkResponse['kind'],
  texts: (string | undefined)[],
): TalkResponse {
  const sentences = texts.filter((text) => text !== undefined);
  return { key: sentences.join(' '), kind, sentences, isComplete: true };
}

function buildQuestion(action: ActionController, prompts: (string | undefined)[]): TalkResponse {
  const { requestError, sentence, selectedChoiceId, submittedAt } = action;
  const response = buildFixedResponse('question', [requestError, sentence, ...prompts]);

  // Another choice, or another failed attempt, can have the same text and must still be spoken.
  const key = [response.key, selectedChoiceId, requestError && submittedAt].join(' ');
  return { ...response, key };
}

function describeChoice(choice: ActionChoice, index: number): string {
  return i18n.t('voice:response.choice', { position: index + 1, label: getChoiceLabel(choice) });
}

function describeAction(action: ActionController): TalkResponse {
  switch (action.status) {
    case 'loading':
    case 'running':
      return { key: action.status, kind: 'statement', sentences: [], isComplete: false };
    case 'needsPermission':
    case 'unavailable':
      return buildFixedResponse('statement', [action.sentence]);
    case 'needsChoice':
      return buildQuestion(action, action.choices.map(describeChoice));
    case 'ready':
      return buildQuestion(action, [action.warning, i18n.t('voice:response.confirmationPrompt')]);
    case 'done':
    case 'cancelled':
    case 'failed':
      return buildFixedResponse('statement', [action.outcomeSentence]);
  }
}

/** Finishes the reply's own text first. The read-back replaces its last paragraph, the proposal. */
export function buildActionResponse(
  reply: Reply,
  action: ActionController,
  { phase, response, sentenceIndex }: TalkState,
): TalkResponse {
  const preamble = reply.text.split('\n\n').slice(0, -1).join('\n\n');
  const sentences = getSpokenSentences(preamble, { isComplete: true });
  const isReadingReply = phase !== 'listening' && (response === null || response.key === REPLY_KEY);

  return isReadingReply && sentenceIndex < sentences.length
    ? { key: REPLY_KEY, kind: 'statement', sentences, isComplete: false }
    : describeAction(action);
}

export function buildReplyResponse(reply: Reply, isOnline: boolean): TalkResponse {
  if (reply.status === 'failed') return buildFixedResponse('error', [getErrorMessage(reply.error)]);

  const isComplete = reply.status === 'done' || reply.status === 'stopped';
  if (!isComplete && !isOnline) {
    return buildFixedResponse('error', [i18n.t('voice:response.offline')]);
  }

  const sentences = getSpokenSentences(reply.text, { isComplete });
  if (reply.status === 'done' && sentences.length === 0) {
    return buildFixedResponse('statement', [i18n.t('voice:response.nothingToSpeak')]);
  }
  return { key: REPLY_KEY, kind: 'statement', sentences, isComplete };
}
