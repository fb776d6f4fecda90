import type {
  Conversation,
  ConversationSearchRequest,
  Message,
  PatchedConversationRequest,
} from '../../../src/types/api';
import { createPage } from '../responses';
import type { RouteContext } from '../types';

export interface ConversationRows {
  /** Newest first. */
  conversations: Conversation[];
  /** Oldest first. */
  messages: Message[];
}

export function createConversationRows(): ConversationRows {
  return { conversations: [], messages: [] };
}

export function registerConversationRoutes({ app, rows, publishChange }: RouteContext): void {
  const findConversation = (conversationId: string): Conversation | undefined =>
    rows.conversations.find(({ id }) => id === conversationId);

  app.get('/conversations', (context) =>
    context.json(createPage(rows.conversations, context.req.query('cursor'))),
  );

  app.post('/conversations/search', async (context) => {
    const { query } = await context.req.json<ConversationSearchRequest>();
    return context.json(
      rows.conversations.filter(({ title }) => title.toLowerCase().includes(query.toLowerCase())),
    );
  });

  app.get('/conversations/:id', (context) => {
    const conversation = findConversation(context.req.param('id'));
    return conversation ? context.json(conversation) : context.notFound();
  });

  app.patch('/conversations/:id', async (context) => {
    const conversation = findConversation(context.req.param('id'));
    if (!conversation) {
      return context.notFound();
    }

    Object.assign(conversation, await context.req.json<PatchedConversationRequest>());
    publishChange('conversations');
    return context.json(conversation);
  });

  app.delete('/conversations/:id', (context) => {
    const deletedId = context.req.param('id');
    rows.conversations = rows.conversations.filter(({ id }) => id !== deletedId);
    rows.messages = rows.messages.filter(({ conversationId }) => conversationId !== deletedId);
    publishChange('conversations');
    return context.body(null, 204);
  });

  app.get('/conversations/:id/messages', (context) => {
    const messages = rows.messages.filter(
      ({ conversationId }) => conversationId === context.req.param('id'),
    );
    return messages.length > 0
      ? context.json(createPage(messages.reverse(), context.req.query('cursor')))
      : context.notFound();
  });
}
