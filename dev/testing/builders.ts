import { randomUUID } from 'node:crypto';

import type { Conversation, Message, User } from '../../src/types/api';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    email: 'sam@example.com',
    locale: 'en-US',
    ttsRate: 1,
    autoSpeak: false,
    dataDeletedAt: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildConversation(overrides: Partial<Conversation> = {}): Conversation {
  return {
    id: randomUUID(),
    title: 'Cat names',
    preview: 'Miso, Pepper and Juniper.',
    createdAt: new Date().toISOString(),
    updatedAt: new Date().toISOString(),
    ...overrides,
  };
}

/** Builds a finished reply from the assistant. */
export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: randomUUID(),
    conversationId: randomUUID(),
    role: 'assistant',
    content: 'Miso, Pepper and Juniper.',
    action: null,
    status: 'done',
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
