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
  if (state === 'confirmed' || isConfirming) return 'running';
  if (state !== 'proposed') return state;
  if (blockedStatus) return blockedStatus;
  return needsChoice ? 'needsChoice' : 'ready';
}

export function getOutcomeSentence(
  action: Action,
  presentation: ActionPresentation,
  { status, isAlertBlocked }: { status: ActionStatus; isAlertBlocked: boolean },
): string | undefined {
  switch (status) {
    case 'done':
      return isAlertBlocked
        ? i18n.t('actions:doneWithoutAlert', { doneSentence: presentation.doneSentence })
        : presentation.doneSentence;
    case 'cancelled':
      return i18n.t('actions:cancelledSentence');
    case 'failed':
      return presentation.failureSentence ?? getErrorMessage({ code: action.error });
    default:
      return undefined;
  }
}
