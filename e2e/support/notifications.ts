import { expect, type Page } from '@playwright/test';

export function getScheduledNotifications(page: Page) {
  return page.evaluate(() => window.fakeAdapters.notifications.getScheduled());
}

/** Advances the installed page clock to `fireAt` and checks that a banner appears exactly then. */
export async function expectNotificationAt(page: Page, fireAt: number, title: RegExp) {
  const banner = page.getByRole('alert', { name: 'Notification' });
  await expect.poll(() => getScheduledNotifications(page)).toHaveLength(1);

  await page.clock.pauseAt(fireAt - 1_000);
  await expect(banner).toBeHidden();

  await page.clock.runFor(1_000);
  await expect(banner).toContainText(title);
}
