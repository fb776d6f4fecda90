import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useAdapters } from '../contexts/AdaptersProvider';
import { useSession } from '../contexts/SessionProvider';
import { useUserStore } from '../contexts/UserStoreProvider';
import { shareDataExport } from '../services/account/dataExport';
import { deleteAccount, deleteAllData, signOutOthers } from '../services/api/generated';

export type AccountMutation = UseMutationResult<unknown, Error, void>;

export function useSignOut(): AccountMutation {
  const session = useSession();
  return useMutation({ mutationFn: () => session.signOut() });
}

export function useSignOutOthers(): AccountMutation {
  return useMutation({ mutationFn: () => signOutOthers() });
}

export function useExportData(): AccountMutation {
  const { fileSharing } = useAdapters();
  const { connection } = useUserStore();
  const abortControllerRef = useRef<AbortController>(null);

  // Without this, polling would continue and the share sheet would open over another screen.
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  return useMutation({
    mutationFn: () => {
      abortControllerRef.current = new AbortController();
      return shareDataExport({
        connection,
        fileSharing,
        signal: abortControllerRef.current.signal,
      });
    },
  });
}

export function useDeleteAllData(): AccountMutation {
  const userStore = useUserStore();

  return useMutation({
    mutationFn: async () => {
      await deleteAllData();
      await userStore.clearLocalData();
    },
  });
}

export function useDeleteAccount(): AccountMutation {
  const session = useSession();

  return useMutation({
    mutationFn: async () => {
      await deleteAccount();
      await session.signOut();
    },
  });
}
