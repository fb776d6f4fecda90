import { useMutation } from '@tanstack/react-query';

import { useNotificationPermission } from './useNotificationPermission';
import { useAdapters } from '../contexts/AdaptersProvider';
import { useUserStore } from '../contexts/UserStoreProvider';
import { submitCancellation, submitConfirmation } from '../services/actions/actionCommands';
import { playHaptic } from '../services/haptics';
import { CALL_RESULT_OPERATION, type CallResult } from '../services/outbox/callResultOperation';

/** What Confirm sends to the server, and what the phone does afterwards. */
interface ConfirmOptions {
  changedResources: string[];
  entityIds?: string[];
  dialableNumber?: string;
  hasAlert?: boolean;
}

interface ActionCommands {
  confirm: (options: ConfirmOptions) => void;
  cancel: () => void;
  reportContactNotFound: () => void;
  /** Stays true until a permission prompt that follows Confirm has been answered. */
  isConfirming: boolean;
  /** True when Confirm saved an item whose alert this phone has no permission to show. */
  isAlertBlocked: boolean;
  error: Error | null;
  submittedAt: number;
  /** The result that this phone has queued, which the server may not have received yet. */
  callResult: CallResult | undefined;
}

interface Command {
  run: () => Promise<CallResult | void>;
  /** Set for Confirm only. */
  confirmOptions?: ConfirmOptions;
}

/** Runs one command at a time for the action of `messageId`, and ignores any other meanwhile. */
export function useActionCommands(messageId: string): ActionCommands {
  const { dialer } = useAdapters();
  const { cache, outbox } = useUserStore();
  const notifications = useNotificationPermission();

  const mutationKey = ['action', messageId];
  const mutation = useMutation({
    mutationKey,
    mutationFn: (command: Command) => command.run(),
    onError: () => playHaptic('failure'),
  });

  function startCommand(command: Command): void {
    // `mutation.isPending` changes only on the next render, which a double tap can precede.
    if (cache.queryClient.isMutating({ mutationKey }) === 0) mutation.mutate(command);
  }

  async function reportCallResult(error: CallResult['error']): Promise<CallResult> {
    const result = { messageId, error };
    await outbox.enqueue(CALL_RESULT_OPERATION, result);
    return result;
  }

  function openDialer(dialableNumber: string): Promise<CallResult> {
    return dialer.openDialer(dialableNumber).then(
      () => reportCallResult(null),
      () => reportCallResult('dialer_unavailable'),
    );
  }

  async function runConfirmation(options: ConfirmOptions): Promise<CallResult | void> {
    const { action } = await submitConfirmation(cache, messageId, options.entityIds);
    playHaptic(action?.state === 'failed' ? 'failure' : 'confirm');

    for (const resource of options.changedResources) {
      void cache.queryClient.invalidateQueries({ queryKey: [resource] });
    }
    if (action?.state === 'done' && options.hasAlert) {
      await notifications.requestPermission();
    }
    if (action?.state === 'confirmed' && options.dialableNumber) {
      return openDialer(options.dialableNumber);
    }
  }

  const hasSavedAlert = mutation.isSuccess && mutation.variables.confirmOptions?.hasAlert === true;

  return {
    confirm: (options) =>
      startCommand({ run: () => runConfirmation(options), confirmOptions: options }),
    cancel: () => startCommand({ run: () => submitCancellation(cache, messageId) }),
    reportContactNotFound: () => startCommand({ run: () => reportCallResult('contact_not_found') }),
    isConfirming: mutation.isPending && mutation.variables.confirmOptions !== undefined,
    isAlertBlocked: hasSavedAlert && notifications.permission !== 'granted',
    error: mutation.error,
    submittedAt: mutation.submittedAt,
    callResult: mutation.data?.messageId === messageId ? mutation.data : undefined,
  };
}
