import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { Session } from './Session';
import { createErrorResponse } from '../../../dev/api/responses';
import { buildUser } from '../../../dev/testing/builders';
import { prepareEnvironment, TEST_API_URL } from '../../../dev/testing/environment';
import { dumpStorage } from '../../../dev/testing/storage';
import { listConversations } from '../api/generated';
import { requestReply } from '../chat/replyCommands';

describe('Session', () => {
  let api;
  let adapters;
  let session;

  async function restartSession() {
    session?.close();
    session = new Session(adapters, TEST_API_URL);
    await session.load();
  }

  function getStatus() {
    return session.getState().status;
  }

  function queueMessage() {
    return requestReply(session.getState().userStore, {
      conversationId: 'conversation-1',
      messageId: 'message-1',
      content: 'Unsent text',
      inputMode: 'text',
      composedAt: new Date().toISOString(),
    });
  }

  beforeEach(async () => {
    ({ api, adapters } = await prepareEnvironment());
    await restartSession();
    await session.getState().userStore.cache.updateQuery(['notes'], () => 'Cached text');
  });

  afterEach(() => session.close());

  it('restores the stored session', () => {
    expect(session.getState().userStore.initialUser).toEqual(api.rows.user);
  });

  it('discards a token that outlived an uninstall', async () => {
    await AsyncStorage.clear();

    await restartSession();

    expect(getStatus()).toBe('signedOut');
    expect(adapters.secureStorage.items.size).toBe(0);
  });

  it('recovers from a failed keychain read without signing out', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    jest.spyOn(adapters.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Locked'));
    await restartSession();
    expect(getStatus()).toBe('unreadable');

    await session.load();

    expect(getStatus()).toBe('signedIn');
  });

  it('ignores a late 401 for the token of an earlier session', async () => {
    let sendResponse;
    api.intercept('GET /conversations', () => new Promise((resolve) => (sendResponse = resolve)));
    const request = listConversations();
    await session.signOut();
    await session.signIn({ token: api.rows.token, user: api.rows.user });

    sendResponse(createErrorResponse(401, 'not_authenticated'));

    await expect(request).rejects.toMatchObject({ status: 401 });
    expect(getStatus()).toBe('signedIn');
  });

  describe('signOut', () => {
    it('tells the server', async () => {
      await session.signOut();

      await waitFor(() =>
        expect(api.requests).toContainEqual({ method: 'POST', path: '/auth/sign-out' }),
      );
    });

    it('closes the socket', async () => {
      expect(api.getSocketCount()).toBe(1);

      await session.signOut();

      expect(api.getSocketCount()).toBe(0);
    });

    it("removes the token and the user's rows though the server does not answer", async () => {
      api.intercept('*', () => Promise.reject(new Error('Connection refused')));
      await session.getState().userStore.drafts.setItem('new', 'Draft text');
      await queueMessage();

      await session.signOut();

      expect(adapters.secureStorage.items.size).toBe(0);
      expect(await dumpStorage()).not.toContain(api.rows.user.id);
    });
  });

  describe('after a 401', () => {
    beforeEach(async () => {
      api.rows.token = 'new-token';
      await queueMessage();
      await waitFor(() => expect(getStatus()).toBe('signedOut'));
    });

    it('removes the cached data', async () => {
      expect(await dumpStorage()).not.toContain('Cached text');
    });

    it("sends the queue at the same user's next sign-in", async () => {
      await session.signIn({ token: 'new-token', user: api.rows.user });

      await waitFor(() => expect(api.rows.messages[0]?.content).toBe('Unsent text'));
    });

    it('gives another user an empty queue', async () => {
      await session.signIn({ token: 'new-token', user: buildUser() });

      expect(session.getState().userStore.outbox.getAllEntries()).toEqual([]);
    });
  });
});
