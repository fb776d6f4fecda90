import { expectNoSeriousAxeViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { confirmSettingsAction, openSettings } from './support/settings';
import { signIn } from './support/signIn';

test.beforeEach(async ({ page, context, email }) => {
  const devTools = await context.newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await signIn(page, email);
});

async function acceptPasskeyOffer(page) {
  await page.getByRole('dialog').getByRole('button', { name: 'Add a passkey' }).click();
  await expect(page.getByText('Passkey added.')).toBeVisible();
}

test('the passkey offered after a code sign-in works without an e-mail address', async ({
  page,
  email,
}) => {
  await acceptPasskeyOffer(page);
  await openSettings(page);
  await confirmSettingsAction(page, 'Sign out');

  await page.getByRole('button', { name: 'Sign in with a passkey' }).click();

  await openSettings(page);
  await expect(page.getByText(email)).toBeVisible();
});

test('a removed passkey no longer signs in', async ({ page }) => {
  await acceptPasskeyOffer(page);
  await openSettings(page);
  await page.getByRole('button', { name: 'Passkeys' }).click();
  await page.getByRole('button', { name: 'Remove' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).click();
  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await confirmSettingsAction(page, 'Sign out');

  await page.getByRole('button', { name: 'Sign in with a passkey' }).click();

  await expect(page.getByRole('alert')).toContainText("That passkey didn't work");
});

test('the passkey offer has no serious axe violation', async ({ page }) => {
  await expect(page.getByRole('dialog')).toBeVisible();

  await expectNoSeriousAxeViolations(page);
});

test('the passkey list has no serious axe violation', async ({ page }) => {
  await acceptPasskeyOffer(page);
  await openSettings(page);
  await page.getByRole('button', { name: 'Passkeys' }).click();
  await expect(page.getByRole('button', { name: 'Remove' })).toBeVisible();

  await expectNoSeriousAxeViolations(page);
});
