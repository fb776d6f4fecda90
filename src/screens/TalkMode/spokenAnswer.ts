import { getChoiceLabel } from './talkResponse';
import type { ActionController } from '../../components/actions/types';
import { parseConfirmation } from '../../utils/confirmation';
import { findSpokenChoice } from '../../utils/speech/spokenChoice';

/** Applies `transcript` to the action's open question. Returns null if it is not an answer. */
export function applySpokenAnswer(
  action: ActionController,
  transcript: string,
): 'answerAccepted' | 'answerRejected' | null {
  if (action.status !== 'needsChoice' && action.status !== 'ready') return null;

  const confirmation = parseConfirmation(transcript);
  if (confirmation === 'no') {
    action.cancel();
    return 'answerAccepted';
  }
  if (confirmation === 'yes' && action.status === 'ready') {
    action.confirm();
    return 'answerAccepted';
  }

  const choiceIndex = findSpokenChoice(transcript, action.choices.map(getChoiceLabel));
  const choice = choiceIndex === null ? undefined : action.choices[choiceIndex];
  if (choice && choice.id !== action.selectedChoiceId) {
    action.selectChoice(choice.id);
    return 'answerAccepted';
  }

  // The choice that is already selected, or a yes before any choice, leaves the question open.
  return choice || confirmation === 'yes' ? 'answerRejected' : null;
}
