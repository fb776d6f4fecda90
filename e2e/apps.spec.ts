import { expectNoSeriousAxeViolations } from './support/accessibility';
import { sendMessage, startConversation } from './support/chat';
import { expect, test } from './support/fixtures';
import {
  addTickedHabit,
  buildPreview,
  createHabitTracker,
  getMiniApp,
  reopenHabitTracker,
  savePreview,
} from './support/miniApps';
import { signIn } from './support/signIn';

const LIGHT_BACKGROUND = 'rgb(243, 243, 243)';
const DARK_BACKGROUND = 'rgb(15, 13, 31)';

test.beforeEach(({ page, email }) => signIn(page, email));

test('acceptance check 1: First run', async ({ page }) => {
  await expect(page.getByRole('heading', { name: 'Start a conversation' })).toBeVisible();

  await page.getByRole('tab', { name: 'My Apps' }).click();

  await expect(page.getByRole('heading', { name: 'No apps yet' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Build your first app' })).toBeVisible();
});

test('acceptance check 7: App build', async ({ page }) => {
  await createHabitTracker(page);
  await addTickedHabit(page, 'Read');

  await reopenHabitTracker(page);

  await expect(getMiniApp(page).getByRole('checkbox', { name: 'Read' })).toBeChecked();
});

test('acceptance check 8: Improve and restore', async ({ page }) => {
  await createHabitTracker(page);
  await addTickedHabit(page, 'Read');
  const body = getMiniApp(page).locator('body');

  await page.getByRole('button', { name: 'Improve' }).click();
  await page.getByRole('textbox', { name: 'What should change?' }).fill('add a dark theme');
  await page.getByRole('button', { name: 'Improve app' }).click();
  await expect(page.getByText('Version 2')).toBeVisible();
  await expect(body).toHaveCSS('background-color', DARK_BACKGROUND);

  await page.getByRole('button', { name: 'Versions' }).click();
  await page.getByRole('button', { name: 'Restore version 1' }).click();
  await expect(body).toHaveCSS('background-color', LIGHT_BACKGROUND);
  await expect(body.getByRole('checkbox', { name: 'Read' })).toBeChecked();
});

test('Chat builds and improves an app, and its cards open the results', async ({ page }) => {
  const confirmButton = page.getByRole('button', { name: 'Confirm', exact: true });
  await startConversation(page, 'Build a habit tracker with daily checkboxes');
  await confirmButton.click();
  await page.getByRole('button', { name: 'Ready to try' }).click();
  await savePreview(page);
  await page.getByRole('button', { name: 'Back' }).click();

  await sendMessage(page, 'Add a dark theme to my habit tracker');
  await confirmButton.click();
  await page.getByRole('button', { name: 'Open app' }).nth(1).click();

  await expect(getMiniApp(page).locator('body')).toHaveCSS('background-color', DARK_BACKGROUND);
});

test('an expense entered in the preview is in the saved budget tracker', async ({ page }) => {
  await buildPreview(page, 'a budget tracker');
  const miniApp = getMiniApp(page);
  await miniApp.getByRole('textbox', { name: 'Amount' }).fill('12,5');
  await miniApp.getByRole('button', { name: 'Add expense' }).click();

  await savePreview(page);

  await expect(miniApp.locator('#balance')).toHaveText('-12.50');
});

test('the quiz can be played to its score', async ({ page }) => {
  await buildPreview(page, 'a quiz about space');
  const miniApp = getMiniApp(page);

  for (let questionIndex = 0; questionIndex < 6; questionIndex += 1) {
    await miniApp.locator('.option').first().click();
    await miniApp.getByRole('button', { name: 'Continue' }).click();
  }

  await expect(miniApp.getByText(/Best so far: \d/)).toBeVisible();
});

test('App Builder has no serious accessibility violation', async ({ page }) => {
  await page.getByRole('tab', { name: 'My Apps' }).click();
  await page.getByRole('button', { name: 'Build your first app' }).click();
  await page.getByRole('button', { name: 'Budget tracker' }).click();
  await expectNoSeriousAxeViolations(page);

  await page.getByRole('button', { name: 'Build app' }).click();
  await expect(page.getByRole('button', { name: 'Save' })).toBeVisible();
  await expectNoSeriousAxeViolations(page);
});

test('App Runner has no serious accessibility violation', async ({ page }) => {
  await createHabitTracker(page);
  await addTickedHabit(page, 'Read');
  await expectNoSeriousAxeViolations(page);

  await page.getByRole('button', { name: 'Versions' }).click();
  await expect(page.getByText('Current')).toBeVisible();
  await expectNoSeriousAxeViolations(page);
});

test('My Apps has no serious accessibility violation', async ({ page }) => {
  await createHabitTracker(page);
  await page.getByRole('button', { name: 'Back' }).click();

  await expectNoSeriousAxeViolations(page);
});
