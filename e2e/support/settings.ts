import type { Page } from '@playwright/test';

export async function openSettings(page: Page) {
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
}

/** Presses the Settings row with this `title` and confirms its dialog. */
export async function confirmSettingsAction(page: Page, title: string) {
  await page.getByText(title, { exact: true }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: title }).click();
}
