import { readStoredSession, removeStoredSession, storeSession } from './storedSession';
import { openUserStore, type UserStore } from './userStore';
import type { Adapters } from '../../adapters';
import type { SignInResult } from '../../types/api';
import { Subscribable } from '../../utils/Subscribable';
import { type ApiConnection, configureApiClient } from '../api/connection';
import { signOut } from '../api/generated';

/** `unreadable` means that the phone's storage failed, which is not a sign-out. */
export type SessionState =
  | { status: 'loading' | 'unreadable'; userStore: null }
  | { status: 'signedOut'; userStore: null; wasRevoked: boolean }
  | { status: 'signedIn'; userStore: UserStore };

/** Owns the token, and opens and closes the user's store with it. */
export class Session extends Subscribable {
  private state: SessionState = { status: 'loading', userStore: null };
  private connection: ApiConnection | null = null;

  constructor(
    private readonly adapters: Adapters,
    private readonly apiUrl: string,
  ) {
    super();
  }

  readonly getState = (): SessionState => this.state;

  readonly load = async (): Promise<void> => {
    try {
      const storedSession = await readStoredSession(this.adapters.secureStorage);
      if (storedSession) {
        await this.setSignedIn(storedSession);
      } else {
        this.setSignedOut();
      }
    } catch (error) {
      console.error('Failed to read the stored session', error);
      this.setState({ status: 'unreadable', userStore: null });
    }
  };

  readonly signIn = async (signInResult: SignInResult): Promise<void> => {
    await storeSession(this.adapters.secureStorage, signInResult);
    await this.setSignedIn(signInResult);
  };

  readonly signOut = async (): Promise<void> => {
    // Signing out works offline too: the phone discards the token, and the server expires it.
    signOut().catch(() => undefined);

    const { userStore } = this.state;
    await Promise.all([this.endSession(), userStore?.removeLocalOnlyData()]);
  };

  close(): void {
    this.state.userStore?.close();
  }

  /** Keeps unsent writes and drafts, for the same user's next sign-in. */
  private async endSession({ wasRevoked = false } = {}): Promise<void> {
    const { userStore } = this.state;
    this.setSignedOut({ wasRevoked });
    await Promise.all([
      removeStoredSession(this.adapters.secureStorage),
      userStore?.removeSyncedData(),
    ]);
  }

  private async setSignedIn({ token, user }: SignInResult): Promise<void> {
    const userStore = await openUserStore(user, this.connect(token), this.adapters);
    this.setState({ status: 'signedIn', userStore });
  }

  private setSignedOut({ wasRevoked = false } = {}): void {
    this.connect(undefined);
    this.setState({ status: 'signedOut', userStore: null, wasRevoked });
  }

  private connect(token: string | undefined): ApiConnection {
    const connection: ApiConnection = {
      apiUrl: this.apiUrl,
      network: this.adapters.network,
      token,
      onUnauthorized: () => {
        // A late 401 for an earlier token must not end the current session.
        if (token && connection === this.connection) {
          void this.endSession({ wasRevoked: true });
        }
      },
    };

    this.connection = connection;
    configureApiClient(connection);
    return connection;
  }

  private setState(state: SessionState): void {
    this.close();
    this.state = state;
    this.notifyListeners();
  }
}
