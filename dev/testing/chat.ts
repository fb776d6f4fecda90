import { act, fireEvent, type RenderResult, screen, within } from '@testing-library/react-native';

import { buildConversation, buildMessage } from './builders';
import type { Conversation } from '../../src/types/api';
import type { FakeApi } from '../api';

type Element = ReturnType<RenderResult['getByText']>;

/** Stores a conversation whose messages alternate between the user and the assistant. */
export function seedConversation(api: FakeApi, title: string, contents: string[]): Conversation {
  const conversation = buildConversation({ title, preview: contents.at(-1) });
  const messages = contents.map((content, index) =>
    buildMessage({
      conversationId: conversation.id,
      role: index % 2 === 0 ? 'user' : 'assistant',
      content,
    }),
  );

  api.rows.conversations.push(conversation);
  api.rows.messages.push(...messages);
  return conversation;
}

export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(() => Promise.resolve(fireEvent.press(button)));
}

/** Sends `content` in the conversation that is open. */
export async function sendMessage(content: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Message'), content);
  await pressButton('Send');
}

/** Opens a new conversation from the Chat tab and sends `content`. */
export async function startConversation(content: string): Promise<void> {
  await pressButton('New chat');
  await sendMessage(content);
}

export async function findMessageText(text: string | RegExp): Promise<Element> {
  return within(await screen.findByTestId('message-list')).findByText(text);
}
