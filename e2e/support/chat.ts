import type { Page } from '@playwright/test';

/** Sends `content` in the conversation that is open. */
export async function sendMessage(page: Page, content: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(content);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Opens a new conversation from the Chat tab and sends `content`. */
export async function startConversation(page: Page, content: string) {
  await page.getByRole('button', { name: 'New chat' }).click();
  await sendMessage(page, content);
}

export function getMessageList(page: Page) {
  return page.getByTestId('message-list');
}
