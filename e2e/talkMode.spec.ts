import type { Page } from '@playwright/test';

import { expectNoSeriousAxeViolations } from './support/accessibility';
import { getMessageList, startConversation } from './support/chat';
import { expect, test } from './support/fixtures';
import { getHubToken, readHubState, submitHubLink } from './support/hub';
import { resumeReply, scriptReply } from './support/llm';
import { expectNotificationAt, getScheduledNotifications } from './support/notifications';
import { createApiContext, signIn } from './support/signIn';

async function openTalkMode(page: Page) {
  await page.getByRole('button', { name: /^Talk/ }).click();
}

async function speakToApp(page: Page, transcript: string) {
  const microphone = page.getByRole('textbox', { name: 'Preview microphone' });
  await microphone.fill(transcript);
  await microphone.press('Enter');
}

function getSpokenText(page: Page) {
  return page.evaluate(() => window.fakeAdapters.speechSynthesis.getSpokenTexts().join(' '));
}

test('acceptance check 3: Reminder by voice', async ({ page, email }) => {
  await page.clock.install();
  await signIn(page, email);
  await openTalkMode(page);
  const dueAt = await page.evaluate(() => new Date().setHours(24 + 8, 0, 0, 0));

  await speakToApp(page, 'remind me to water plants tomorrow at 8');
  await expect(page.getByRole('button', { name: 'Confirm' })).toBeVisible();
  await expect.poll(() => getSpokenText(page)).toMatch(/water plants.* at 0?8:00/i);
  expect(await getScheduledNotifications(page)).toEqual([]);

  await speakToApp(page, 'yes');
  await expect.poll(() => getSpokenText(page)).toMatch(/is set for/);
  await speakToApp(page, 'stop');

  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(page.getByRole('checkbox', { name: /water plants/i })).toBeVisible();
  await expectNotificationAt(page, dueAt, /water plants/i);
});

test('calls a contact by voice alone', async ({ page, email }) => {
  const getDialedNumbers = () => page.evaluate(() => window.fakeAdapters.dialer.openedNumbers);
  await signIn(page, email);
  await openTalkMode(page);

  await speakToApp(page, 'call Sam');
  await expect.poll(() => getSpokenText(page)).toContain('Call Sam Test');
  expect(await getDialedNumbers()).toEqual([]);
  await speakToApp(page, 'yes please');

  await expect.poll(getDialedNumbers).toEqual(['+12025550143']);
});

test('turns on a light by voice alone', async ({ page, email }) => {
  const token = getHubToken(email);
  await signIn(page, email);
  await submitHubLink(page, token);
  const tileSwitch = page.getByRole('switch', { name: 'Kitchen light' });
  await expect(tileSwitch).not.toBeChecked();
  await openTalkMode(page);

  await speakToApp(page, 'turn on the kitchen light');
  await speakToApp(page, 'go ahead');
  await speakToApp(page, 'stop');

  expect(await readHubState(token, 'light.kitchen_light')).toBe('on');
  await expect(tileSwitch).toBeChecked();
});

test('speaks the first sentence before the stream ends', async ({ page, email }) => {
  const prompt = 'Why do owls hunt at night';
  await scriptReply(prompt, {
    text: 'Owls see well in the dark. Their',
    textAfterPause: ' prey does not.',
  });
  await signIn(page, email);
  await openTalkMode(page);

  await speakToApp(page, prompt);
  await expect.poll(() => getSpokenText(page)).toBe('Owls see well in the dark.');

  await resumeReply(prompt);
  await expect
    .poll(() => getSpokenText(page))
    .toBe('Owls see well in the dark. Their prey does not.');
});

test('adds spoken turns to the conversation and reads each reply once', async ({ page, email }) => {
  await scriptReply('Name a bird', { text: 'A robin.' });
  await scriptReply('Name another bird', { text: 'A wren.' });
  const api = await createApiContext(email);
  await api.patch('/me', { data: { autoSpeak: true } });
  await signIn(page, email);
  await startConversation(page, 'Name a bird');
  await expect.poll(() => getSpokenText(page)).toBe('A robin.');

  await openTalkMode(page);
  await speakToApp(page, 'Name another bird');
  await speakToApp(page, 'stop');

  await expect(getMessageList(page).getByText('A wren.')).toBeVisible();
  expect(await getSpokenText(page)).toBe('A robin. A wren.');
});

test('keeps the state in view above a picker on a small phone', async ({ page, email }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await signIn(page, email);
  await openTalkMode(page);
  await speakToApp(page, 'call Alex');

  await page.getByRole('button', { name: 'Confirm' }).scrollIntoViewIfNeeded();

  await expect(page.getByRole('heading', { name: 'Listening' })).toBeInViewport({ ratio: 1 });
});

test('Talk Mode has no serious accessibility violation', async ({ page, email }) => {
  await signIn(page, email);
  await openTalkMode(page);

  await speakToApp(page, 'call Alex');
  await expect(page.getByRole('button', { name: 'Confirm' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Listening' })).toBeVisible();

  await expectNoSeriousAxeViolations(page);
});
