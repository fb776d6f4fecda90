import { expectNoSeriousAxeViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { confirmSettingsAction, openSettings } from './support/settings';
import { signIn } from './support/signIn';
import { API_URL } from './support/urls';

test('Sign out ends the session on the server', async ({ page, request, email }) => {
  const verifyResponse = page.waitForResponse('**/auth/verify');
  await signIn(page, email);
  const { token } = await (await verifyResponse).json();
  const headers = { Authorization: `Bearer ${token}` };
  const fetchStatus = async () => (await request.get(`${API_URL}/me`, { headers })).status();
  expect(await fetchStatus()).toBe(200);

  await openSettings(page);
  await confirmSettingsAction(page, 'Sign out');

  await expect.poll(fetchStatus).toBe(401);
});

test('Sign out other phones returns the other phone to sign-in', async ({
  page,
  browser,
  email,
}) => {
  const otherPage = await browser.newPage();
  await signIn(otherPage, email);
  await signIn(page, email);
  await openSettings(page);

  await confirmSettingsAction(page, 'Sign out other phones');

  await expect(otherPage.getByRole('button', { name: 'Send code' })).toBeVisible();
  await otherPage.close();
});

test('the e-mail step has no serious axe violation', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();

  await expectNoSeriousAxeViolations(page);
});

test('the code step has no serious axe violation', async ({ page, email }) => {
  await page.goto('/');
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('6-digit code')).toBeFocused();

  await expectNoSeriousAxeViolations(page);
});
