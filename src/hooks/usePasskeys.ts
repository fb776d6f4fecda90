import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from './useCurrentUser';
import { useAdapters } from '../contexts/AdaptersProvider';
import { useOverlays } from '../contexts/OverlayContext';
import { useUserStore } from '../contexts/UserStoreProvider';
import {
  addPasskey,
  claimPasskeyOffer,
  passkeysQuery,
  removePasskey,
} from '../services/account/passkeys';
import { playHaptic } from '../services/haptics';
import type { Passkey } from '../types/api';

// These queries read the phone's state once per launch, so they are neither stored nor refetched.
const DEVICE_QUERY_OPTIONS = { persister: undefined, staleTime: 'static' } as const;

export function useIsPasskeySupported(): boolean {
  const { passkeys } = useAdapters();
  const { data } = useQuery({
    queryKey: ['passkeySupport'],
    queryFn: () => passkeys.isSupported(),
    ...DEVICE_QUERY_OPTIONS,
  });
  return data ?? false;
}

export function useShouldOfferPasskey(): boolean {
  const user = useCurrentUser();
  const { data } = useQuery({
    queryKey: ['passkeyOffer', user.id],
    queryFn: () => claimPasskeyOffer(user.id),
    enabled: useIsPasskeySupported(),
    ...DEVICE_QUERY_OPTIONS,
  });
  return data ?? false;
}

export function usePasskeys(): UseQueryResult<Passkey[]> {
  return useQuery(passkeysQuery);
}

export function useAddPasskey(): UseMutationResult<boolean, Error, void> {
  const { t } = useTranslation('settings');
  const { passkeys } = useAdapters();
  const { cache } = useUserStore();
  const { showToast } = useOverlays();

  return useMutation({
    mutationFn: () => addPasskey(passkeys, cache),
    onSuccess: (isAdded) => {
      if (!isAdded) return;
      playHaptic('confirm');
      showToast({ message: t('passkeys.added') });
    },
  });
}

export function useRemovePasskey(): UseMutationResult<void, Error, string> {
  const { cache } = useUserStore();
  return useMutation({ mutationFn: (passkeyId) => removePasskey(passkeyId, cache) });
}
