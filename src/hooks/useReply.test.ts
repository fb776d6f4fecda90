import { act, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { useMessageCommands } from './useMessageCommands';
import { useReply } from './useReply';
import { createErrorResponse } from '../../dev/api/responses';
import { renderHookWithProviders } from '../../dev/testing/render';

jest.useFakeTimers();

const CONVERSATION_ID = 'conversation-1';

function useSpokenQuestion() {
  const [replyId, setReplyId] = useState(null);
  const { sendMessage } = useMessageCommands(CONVERSATION_ID);

  return {
    reply: useReply(CONVERSATION_ID, replyId),
    sendQuestion: async () => setReplyId(await sendMessage('Count to two', 'voice')),
  };
}

describe('useReply', () => {
  it('returns the text so far while the reply streams', async () => {
    const { api, result } = await renderHookWithProviders(useSpokenQuestion);
    const reply = api.queueManualReply();

    await act(result.current.sendQuestion);
    await reply.sendText('One.');

    await waitFor(() =>
      expect(result.current.reply).toEqual({ status: 'streaming', text: 'One.' }),
    );
  });

  it('returns the stored message when the reply is done', async () => {
    const { api, result } = await renderHookWithProviders(useSpokenQuestion);
    api.queueReply({ content: 'One. Two.' });

    await act(result.current.sendQuestion);

    await waitFor(() =>
      expect(result.current.reply).toEqual({
        status: 'done',
        text: 'One. Two.',
        message: api.rows.messages[1],
      }),
    );
  });

  it('stays in the sending state while offline', async () => {
    const { adapters, result } = await renderHookWithProviders(useSpokenQuestion);
    act(() => adapters.connectivity.setIsOnline(false));

    await act(result.current.sendQuestion);

    expect(result.current.reply).toEqual({ status: 'sending', text: '' });
  });

  it('returns the error of a refused request', async () => {
    const { api, result } = await renderHookWithProviders(useSpokenQuestion);
    api.intercept('POST /assistant/stream', () => createErrorResponse(429, 'quota_exceeded'));

    await act(result.current.sendQuestion);

    await waitFor(() =>
      expect(result.current.reply).toMatchObject({
        status: 'failed',
        error: { code: 'quota_exceeded' },
      }),
    );
  });

  it('keeps the partial text of a failed reply', async () => {
    const { api, result } = await renderHookWithProviders(useSpokenQuestion);
    const reply = api.queueManualReply();

    await act(result.current.sendQuestion);
    await reply.sendText('One.');
    await reply.fail('llm_unavailable');

    await waitFor(() =>
      expect(result.current.reply).toMatchObject({ status: 'failed', text: 'One.' }),
    );
  });
});
