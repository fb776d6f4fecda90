import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { addHours } from 'date-fns';

import { expectNoSeriousAxeViolations } from './support/accessibility';
import { startConversation } from './support/chat';
import { expect, test } from './support/fixtures';
import { getHubToken, submitHubLink } from './support/hub';
import { scriptReply } from './support/llm';
import { buildPreview, savePreview } from './support/miniApps';
import { confirmSettingsAction, openSettings } from './support/settings';
import { createApiContext, signIn } from './support/signIn';
import { API_URL, LLM_URL, PREVIEW_URL } from './support/urls';

const EMPTY_HEADINGS_BY_TAB = {
  Chat: 'Start a conversation',
  'My Apps': 'No apps yet',
  Calendar: 'Nothing planned',
  'Smart Home': 'Link your hub',
};

async function createConversation(page, prompt) {
  await startConversation(page, prompt);
  await expect(page.getByRole('button', { name: 'Copy' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
}

async function createDataInEveryTab(page, email, prompt = 'Tell me about owls') {
  await createConversation(page, prompt);

  await buildPreview(page, 'a habit tracker with daily checkboxes');
  await savePreview(page);
  await page.getByRole('button', { name: 'Back' }).click();

  await submitHubLink(page, getHubToken(email));
  await expect(page.getByRole('switch').first()).toBeVisible();

  const api = await createApiContext(email);
  const reminder = { id: randomUUID(), text: 'Water plants', dueAt: addHours(new Date(), 1) };
  await api.post('/reminders', { data: reminder, failOnStatusCode: true });
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(page.getByRole('checkbox', { name: 'Water plants' })).toBeVisible();
}

function countNotifications(page) {
  return page.evaluate(() => {
    const { notifications } = window.fakeAdapters;
    return {
      scheduled: notifications.getScheduled().length,
      fired: notifications.getFired().length,
    };
  });
}

test('acceptance check 12: Delete all data', async ({ page, email }) => {
  await page.clock.install();
  await signIn(page, email);
  await createDataInEveryTab(page, email);
  await expect.poll(() => countNotifications(page)).toEqual({ scheduled: 1, fired: 0 });

  await openSettings(page);
  await confirmSettingsAction(page, 'Delete all data');
  await expect(page.getByText('All your data has been deleted.')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  for (const [tab, heading] of Object.entries(EMPTY_HEADINGS_BY_TAB)) {
    await page.getByRole('tab', { name: tab }).click();
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  }
  await page.clock.fastForward('02:00:00');
  expect(await countNotifications(page)).toEqual({ scheduled: 0, fired: 0 });
});

test("another phone's queued message does not bring data back", async ({ page, email }) => {
  const api = await createApiContext(email);
  await signIn(page, email);
  await page.context().setOffline(true);
  await startConversation(page, 'Written before the deletion');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Written before the deletion' })).toBeVisible();

  await api.delete('/me/data', { failOnStatusCode: true });
  await page.context().setOffline(false);

  await expect(page.getByRole('heading', { name: 'Start a conversation' })).toBeVisible();
  expect((await (await api.get('/conversations')).json()).results).toEqual([]);
});

test('signing in after Delete account starts an empty account', async ({ page, email }) => {
  await signIn(page, email);
  await createConversation(page, 'Tell me about owls');
  await openSettings(page);
  await confirmSettingsAction(page, 'Delete account');
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();

  await signIn(page, email);

  await expect(page.getByRole('heading', { name: 'Start a conversation' })).toBeVisible();
});

test('the exported file holds the conversation as readable JSON', async ({ page, email }) => {
  await signIn(page, email);
  await createConversation(page, 'Tell me about owls');
  await openSettings(page);

  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export my data' }).click();
  const download = await downloadEvent;

  const { messages } = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(messages.map(({ content }) => content)).toContain('Tell me about owls');
});

test('the app contacts no host but its server', async ({ page, context, email }) => {
  const prompt = 'Show me a picture of an owl';
  // Markdown with an http address stays text, so only https reaches the image rule.
  await scriptReply(prompt, { text: `![Owl](https://${new URL(LLM_URL).host}/owl.png)` });
  const requestedUrls = [];
  context.on('request', (request) => requestedUrls.push(request.url()));
  page.on('websocket', (socket) => requestedUrls.push(socket.url()));

  await signIn(page, email);
  await createDataInEveryTab(page, email, prompt);
  await page.getByRole('button', { name: 'Talk', exact: true }).click();
  await page.getByRole('button', { name: 'End Talk Mode' }).click();
  await openSettings(page);
  await expect(page.getByText(email)).toBeVisible();

  // `blob:` and `data:` URLs have no host. The preview serves the files that a phone has on disk.
  const hosts = new Set(requestedUrls.map((url) => new URL(url).host).filter(Boolean));
  expect(hosts).toEqual(new Set([new URL(API_URL).host, new URL(PREVIEW_URL).host]));
});

test('Settings has no serious axe violation', async ({ page, email }) => {
  await signIn(page, email);
  await openSettings(page);
  await expect(page.getByText(email)).toBeVisible();

  await expectNoSeriousAxeViolations(page);
});

test('the privacy page has no serious axe violation', async ({ page, email }) => {
  await signIn(page, email);
  await openSettings(page);
  await page.getByRole('button', { name: 'Privacy' }).click();
  await expect(page.getByRole('heading', { name: 'What Sayso stores' })).toBeVisible();

  await expectNoSeriousAxeViolations(page);
});
