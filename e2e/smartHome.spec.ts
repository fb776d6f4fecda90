import { expectNoSeriousAxeViolations } from './support/accessibility';
import { getMessageList, startConversation } from './support/chat';
import { expect, test } from './support/fixtures';
import { getHubToken, readHubState, submitHubLink } from './support/hub';
import { createApiContext, signIn } from './support/signIn';

test.beforeEach(({ page, email }) => signIn(page, email));

test('acceptance check 9: Hub bad token', async ({ page, email }) => {
  await submitHubLink(page, 'wrong-token');

  await expect(page.getByText(/unauthorized/)).toBeVisible();
  const api = await createApiContext(email);
  expect(await (await api.get('/home/link')).json()).toEqual({ link: null });
});

test('the link form has no serious accessibility violation', async ({ page }) => {
  await page.getByRole('tab', { name: 'Smart Home' }).click();
  await expect(page.getByLabel('Hub address')).toBeVisible();

  await expectNoSeriousAxeViolations(page);
});

test.describe('with a linked hub', () => {
  test.beforeEach(async ({ page, email }) => {
    await submitHubLink(page, getHubToken(email));
    await expect(page.getByRole('switch', { name: 'Kitchen light' })).not.toBeChecked();
  });

  test('acceptance check 10: Light command', async ({ page, email }) => {
    await page.getByRole('tab', { name: 'Chat' }).click();
    await startConversation(page, 'turn on the kitchen light');
    await expect(page.getByRole('button', { name: 'Confirm' })).toBeVisible();
    expect(await readHubState(getHubToken(email), 'light.kitchen_light')).toBe('off');

    await page.getByRole('button', { name: 'Confirm' }).click();

    await expect(getMessageList(page).getByText('Kitchen light is on.')).toBeVisible();
    expect(await readHubState(getHubToken(email), 'light.kitchen_light')).toBe('on');
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('tab', { name: 'Smart Home' }).click();
    await expect(page.getByRole('switch', { name: 'Kitchen light' })).toBeChecked();
  });

  test('a tile switches its device on the hub', async ({ page, email }) => {
    await page.getByRole('switch', { name: 'Bedroom fan' }).click();

    await expect.poll(() => readHubState(getHubToken(email), 'fan.bedroom_fan')).toBe('on');
  });

  test('the picker sends the command to the chosen light', async ({ page, email }) => {
    await page.getByRole('tab', { name: 'Chat' }).click();
    await startConversation(page, 'ceiling light on');

    await page.getByRole('radio', { name: /Hall/ }).click();
    await page.getByRole('button', { name: 'Confirm' }).click();

    await expect
      .poll(() => readHubState(getHubToken(email), 'light.hall_ceiling_light'))
      .toBe('on');
  });

  test('the device list has no serious accessibility violation', async ({ page }) => {
    await expectNoSeriousAxeViolations(page);
  });
});
