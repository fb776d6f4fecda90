import { expectNoSeriousAxeViolations } from './support/accessibility';
import { getMessageList, sendMessage, startConversation } from './support/chat';
import { expect, test } from './support/fixtures';
import { resumeReply, scriptReply } from './support/llm';
import { signIn } from './support/signIn';

function createParagraphs(label, count) {
  return Array.from({ length: count }, (_, index) => `${label} ${index + 1}.\n\n`).join('');
}

test.beforeEach(({ page, email }) => signIn(page, email));

test('acceptance check 2: Chat reply', async ({ page }) => {
  const prompt = 'Give me three names for a cat';
  await scriptReply(prompt, { text: 'Biscuit, ', textAfterPause: 'Luna and Pickle.' });

  await startConversation(page, prompt);
  await expect(getMessageList(page)).toContainText('Biscuit,');
  await expect(getMessageList(page)).not.toContainText('Luna');
  await resumeReply(prompt);
  await expect(page.getByRole('button', { name: 'Copy' })).toBeVisible();

  await page.goto('/');
  await page.getByRole('button', { name: prompt }).click();
  await expect(getMessageList(page)).toContainText('Biscuit, Luna and Pickle.');
});

test('Stop keeps the text that was displayed, also after a restart', async ({ page }) => {
  const prompt = 'Tell me a story that I will stop';
  await scriptReply(prompt, { text: 'Once upon a time', textAfterPause: ' there was a fox.' });
  await startConversation(page, prompt);
  await expect(getMessageList(page)).toContainText('Once upon a time');

  const stopResponse = page.waitForResponse('**/stop');
  await page.getByRole('button', { name: 'Stop', exact: true }).click();
  await stopResponse;
  await resumeReply(prompt);

  await page.goto('/');
  await page.getByRole('button', { name: prompt }).click();
  await expect(getMessageList(page)).toContainText('Once upon a timeStopped');
});

test('Retry replaces a reply that the LLM failed to write', async ({ page }) => {
  const prompt = 'Answer at the second attempt';
  await scriptReply(prompt, { status: 400 });
  await startConversation(page, prompt);
  await expect(getMessageList(page)).toContainText("I couldn't finish this reply.");

  await scriptReply(prompt, { text: 'Here it is.' });
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(getMessageList(page)).toContainText('Here it is.');
  await expect(getMessageList(page)).not.toContainText("I couldn't finish");
});

test('the list follows a reply that outgrows the screen', async ({ page }) => {
  const prompt = 'List sixty steps';
  await scriptReply(prompt, { text: createParagraphs('Step', 60) });

  await startConversation(page, prompt);

  await expect(page.getByRole('button', { name: 'Copy' })).toBeInViewport();
});

test('scrolling up during a reply holds the position', async ({ page }) => {
  const prompt = 'List steps while I scroll';
  await scriptReply(prompt, {
    text: createParagraphs('Step', 40),
    textAfterPause: createParagraphs('Note', 40),
  });
  await startConversation(page, prompt);
  await expect(getMessageList(page).getByText('Step 40.')).toBeInViewport();

  await getMessageList(page).hover();
  await page.mouse.wheel(0, -2000);
  await expect(getMessageList(page).getByText('Step 1.')).toBeInViewport();
  await resumeReply(prompt);

  await expect(page.getByRole('button', { name: 'Copy' })).toBeAttached();
  await expect(getMessageList(page).getByText('Step 1.')).toBeInViewport();
});

test('scrolling to the top loads older messages', async ({ page }) => {
  await page.getByRole('button', { name: 'New chat' }).click();
  for (let number = 1; number <= 27; number += 1) {
    await scriptReply(`Paged question ${number}.`, { text: `Answer ${number}.` });
    await sendMessage(page, `Paged question ${number}.`);
    await expect(getMessageList(page).getByText(`Answer ${number}.`)).toBeInViewport();
  }
  await page.goto('/');
  await page.getByRole('button', { name: 'Paged question 1.' }).click();
  await expect(getMessageList(page).getByText('Answer 27.')).toBeInViewport();

  await getMessageList(page).hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    expect(await getMessageList(page).innerText()).toContain('Paged question 1.');
  }).toPass();
});

test('the conversation screen has no serious axe violation', async ({ page }) => {
  const prompt = 'Show every kind of Markdown';
  await scriptReply(prompt, {
    text: '# Title\n\n- `code` and [a link](https://example.com)\n\n> Quote\n\n|A|B|C|\n|-|-|-|\n|1|2|3|',
  });
  await startConversation(page, prompt);
  await expect(page.getByRole('button', { name: 'Copy' })).toBeVisible();

  await expectNoSeriousAxeViolations(page);
});

test('the conversation list has no serious axe violation', async ({ page }) => {
  await startConversation(page, 'Hello');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Hello' })).toBeVisible();

  await expectNoSeriousAxeViolations(page);
});
