import { act, screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_REPLY_TEXT } from '../../../dev/api/replyQueue';
import { createErrorResponse } from '../../../dev/api/responses';
import { emitAppState } from '../../../dev/testing/appState';
import {
  findMessageText,
  pressButton,
  sendMessage,
  startConversation,
} from '../../../dev/testing/chat';
import { renderApp, restartApp } from '../../../dev/testing/renderApp';

const STREAM_ROUTE = 'POST /assistant/stream';

function getSentContents(api) {
  return api.requests
    .filter(({ path }) => path === '/assistant/stream')
    .map(({ body }) => body.content);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a message sent offline', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp();
    act(() => app.adapters.connectivity.setIsOnline(false));
    await startConversation('First');
  });

  it('stays in the sending state however long the phone is offline', async () => {
    await act(() => jest.advanceTimersByTimeAsync(120_000));

    expect(await findMessageText('Sending…')).toBeOnTheScreen();
  });

  it('survives a restart and is answered on reconnect', async () => {
    await restartApp(app);
    await pressButton(/First/);
    await findMessageText('Sending…');

    act(() => app.adapters.connectivity.setIsOnline(true));

    expect(await findMessageText(DEFAULT_REPLY_TEXT)).toBeOnTheScreen();
  });

  it('is answered in full before the next message goes out', async () => {
    const firstReply = app.api.queueManualReply();
    await sendMessage('Second');

    act(() => app.adapters.connectivity.setIsOnline(true));
    await firstReply.sendText('Working');
    await findMessageText('Working');
    expect(getSentContents(app.api)).toEqual(['First']);

    await firstReply.finish();
    await findMessageText(DEFAULT_REPLY_TEXT);
    expect(getSentContents(app.api)).toEqual(['First', 'Second']);
  });
});

describe('a message that the server keeps failing', () => {
  let api;

  beforeEach(async () => {
    ({ api } = await renderApp());
    const restoreRoute = api.intercept(STREAM_ROUTE, () =>
      createErrorResponse(500, 'internal_error'),
    );
    await startConversation('First');
    await findMessageText(/^Not sent\./);
    restoreRoute();
  });

  it('is marked failed after three attempts', () => {
    expect(getSentContents(api)).toEqual(['First', 'First', 'First']);
  });

  it('is marked in the conversation list', async () => {
    await pressButton('Back');

    expect(await screen.findByText('Not sent')).toBeOnTheScreen();
  });

  it('is answered after Retry', async () => {
    await pressButton('Retry');

    expect(await findMessageText(DEFAULT_REPLY_TEXT)).toBeOnTheScreen();
  });

  it('is removed by Delete', async () => {
    await pressButton('Delete');

    expect(screen.queryByText('First')).toBeNull();
  });

  it('does not block a later message, whose reply becomes the latest', async () => {
    await sendMessage('Second');

    expect(await screen.findByRole('button', { name: 'Regenerate' })).toBeOnTheScreen();
  });
});

describe('a message over the hourly limit', () => {
  it('shows the time until the limit resets', async () => {
    const { api } = await renderApp();
    api.intercept(STREAM_ROUTE, () =>
      createErrorResponse(429, 'quota_exceeded', { retryAfterSeconds: 710 }),
    );

    await startConversation('First');

    expect(await findMessageText(/Try again in 12 minutes\./)).toBeOnTheScreen();
  });
});

describe('a reply whose stream is dropped', () => {
  let api;
  let reply;

  beforeEach(async () => {
    ({ api } = await renderApp());
    reply = api.queueManualReply();
    await startConversation('First');
    await reply.sendText('Once');
    await findMessageText('Once');
    await act(() => reply.disconnect());
  });

  it('keeps growing without a second request for a reply', async () => {
    await reply.sendText(' upon a time');

    expect(await findMessageText('Once upon a time')).toBeOnTheScreen();
    expect(getSentContents(api)).toEqual(['First']);
  });

  it('is complete when the app returns from the background', async () => {
    emitAppState('background');
    await reply.sendText(' upon a time');
    await reply.finish();

    emitAppState('active');

    expect(await findMessageText('Once upon a time')).toBeOnTheScreen();
  });

  it('stops streaming when the server reports it failed after a crash', async () => {
    api.rows.messages.at(-1).status = 'failed';

    await findMessageText("I couldn't finish this reply.");
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Stop' })).toBeNull());
  });
});
