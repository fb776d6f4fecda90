import { expect, test } from './support/fixtures';
import {
  addTickedHabit,
  buildPreview,
  createHabitTracker,
  getMiniApp,
  reopenHabitTracker,
  savePreview,
} from './support/miniApps';
import { createApiContext, signIn } from './support/signIn';
import { API_URL } from './support/urls';
import { MAX_DATA_BYTE_COUNT } from '../src/config/miniAppLimits';

test.beforeEach(({ page, email }) => signIn(page, email));

async function restartAndOpenHabitTracker(page) {
  await page.goto('/');
  await page.getByRole('tab', { name: 'My Apps' }).click();
  await page.getByRole('button', { name: /^Habit Tracker, last edited/ }).click();
}

// Playwright's offline mode would also block the preview's bundle, which a phone has on disk.
async function disconnectFromApi(page) {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
}

/** Returns functions that read and write the data of the user's only app, as another phone does. */
async function connectOtherPhone(email) {
  const api = await createApiContext(email);
  const [app] = await (await api.get('/apps')).json();
  const dataPath = `/apps/${app.id}/data`;

  return {
    readEntry: async () => (await (await api.get(dataPath)).json()).entries[0],
    writeEntry: (data) => api.put(dataPath, { data }),
  };
}

test('ticked boxes persist offline, across restarts', async ({ page }) => {
  await createHabitTracker(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await disconnectFromApi(page);
  await restartAndOpenHabitTracker(page);
  await addTickedHabit(page, 'Read');
  const checkbox = getMiniApp(page).getByRole('checkbox', { name: 'Read' });

  await reopenHabitTracker(page);
  await expect(checkbox).toBeChecked();

  await restartAndOpenHabitTracker(page);
  await expect(checkbox).toBeChecked();
});

test('an app runs offline on a phone that never opened it', async ({ page, browser, email }) => {
  await buildPreview(page, 'a habit tracker with daily checkboxes');
  await addTickedHabit(page, 'Read');
  await savePreview(page);
  const otherPhone = await browser.newPage();
  await signIn(otherPhone, email);
  await otherPhone.waitForFunction(() => Object.keys(localStorage).join().includes('appData'));

  await disconnectFromApi(otherPhone);
  await restartAndOpenHabitTracker(otherPhone);

  await expect(getMiniApp(otherPhone).getByRole('checkbox', { name: 'Read' })).toBeChecked();
  await otherPhone.close();
});

test("a stale phone replaces another phone's data only by choice", async ({ page, email }) => {
  await createHabitTracker(page);
  const { readEntry, writeEntry } = await connectOtherPhone(email);
  await addTickedHabit(page, 'Read');
  await expect.poll(async () => (await readEntry())?.value).toMatch(/"days":\["/);
  const { revision } = await readEntry();
  await writeEntry({ key: 'habits', value: '[]', baseRevision: revision });

  await getMiniApp(page).getByRole('checkbox', { name: 'Read' }).click();
  await expect(page.getByRole('dialog', { name: /Which copy/ })).toBeVisible();
  expect((await readEntry()).value).toBe('[]');

  await page.getByRole('button', { name: "Keep this phone's" }).click();
  await expect.poll(async () => (await readEntry()).value).toBe('[{"name":"Read","days":[]}]');
});

test('a write reaches the server after a restart interrupted it', async ({ page, email }) => {
  await createHabitTracker(page);
  const { readEntry } = await connectOtherPhone(email);
  await page.route(`${API_URL}/apps/*/data`, (route) => route.abort());
  await addTickedHabit(page, 'Read');

  await page.goto('/');
  await page.unrouteAll();

  await expect.poll(async () => (await readEntry())?.value).toMatch(/"days":\["/);
});

test('the last of many rapid writes is the one that is stored', async ({ page, email }) => {
  await createHabitTracker(page);
  const { readEntry } = await connectOtherPhone(email);

  await getMiniApp(page)
    .locator('body')
    .evaluate(() => {
      for (let count = 1; count <= 200; count += 1) window.appData.set('count', count);
    });

  await expect.poll(async () => (await readEntry())?.value).toBe('200');
});

test('the server accepts data that fills the quota to the last byte', async ({ page, email }) => {
  await createHabitTracker(page);
  const { readEntry } = await connectOtherPhone(email);
  const note = 'é'.repeat((MAX_DATA_BYTE_COUNT - 'note""'.length) / 2);

  await getMiniApp(page)
    .locator('body')
    .evaluate((_body, text) => window.appData.set('note', text), note);

  await expect
    .poll(async () => (await readEntry())?.value.length)
    .toBe(JSON.stringify(note).length);
});

test('an app has its current data after the WebView reloads the document', async ({ page }) => {
  await createHabitTracker(page);
  await addTickedHabit(page, 'Read');

  await page.locator('iframe').evaluate(
    (webView) =>
      new Promise((resolve) => {
        webView.contentWindow.addEventListener('pagehide', () => resolve());
        webView.contentWindow.location.reload();
      }),
  );

  await expect(getMiniApp(page).getByRole('checkbox', { name: 'Read' })).toBeChecked();
});
