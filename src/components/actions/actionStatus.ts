import type { ActionPresentation, ActionStatus } from './types';
import { i18n } from '../../i18n';
import { getErrorMessage } from '../../i18n/errorMessage';
import type { Action } from '../../types/api';

/** Combines the action's state on the server with what only this phone knows. */
export function getActionStatus(
  { state }: Action,
  { blockedStatus }: ActionPresentation,
  { isConfirming, needsChoice }: { isConfirming: boolean; needsChoice: boolean },
): ActionStatus {
  if (state !== 'proposed' && state !== 'confirmed') return state;
  if (state === 'confirmed' || isConfirming) return 'running';
  if (blockedStatus) return blockedStatus;
  return needsChoice ? 'needsChoice' : 'ready';
}

export function getOutcomeSentence(
  action: Action,
  presentation: ActionPresentation,
): string | undefined {
  switch (action.state) {
    case 'done':
      return presentation.doneSentence;
    case 'cancelled':
      return i18n.t('actions:cancelledSentence');
    case 'failed':
      return presentation.failureSentence ?? getErrorMessage({ code: action.error });
    default:
      return undefined;
  }
}
