import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';

import { useAdapters } from './AdaptersProvider';
import { UserStoreProvider } from './UserStoreProvider';
import { Session, type SessionState } from '../services/session/Session';
import { trackDeviceState } from '../services/sync/deviceState';
import type { SignInResult } from '../types/api';

interface SessionContextValue {
  status: SessionState['status'];
  /** The server ended the last session, and the user has not signed in since. */
  wasRevoked: boolean;
  signIn: (signInResult: SignInResult) => Promise<void>;
  /** Ends the session and removes the user's data from this phone, unsent writes included. */
  signOut: () => Promise<void>;
  reloadSession: () => void;
}

const SessionContext = createContext<SessionContextValue | null>(null);

interface SessionProviderProps {
  apiUrl: string;
  children: ReactNode;
}

export function SessionProvider({ apiUrl, children }: SessionProviderProps): ReactElement {
  const adapters = useAdapters();
  const [session] = useState(() => new Session(adapters, apiUrl));
  const state = useSyncExternalStore(session.subscribe, session.getState);
  const { status, userStore } = state;

  useEffect(() => trackDeviceState(adapters.connectivity, apiUrl), [adapters, apiUrl]);

  useEffect(() => {
    void session.load();
    return () => session.close();
  }, [session]);

  const contextValue = {
    status,
    wasRevoked: state.status === 'signedOut' && state.wasRevoked,
    signIn: session.signIn,
    signOut: session.signOut,
    reloadSession: () => void session.load(),
  };

  return (
    <SessionContext value={contextValue}>
      {/* The key discards every screen's state when the account changes. */}
      <UserStoreProvider key={userStore?.initialUser.id} userStore={userStore}>
        {children}
      </UserStoreProvider>
    </SessionContext>
  );
}

export function useSession(): SessionContextValue {
  const session = use(SessionContext);
  if (!session) {
    throw new Error('useSession must be called inside SessionProvider');
  }
  return session;
}
