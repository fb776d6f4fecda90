import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { AccessibilityInfo } from 'react-native';

import { createFakeApi } from '../../../dev/api';
import { DEFAULT_REPLY_TEXT } from '../../../dev/api/replyQueue';
import {
  findMessageText,
  pressButton,
  seedConversation,
  sendMessage,
} from '../../../dev/testing/chat';
import { renderApp, restartApp } from '../../../dev/testing/renderApp';
import { Outbox } from '../../services/outbox/Outbox';

jest.useFakeTimers();

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

async function openConversation(replyFields = {}) {
  const api = createFakeApi();
  seedConversation(api, 'Cat names', ['Name my *kitten*', 'Try **Miso**']);
  Object.assign(api.rows.messages[1], replyFields);

  const app = await renderApp({ api });
  await pressButton(/Cat names/);
  await findMessageText('Miso');
  return app;
}

async function startStreamingReply(api, text) {
  const reply = api.queueManualReply();
  await sendMessage('Tell me a story');
  await reply.sendText(text);
  await findMessageText(text);
  return reply;
}

function typeDraft(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

describe('ConversationScreen', () => {
  it("shows the user's text as typed", async () => {
    await openConversation();

    expect(await findMessageText('Name my *kitten*')).toBeOnTheScreen();
  });

  it('sends a starter prompt', async () => {
    const { api } = await renderApp();

    await pressButton('New chat');
    await pressButton('Give me three names for a cat');

    await findMessageText(DEFAULT_REPLY_TEXT);
    expect(api.rows.messages[0].content).toBe('Give me three names for a cat');
  });

  it('extends the reply as its text arrives', async () => {
    const { api } = await openConversation();
    const reply = await startStreamingReply(api, 'Once');

    await reply.sendText(' upon a time');

    expect(await findMessageText('Once upon a time')).toBeOnTheScreen();
  });

  it('stops a reply at the displayed text', async () => {
    const { api } = await openConversation();
    await startStreamingReply(api, 'Once');
    api.rows.messages.at(-1).content = 'Once upon a time';

    await pressButton('Stop');

    await screen.findByText('Stopped');
    expect(api.rows.messages.at(-1)).toMatchObject({ status: 'stopped', content: 'Once' });
  });

  it('stops a reply before the server has accepted the message', async () => {
    const { api } = await openConversation();
    api.queueManualReply();
    let releaseRequest;
    api.intercept('POST /assistant/stream', async (forward) => {
      await new Promise((resolve) => (releaseRequest = resolve));
      return forward();
    });
    await sendMessage('Tell me a story');

    await pressButton('Stop');
    releaseRequest();

    await screen.findByText('Stopped');
    await waitFor(() =>
      expect(api.rows.messages.at(-1)).toMatchObject({ status: 'stopped', content: '' }),
    );
  });

  it('replaces the last reply on Regenerate', async () => {
    const { api } = await openConversation();
    api.queueReply({ content: 'Pepper' });

    await pressButton('Regenerate');

    await findMessageText('Pepper');
    expect(screen.queryByText('Miso')).toBeNull();
    expect(api.rows.messages).toHaveLength(2);
  });

  it('offers no Regenerate for a reply whose action was confirmed', async () => {
    await openConversation({
      action: { type: 'call_contact', args: { contactName: 'Sam' }, state: 'done', error: null },
    });

    expect(screen.queryByRole('button', { name: 'Regenerate' })).toBeNull();
  });

  it('keeps the partial text of a failed reply and offers Retry', async () => {
    const { api } = await openConversation();
    const reply = await startStreamingReply(api, 'Once');

    await reply.fail('llm_unavailable');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByText('Once')).toBeOnTheScreen();
  });

  it('copies a reply', async () => {
    await openConversation();

    await pressButton('Copy');

    expect(setStringAsync).toHaveBeenCalledWith('Try **Miso**');
  });

  it('announces a reply to screen readers once, when it has finished', async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();
    const { api } = await openConversation();
    const reply = await startStreamingReply(api, 'The');

    await reply.sendText(' **end**');
    await reply.finish();
    await screen.findByRole('button', { name: 'Regenerate' });

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['Sayso replied: The end'],
    ]);
  });

  describe('composer', () => {
    it('does not send blank text', async () => {
      await openConversation();

      typeDraft(' \n ');

      expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    });

    it('explains why text over 8,000 characters cannot be sent', async () => {
      await openConversation();

      typeDraft('x'.repeat(8_002));

      expect(screen.getByText('This message is 2 characters too long.')).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    });

    it('keeps the text when the message cannot be stored', async () => {
      await openConversation();
      jest.spyOn(Outbox.prototype, 'enqueue').mockRejectedValueOnce(new Error('Disk full'));

      await sendMessage('Important words');

      await screen.findByText("That didn't work. Please try again.");
      expect(screen.getByLabelText('Message')).toHaveDisplayValue('Important words');
    });

    it('restores a draft after a restart', async () => {
      const app = await openConversation();
      typeDraft('Half a thought');

      await restartApp(app);
      await pressButton(/Cat names/);

      expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
    });

    it('does not offer a draft again that was sent after a starter prompt', async () => {
      await renderApp();
      await pressButton('New chat');
      typeDraft('And for a dog?');
      await pressButton('Give me three names for a cat');
      await findMessageText(DEFAULT_REPLY_TEXT);
      await pressButton('Send');
      await pressButton('Back');

      await pressButton('New chat');

      await screen.findByText(/How can I help/);
      expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
    });

    it('keeps a separate draft for the next new conversation', async () => {
      await openConversation();
      await pressButton('Back');
      await pressButton('New chat');
      typeDraft('New topic');
      await pressButton('Back');
      await pressButton(/Cat names/);
      typeDraft('About cats');
      await pressButton('Back');

      await pressButton('New chat');

      expect(await screen.findByDisplayValue('New topic')).toBeOnTheScreen();
    });
  });
});
