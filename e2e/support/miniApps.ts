import { expect, type Page } from '@playwright/test';

/** Returns the mini app's frame, inside the frame that stands in for the phone's WebView. */
export function getMiniApp(page: Page) {
  return page.frameLocator('iframe:visible').frameLocator('iframe');
}

export async function buildPreview(page: Page, description: string) {
  await page.getByRole('tab', { name: 'My Apps' }).click();
  await page.getByRole('button', { name: 'Build an app' }).click();
  await page.getByRole('textbox', { name: 'What should your app do?' }).fill(description);
  await page.getByRole('button', { name: 'Build app' }).click();
  await expect(page.getByRole('button', { name: 'Save' })).toBeVisible();
}

export async function savePreview(page: Page) {
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Version 1')).toBeVisible();
}

export async function addTickedHabit(page: Page, name: string) {
  const miniApp = getMiniApp(page);
  await miniApp.getByRole('textbox', { name: 'New habit' }).fill(name);
  await miniApp.getByRole('button', { name: 'Add' }).click();
  await miniApp.getByRole('checkbox', { name }).click();
  await expect(miniApp.getByRole('checkbox', { name })).toBeChecked();
}

export async function createHabitTracker(page: Page) {
  await buildPreview(page, 'a habit tracker with daily checkboxes');
  await savePreview(page);
}

export async function reopenHabitTracker(page: Page) {
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^Habit Tracker, last edited/ }).click();
}
