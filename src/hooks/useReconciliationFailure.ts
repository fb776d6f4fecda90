import { type QueryClient, type QueryKey, skipToken, useQuery } from '@tanstack/react-query';

type ReconciliationTarget = 'notifications' | 'deviceCalendar';

function getQueryKey(target: ReconciliationTarget): QueryKey {
  return ['reconciliationFailure', target];
}

/** Reconciliation runs in the background, so its outcome is kept for a screen to show. */
export async function recordReconciliation(
  queryClient: QueryClient,
  target: ReconciliationTarget,
  reconciliation: Promise<void>,
): Promise<void> {
  try {
    await reconciliation;
    queryClient.setQueryData(getQueryKey(target), false);
  } catch (error) {
    console.error(`Failed to reconcile ${target}`, error);
    queryClient.setQueryData(getQueryKey(target), true);
  }
}

export function useHasReconciliationFailed(target: ReconciliationTarget): boolean {
  return useQuery<boolean>({ queryKey: getQueryKey(target), queryFn: skipToken }).data ?? false;
}
