import type { TalkResponse } from './talkReducer';
import type { ActionChoice, ActionController } from '../../components/actions/types';
import type { Reply } from '../../hooks/useReply';
import { i18n } from '../../i18n';
import { getErrorMessage } from '../../i18n/errorMessage';
import { getSpokenSentences } from '../../utils/speechText';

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
  const { requestError, sentence, submittedAt } = action;
  const response = buildFixedResponse('question', [requestError, sentence, ...prompts]);

  // A second attempt can fail with the same text, which must be spoken again.
  return requestError ? { ...response, key: `${submittedAt} ${response.key}` } : response;
}

function describeChoice(choice: ActionChoice, index: number): string {
  return i18n.t('voice:response.choice', { position: index + 1, label: getChoiceLabel(choice) });
}

export function buildActionResponse(action: ActionController): TalkResponse {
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
  return { key: 'reply', kind: 'statement', sentences, isComplete };
}
