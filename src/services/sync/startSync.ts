import { focusManager, onlineManager, type QueryKey } from '@tanstack/react-query';

import type { DeletionCheck } from './DeletionCheck';
import { type Change, LiveUpdates } from './LiveUpdates';
import type { ApiConnection } from '../api/connection';
import { OUTBOX_OPERATIONS } from '../outbox/operations';
import { OutboxDispatcher } from '../outbox/OutboxDispatcher';
import type { OutboxContext } from '../outbox/types';

/**
 * Sends the outbox while online, and receives live updates while also in the foreground. Returns
 * the function that stops both.
 */
export function startSync(
  connection: ApiConnection,
  context: OutboxContext,
  deletionCheck: DeletionCheck,
): () => void {
  const { queryClient } = context.cache;

  const dispatcher = new OutboxDispatcher({
    operations: OUTBOX_OPERATIONS,
    context,
    prepareAttempt: () => deletionCheck.run(),
    // On a weak signal the phone counts as online, but misses the live update for a deletion.
    onAttemptFailed: () => deletionCheck.invalidate(),
  });

  const liveUpdates = new LiveUpdates(connection, {
    onReady() {
      repeatDeletionCheck();
      void queryClient.invalidateQueries();
    },
    onDisconnect: () => deletionCheck.invalidate(),
    onChange(change) {
      if (change.resource === 'me') {
        repeatDeletionCheck();
      }
      void queryClient.invalidateQueries({
        predicate: ({ queryKey }) => isAffectedByChange(queryKey, change),
      });
    },
  });

  function repeatDeletionCheck(): void {
    deletionCheck.invalidate();
    // After a failure the check runs again before the next outbox entry, which reports the error.
    deletionCheck.run().catch(() => undefined);
  }

  function applyDeviceState(): void {
    deletionCheck.invalidate();

    if (onlineManager.isOnline()) {
      dispatcher.resume();
    } else {
      dispatcher.pause();
    }

    if (onlineManager.isOnline() && focusManager.isFocused()) {
      liveUpdates.open();
    } else {
      liveUpdates.close();
    }
  }

  const unsubscribeFromOnline = onlineManager.subscribe(applyDeviceState);
  const unsubscribeFromFocus = focusManager.subscribe(applyDeviceState);
  applyDeviceState();

  return () => {
    unsubscribeFromOnline();
    unsubscribeFromFocus();
    dispatcher.pause();
    liveUpdates.close();
  };
}

/** A change to one row affects that row's queries and the resource's list. */
function isAffectedByChange([resource, id]: QueryKey, change: Change): boolean {
  return (
    resource === change.resource && (id === undefined || change.id === null || id === change.id)
  );
}
