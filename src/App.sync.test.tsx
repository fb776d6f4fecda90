import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../dev/api';
import { ConversationList } from './components/chat/ConversationList';
import { DEFAULT_REPLY_TEXT } from '../dev/api/replyQueue';
import { emitAppState } from '../dev/testing/appState';
import {
  findMessageText,
  pressButton,
  seedConversation,
  startConversation,
} from '../dev/testing/chat';
import { renderApp, restartApp } from '../dev/testing/renderApp';
import { dumpStorage, waitForStoredText } from '../dev/testing/storage';

jest.useFakeTimers();

jest.mock('./components/chat/ConversationList', () => ({
  ConversationList: jest.fn(
    jest.requireActual('./components/chat/ConversationList').ConversationList,
  ),
}));

const HOUR_MS = 3_600_000;

let app;

function setOnline(isOnline) {
  act(() => app.adapters.connectivity.setIsOnline(isOnline));
}

function deleteDataOnServer(deletedAt) {
  const { rows } = app.api;
  rows.user = { ...rows.user, dataDeletedAt: new Date(deletedAt).toISOString() };
  rows.conversations = [];
  rows.messages = [];
}

function getCacheKeysReadBeforeFirstList() {
  const [listRenderOrder] = ConversationList.mock.invocationCallOrder;
  const { calls, invocationCallOrder } = AsyncStorage.multiGet.mock;

  return calls
    .filter((_call, index) => invocationCallOrder[index] < listRenderOrder)
    .flatMap(([keys]) => keys)
    .filter((key) => key.includes(':cache:'));
}

beforeEach(async () => {
  const api = createFakeApi();
  for (let number = 1; number <= 2_000; number += 1) {
    seedConversation(api, `Topic ${number}.`, [`Question ${number}.`, `Answer ${number}.`]);
  }
  app = await renderApp({ api });
  await waitForStoredText('Question 10.');
});

describe('a cold start', () => {
  it('shows the list while no request has been answered', async () => {
    app.api.intercept('*', () => new Promise(() => undefined));

    await restartApp(app);

    expect(await screen.findByText('Topic 1.')).toBeOnTheScreen();
  });

  it('reads one cache row before it shows the list', async () => {
    screen.unmount();
    AsyncStorage.multiGet.mockClear();
    ConversationList.mockClear();

    await renderApp(app);
    await screen.findByText('Topic 1.');

    expect(getCacheKeysReadBeforeFirstList()).toEqual([
      expect.stringContaining('["conversations"]'),
    ]);
  });

  it('says that the phone is offline', async () => {
    setOnline(false);

    await restartApp(app);

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });

  it('shows the messages of a recent conversation offline, though it was never opened', async () => {
    setOnline(false);
    await restartApp(app);

    await pressButton(/Topic 2\./);

    expect(await findMessageText('Question 2.')).toBeOnTheScreen();
  });

  it('shows an error offline for a conversation that is not cached', async () => {
    setOnline(false);
    await restartApp(app);

    await pressButton(/Topic 11\./);

    expect(await screen.findByText(/Can't reach Sayso/)).toBeOnTheScreen();
  });

  it('stores the messages that arrived while the app was closed', async () => {
    const { conversations, messages } = app.api.rows;
    conversations[0].preview = 'Newer answer';
    messages[0].content = 'Newer question';
    messages[1].content = 'Newer answer';

    await restartApp(app);

    await waitForStoredText('Newer question');
  });
});

describe('the live-update socket', () => {
  it('is open only in the foreground', async () => {
    emitAppState('background');
    expect(app.api.getSocketCount()).toBe(0);

    emitAppState('active');
    await waitFor(() => expect(app.api.getSocketCount()).toBe(1));
  });
});

describe('after "Delete all data" on another phone', () => {
  it('the cached data is removed', async () => {
    deleteDataOnServer(Date.now());

    act(() => app.api.publishChange('me'));

    await screen.findByText('Start a conversation');
    expect(await dumpStorage()).not.toContain('Question');
  });

  it('a message queued before the deletion is dropped', async () => {
    setOnline(false);
    await startConversation('Queued earlier');
    await pressButton('Back');
    deleteDataOnServer(Date.now() + HOUR_MS);

    setOnline(true);

    await screen.findByText('Start a conversation');
    expect(app.api.rows.messages).toEqual([]);
  });

  it('a message that is being retried is dropped, though no live update arrived', async () => {
    const restoreRoute = app.api.intercept('POST /assistant/stream', () => {
      restoreRoute();
      deleteDataOnServer(Date.now() + HOUR_MS);
      throw new Error('Connection reset');
    });

    await startConversation('Queued on a weak signal');
    await pressButton('Back');

    await screen.findByText('Start a conversation');
    expect(app.api.rows.messages).toEqual([]);
  });

  it('a message queued after the deletion is sent', async () => {
    setOnline(false);
    deleteDataOnServer(Date.now() - HOUR_MS);
    await startConversation('Queued later');

    setOnline(true);

    expect(await findMessageText(DEFAULT_REPLY_TEXT)).toBeOnTheScreen();
  });
});
