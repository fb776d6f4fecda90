import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, use, useState } from 'react';

import { createQueryClient } from '../services/queryClient';
import type { UserStore } from '../services/session/userStore';

const UserStoreContext = createContext<UserStore | null>(null);

interface UserStoreProviderProps {
  /** Null while signed out. */
  userStore: UserStore | null;
  children: ReactNode;
}

export function UserStoreProvider({ userStore, children }: UserStoreProviderProps): ReactElement {
  const [signedOutQueryClient] = useState(() => createQueryClient());

  return (
    <UserStoreContext value={userStore}>
      <QueryClientProvider client={userStore?.cache.queryClient ?? signedOutQueryClient}>
        {children}
      </QueryClientProvider>
    </UserStoreContext>
  );
}

export function useUserStore(): UserStore {
  const userStore = use(UserStoreContext);
  if (!userStore) {
    throw new Error('useUserStore must be called while a user is signed in');
  }
  return userStore;
}
