import { deriveConversation, omitConversation } from '../../../src/services/chat/conversations';
import { createUserMessage } from '../../../src/services/chat/messages';
import type { Message, ReplyRequest, StopMessageRequest } from '../../../src/types/api';
import { buildMessage } from '../../testing/builders';
import { createEventStream, type EventStream } from '../eventStream';
import type { ReplyQueue, ReplyWriter } from '../replyQueue';
import type { RouteContext, Rows } from '../types';

export function registerAssistantRoutes(
  { app, rows, publishChange }: RouteContext,
  replyQueue: ReplyQueue,
): void {
  function endReply(reply: Message, changes: Partial<Message>): void {
    if (reply.status === 'streaming') {
      Object.assign(reply, changes);
      publishChange('messages', reply.conversationId);
    }
  }

  function createReplyWriter(reply: Message, { sendEvent, disconnect }: EventStream): ReplyWriter {
    return {
      sendText(text) {
        Object.assign(reply, { content: reply.content + text });
        sendEvent({ type: 'delta', text });
      },
      finish(fields) {
        endReply(reply, { ...fields, status: 'done' });
        sendEvent({ type: 'end', message: reply });
      },
      fail(code) {
        endReply(reply, { status: 'failed' });
        sendEvent({ type: 'error', code });
      },
      disconnect,
    };
  }

  app.post('/assistant/stream', async (context) => {
    const request = await context.req.json<ReplyRequest>();
    const stream = createEventStream(context.req.raw.signal);
    stream.sendEvent({ type: 'start' });

    const storedReply = rows.messages.find(({ id }) => id === request.replyId);
    if (storedReply) {
      stream.sendEvent({ type: 'end', message: storedReply });
    } else {
      replyQueue.runNextReply(createReplyWriter(insertReply(rows, request), stream));
    }
    return stream.response;
  });

  app.post('/messages/:id/stop', async (context) => {
    const reply = rows.messages.find(({ id }) => id === context.req.param('id'));
    if (!reply) {
      return context.notFound();
    }

    const { content } = await context.req.json<StopMessageRequest>();
    endReply(reply, { content, status: 'stopped' });
    return context.json(reply);
  });
}

function insertReply(rows: Rows, request: ReplyRequest): Message {
  const { conversationId, messageId, replyId } = request;
  const reply = buildMessage({ id: replyId, conversationId, content: '', status: 'streaming' });

  rows.conversations = [
    deriveConversation(rows.conversations, request),
    ...omitConversation(rows.conversations, conversationId),
  ];

  const userMessageIndex = rows.messages.findIndex(({ id }) => id === messageId);
  if (userMessageIndex === -1) {
    rows.messages.push(createUserMessage(request), reply);
  } else {
    rows.messages.splice(userMessageIndex + 1, 1, reply);
  }
  return reply;
}
