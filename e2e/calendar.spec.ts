import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import { addHours } from 'date-fns';

import { expectNoSeriousAxeViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { createApiContext, signIn } from './support/signIn';

/** Opens Calendar for an account with one reminder that is due in an hour. */
async function openCalendar(page: Page, email: string) {
  const api = await createApiContext(email);
  const data = { id: randomUUID(), text: 'Water plants', dueAt: addHours(new Date(), 1) };
  await api.post('/reminders', { data, failOnStatusCode: true });

  await signIn(page, email);
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(page.getByRole('checkbox', { name: 'Water plants' })).toBeVisible();
  return { listStored: async (path: string) => (await (await api.get(path)).json()).results };
}

async function saveWithTitle(page: Page, title: string) {
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: title })).toBeVisible();
}

function listScheduledTitles(page: Page) {
  return page.evaluate(() =>
    window.fakeAdapters.notifications.getScheduled().map(({ title }) => title),
  );
}

async function fireAlert(page: Page, delay: string) {
  await expect.poll(() => listScheduledTitles(page)).toEqual(['Water plants']);
  await page.clock.fastForward(delay);
  return page.getByRole('alert', { name: 'Notification' });
}

test('changes made offline reach the server after reconnecting', async ({ page, email }) => {
  const { listStored } = await openCalendar(page, email);
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Water plants' }).click();
  await saveWithTitle(page, 'Water the ferns');
  await page.getByRole('checkbox', { name: 'Water the ferns' }).click();
  await page.getByRole('button', { name: 'Add event or reminder' }).click();
  await page.getByRole('switch', { name: 'All day' }).click();
  await page.getByRole('radio', { name: 'Yearly' }).click();
  await saveWithTitle(page, 'Birthday');
  expect(await listStored('/events')).toEqual([]);

  await page.context().setOffline(false);

  await expect
    .poll(() => listStored('/reminders'))
    .toMatchObject([{ text: 'Water the ferns', done: true }]);
  await expect
    .poll(() => listStored('/events'))
    .toMatchObject([{ title: 'Birthday', allDay: true, recurrence: { frequency: 'yearly' } }]);
});

test('Undo restores a reminder that the server has deleted', async ({ page, email }) => {
  const { listStored } = await openCalendar(page, email);
  const expectedReminders = await listStored('/reminders');
  await page.getByRole('button', { name: 'Water plants' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect.poll(() => listStored('/reminders')).toEqual([]);

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect.poll(() => listStored('/reminders')).toEqual(expectedReminders);
});

test('Done on a fired alert ticks the reminder', async ({ page, email }) => {
  await page.clock.install();
  const { listStored } = await openCalendar(page, email);

  const banner = await fireAlert(page, '01:01:00');
  await banner.getByRole('button', { name: 'Done' }).click();

  await expect.poll(() => listStored('/reminders')).toMatchObject([{ done: true }]);
});

test('a snoozed alert fires again after ten minutes', async ({ page, email }) => {
  await page.clock.install();
  await openCalendar(page, email);
  const banner = await fireAlert(page, '01:01:00');

  await banner.getByRole('button', { name: 'Snooze' }).click();
  await expect(banner).toBeHidden();

  await expect(await fireAlert(page, '10:00')).toContainText('Water plants');
});

test('the agenda has no serious accessibility violation', async ({ page, email }) => {
  await openCalendar(page, email);

  await expectNoSeriousAxeViolations(page);
});

test('the editor has no serious accessibility violation', async ({ page, email }) => {
  await openCalendar(page, email);

  await page.getByRole('button', { name: 'Add event or reminder' }).click();
  await page.getByRole('radio', { name: 'Weekly' }).click();

  await expectNoSeriousAxeViolations(page);
});
