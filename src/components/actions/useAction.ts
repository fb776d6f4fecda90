import { useState } from 'react';

import { getActionStatus, getOutcomeSentence } from './actionStatus';
import { presentAction } from './presenters';
import type { ActionController } from './types';
import { useActionCommands } from '../../hooks/useActionCommands';
import { useContactLookup } from '../../hooks/useContactLookup';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRegionalSettings } from '../../hooks/useRegionalSettings';
import { getErrorMessage } from '../../i18n/errorMessage';
import type { CallResult } from '../../services/outbox/callResultOperation';
import type { Action, Message } from '../../types/api';

type ActionMessage = Pick<Message, 'id' | 'action'>;

const EMPTY_MESSAGE: ActionMessage = { id: '', action: null };

/** The state and commands of a message's action, shared by the sheet and Talk Mode. */
export function useAction(message: ActionMessage = EMPTY_MESSAGE): ActionController | null {
  const commands = useActionCommands(message.id);
  const action = applyCallResult(message.action, commands.callResult);
  const [choiceIdsByMessage, setChoiceIdsByMessage] = useState<Record<string, string>>({});
  const context = {
    settings: useRegionalSettings(),
    now: useCurrentTime(),
    contactLookup: useContactLookup(message.id, getProposedContactName(action)),
    selectedChoiceId: choiceIdsByMessage[message.id],
  };

  if (!action) return null;

  const presentation = presentAction(action, context);
  const choices = presentation.choices ?? [];
  const choice = choices.find(({ id }) => id === context.selectedChoiceId);
  const status = getActionStatus(action, presentation, {
    isConfirming: commands.isConfirming,
    needsChoice: choices.length > 0 && !choice,
  });
  const hasRequestError = commands.error !== null && action.state === 'proposed';

  return {
    ...presentation,
    status,
    sentence: choice?.sentence ?? presentation.sentence,
    choices,
    selectedChoiceId: choice?.id,
    selectChoice: (choiceId) => setChoiceIdsByMessage({ [message.id]: choiceId }),
    confirm: () => {
      if (status === 'ready') commands.confirm({ ...presentation, entityIds: choice?.entityIds });
    },
    cancel: status === 'unavailable' ? commands.reportContactNotFound : commands.cancel,
    outcomeSentence: getOutcomeSentence(action, presentation, {
      status,
      isAlertBlocked: commands.isAlertBlocked,
    }),
    requestError: hasRequestError ? getErrorMessage(commands.error) : undefined,
    submittedAt: commands.submittedAt,
  };
}

function applyCallResult(action: Action | null, result: CallResult | undefined): Action | null {
  if (!action || !result) return action;

  return { ...action, state: result.error ? 'failed' : 'done', error: result.error };
}

function getProposedContactName(action: Action | null): string | undefined {
  const isProposedCall = action?.type === 'call_contact' && action.state === 'proposed';
  return isProposedCall ? action.args.contactName : undefined;
}
