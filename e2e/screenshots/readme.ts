import type { Browser, Page } from '@playwright/test';

import { getMessageList, sendMessage, startConversation } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { getHubToken, submitHubLink } from '../support/hub';
import { addTickedHabit, buildPreview, savePreview } from '../support/miniApps';
import { signIn } from '../support/signIn';

const OUTPUT_PATH = 'docs/images/screens.png';
const EMAIL = 'sam@example.com';
const ANIMATION_DURATION_MS = 1000;

const SCHEDULE_REQUESTS = [
  'add dentist tomorrow at 3 pm',
  'remind me to return the library books in two days',
  'add swimming with Ada every Sunday at 10',
  'remind me to water plants tomorrow at 8',
];

async function captureScreen(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  return page.screenshot({ style: '[aria-label="Preview microphone"] { opacity: 0 }' });
}

async function saveImageRow(browser: Browser, images: Buffer[]) {
  const page = await browser.newPage({
    viewport: { width: 2100, height: 800 },
    deviceScaleFactor: 1,
  });
  await page.setContent(`
    <style>
      main { display: inline-flex; gap: 20px; padding: 24px; background: #7c57ff }
      img { width: 312px; border-radius: 24px }
    </style>
    <main>${images.map((image) => `<img src="data:image/png;base64,${image.toString('base64')}">`).join('')}</main>
  `);
  await page.getByRole('main').screenshot({ path: OUTPUT_PATH });
}

test("captures the README's screens", async ({ page, browser }) => {
  const images = [];
  const confirmButton = page.getByRole('button', { name: 'Confirm', exact: true });
  await signIn(page, EMAIL);

  await startConversation(page, 'Give me three names for a cat');
  await expect(page.getByRole('button', { name: /^Copy/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'New chat' }).click();
  for (const request of SCHEDULE_REQUESTS) {
    await sendMessage(page, request);
    await expect(confirmButton).toBeVisible();
    images[1] = await captureScreen(page, 'light');
    await confirmButton.click();
    await expect(confirmButton).toBeHidden();
  }
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: /^Give me three names/ }).click();
  await sendMessage(page, "What's on tomorrow?");
  await expect(getMessageList(page)).toContainText('Dentist');
  images[0] = await captureScreen(page, 'light');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: /^Talk/ }).click();
  await page.getByRole('textbox', { name: 'Preview microphone' }).fill('Turn on the kitchen light');
  images.push(await captureScreen(page, 'dark'));
  await page.goto('/');

  await buildPreview(page, 'a habit tracker with daily checkboxes');
  await savePreview(page);
  for (const habit of ['Read ten pages', 'Walk the dog', 'Practise piano']) {
    await addTickedHabit(page, habit);
  }
  images.push(await captureScreen(page, 'light'));
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(page.getByText('Dentist', { exact: true })).toBeVisible();
  images.push(await captureScreen(page, 'light'));

  await submitHubLink(page, getHubToken(EMAIL));
  await expect(page.getByText('Kitchen light')).toBeAttached();
  images.push(await captureScreen(page, 'dark'));

  await saveImageRow(browser, images);
});
