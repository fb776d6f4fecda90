import type { Page } from '@playwright/test';

import { expectNoSeriousAxeViolations } from './support/accessibility';
import { getMessageList, sendMessage, startConversation } from './support/chat';
import { expect, test } from './support/fixtures';
import { expectNotificationAt } from './support/notifications';
import { createApiContext, signIn } from './support/signIn';

function getSheet(page: Page) {
  return page.getByRole('dialog');
}

async function confirmAction(page: Page) {
  await getSheet(page).getByRole('button', { name: 'Confirm' }).click();
  await expect(getSheet(page)).toBeHidden();
}

async function listSavedItems(email: string, path: '/events' | '/reminders') {
  const api = await createApiContext(email);
  const { results } = await (await api.get(path)).json();
  return results;
}

test('a reminder typed in Chat appears in Calendar and fires at 08:00', async ({ page, email }) => {
  await page.clock.install();
  await signIn(page, email);
  const dueAt = await page.evaluate(() => new Date().setHours(24 + 8, 0, 0, 0));

  await startConversation(page, 'remind me to water plants tomorrow at 8');
  await expect(getSheet(page)).toContainText(/water plants” for \w+day.* at 0?8:00/i);
  await confirmAction(page);
  await page.getByRole('button', { name: 'Open Calendar' }).click();

  await expect(page.getByRole('checkbox', { name: /water plants/i })).toBeVisible();
  await expectNotificationAt(page, dueAt, /water plants/i);
});

test.describe('with the real clock', () => {
  test.beforeEach(({ page, email }) => signIn(page, email));

  test('acceptance check 4: Past time', async ({ page, email }) => {
    await startConversation(page, 'Add a dentist appointment yesterday at 10');

    await expect(getMessageList(page)).toContainText(/already passed. What time would you like/);
    await expect(page.getByText('New event')).toBeHidden();
    expect(await listSavedItems(email, '/events')).toEqual([]);
  });

  test('acceptance check 5: Call a contact', async ({ page }) => {
    const dialer = page.getByRole('alert', { name: 'Dialer' });

    await startConversation(page, 'call Sam');
    await expect(getSheet(page)).toContainText('Call Sam Test');
    await expect(dialer).toBeHidden();
    await confirmAction(page);

    await expect(dialer).toContainText('+12025550143');
  });

  test('acceptance check 6: Contacts denied', async ({ page }) => {
    await page.evaluate(() => window.fakeAdapters.contacts.setPermission('denied'));

    await startConversation(page, 'call Sam');

    await expect(getSheet(page).getByRole('heading', { name: 'Allow contacts' })).toBeVisible();
    await expect(getSheet(page).getByRole('button', { name: 'Open Settings' })).toBeVisible();
  });

  test('a correction replaces the open proposal', async ({ page }) => {
    await startConversation(page, 'Add dentist tomorrow at 3 pm');
    await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 10, y: 10 } });

    await sendMessage(page, 'Make it 4');

    await expect(getSheet(page)).toContainText(/at (16:00|4:00\spm)/);
    await expect(getMessageList(page)).toContainText('Cancelled');
  });

  test('moving an event shows the old and the new time', async ({ page }) => {
    await startConversation(page, 'Add dentist tomorrow at 3 pm');
    await confirmAction(page);

    await sendMessage(page, 'Move the dentist to Monday at 11');

    await expect(getSheet(page)).toContainText(/Monday.* at 11:00.*Was: .* at (15:00|3:00\spm)/);
  });

  test('"cancel it" deletes the event that was just added', async ({ page, email }) => {
    await startConversation(page, 'Add dentist tomorrow at 3 pm');
    await confirmAction(page);

    await sendMessage(page, 'Cancel it');
    await confirmAction(page);

    await expect(getMessageList(page)).toContainText(/I deleted “dentist”/i);
    expect(await listSavedItems(email, '/events')).toEqual([]);
  });

  test('"mark it done" ticks the reminder that was just set', async ({ page, email }) => {
    await startConversation(page, 'Remind me to pay the rent tomorrow');
    await confirmAction(page);

    await sendMessage(page, 'Mark it done');
    await confirmAction(page);

    expect(await listSavedItems(email, '/reminders')).toMatchObject([{ done: true }]);
  });

  test('a question about free time is answered from the saved events', async ({ page }) => {
    await startConversation(page, 'Add dentist tomorrow at 3 pm');
    await confirmAction(page);

    await sendMessage(page, 'Am I free tomorrow at 3?');

    await expect(getMessageList(page)).toContainText(/You have dentist \(15:00\)/i);
  });

  test('two requests in one message propose only the first', async ({ page }) => {
    await startConversation(page, 'Pencil in lunch tomorrow at 1 and call Sam');

    await expect(getSheet(page)).toContainText('New event');
    await expect(getMessageList(page)).toContainText('the rest of your request is not done');
  });

  test('the sheet and the transcript card have no serious axe violations', async ({ page }) => {
    await startConversation(page, 'call Alex');
    await getSheet(page).getByRole('radio', { name: /work/ }).click();
    await expectNoSeriousAxeViolations(page);

    await confirmAction(page);
    await expectNoSeriousAxeViolations(page);
  });
});
