import { getMessageList, sendMessage, startConversation } from './support/chat';
import { expect, test } from './support/fixtures';
import { resumeReply, scriptReply } from './support/llm';
import { createApiContext, signIn } from './support/signIn';

/** Returns the message texts of each conversation on the server, oldest message first. */
async function fetchStoredContents(email) {
  const api = await createApiContext(email);
  const fetchResults = async (path) => (await (await api.get(path)).json()).results;

  const conversations = await fetchResults('/conversations');
  const messageLists = await Promise.all(
    conversations.map(({ id }) => fetchResults(`/conversations/${id}/messages`)),
  );
  return messageLists.map((messages) => messages.map(({ content }) => content).reverse());
}

test.beforeEach(({ page, email }) => signIn(page, email));

test('acceptance check 11: Offline', async ({ page, context }) => {
  const prompt = 'Are you there in airplane mode?';
  await scriptReply(prompt, { text: 'I am here now.' });

  await context.setOffline(true);
  await startConversation(page, prompt);
  await expect(getMessageList(page)).toContainText('Sending…');
  await context.setOffline(false);

  await expect(getMessageList(page)).toContainText('I am here now.');
  await expect(getMessageList(page)).not.toContainText('Sending…');
});

test('messages written offline are answered in order', async ({ page, context, email }) => {
  await scriptReply('First queued question', { text: 'First answer' });
  await scriptReply('Second queued question', { text: 'Second answer' });

  await context.setOffline(true);
  await startConversation(page, 'First queued question');
  await sendMessage(page, 'Second queued question');
  await context.setOffline(false);
  await expect(page.getByRole('button', { name: 'Copy' })).toHaveCount(2);

  expect(await fetchStoredContents(email)).toEqual([
    ['First queued question', 'First answer', 'Second queued question', 'Second answer'],
  ]);
});

test('a reload in mid-reply ends with the whole reply', async ({ page }) => {
  const prompt = 'Keep writing while I reload';
  await scriptReply(prompt, { text: 'Before the reload', textAfterPause: ' and after it.' });
  await startConversation(page, prompt);
  await expect(getMessageList(page)).toContainText('Before the reload');

  await page.goto('/');
  await page.getByRole('button', { name: prompt }).click();
  await expect(page.getByRole('button', { name: 'Stop', exact: true })).toBeVisible();
  await resumeReply(prompt);

  await expect(getMessageList(page)).toContainText('Before the reload and after it.');
});

test('a dropped response leaves one conversation, message and reply', async ({ page, email }) => {
  const prompt = 'Answer this exactly once';
  await scriptReply(prompt, { text: 'Only once.' });
  const dropResponse = async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  };
  await page.route('**/assistant/stream', dropResponse, { times: 1 });

  const retryResponse = page.waitForResponse('**/assistant/stream');
  await startConversation(page, prompt);
  await retryResponse;

  await expect(getMessageList(page).getByText('Only once.')).toHaveCount(1);
  expect(await fetchStoredContents(email)).toEqual([[prompt, 'Only once.']]);
});

test.describe('on a second phone', () => {
  let secondPage;

  test.beforeEach(async ({ browser, email }) => {
    secondPage = await browser.newPage();
    await signIn(secondPage, email);
    await expect(secondPage.getByText('Start a conversation')).toBeVisible();
  });

  test.afterEach(() => secondPage.close());

  test('a new message appears in the open conversation', async ({ page }) => {
    await scriptReply('Does the other phone see this?', { text: 'Both phones see it.' });
    await startConversation(page, 'Shared chat');
    await secondPage.getByRole('button', { name: 'Shared chat' }).click();
    await expect(secondPage.getByRole('button', { name: 'Copy' })).toBeVisible();

    await sendMessage(page, 'Does the other phone see this?');

    await expect(getMessageList(secondPage)).toContainText('Both phones see it.');
  });

  test('a deleted conversation leaves the list', async ({ page }) => {
    await startConversation(page, 'Short-lived chat');
    await expect(secondPage.getByRole('button', { name: 'Short-lived chat' })).toBeVisible();

    await page.getByRole('button', { name: 'Chat options' }).click();
    await page.getByText('Delete', { exact: true }).click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

    await expect(secondPage.getByText('Start a conversation')).toBeVisible();
  });
});
