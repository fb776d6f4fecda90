import { screen, userEvent } from '@testing-library/react-native';

import { ReadAloudButton } from './ReadAloudButton';
import { renderWithProviders } from '../../../dev/testing/render';
import { waitForSpeech } from '../../../dev/testing/speech';

async function startReadingFirstReply() {
  const { adapters } = await renderWithProviders(
    <>
      <ReadAloudButton messageId="first" content="Cats purr. They **nap**." />
      <ReadAloudButton messageId="second" content="Dogs bark." />
    </>,
  );
  adapters.speechSynthesis.endsAutomatically = false;

  await userEvent.press(screen.getAllByRole('button', { name: 'Read aloud' })[0]);
  return adapters;
}

it('reads one sentence after another, without Markdown', async () => {
  const adapters = await startReadingFirstReply();

  adapters.speechSynthesis.endUtterance();

  await waitForSpeech(adapters, /^Cats purr\. They nap\.$/);
});

it('stops on a second press', async () => {
  const { speechSynthesis } = await startReadingFirstReply();

  await userEvent.press(screen.getByRole('button', { name: 'Stop reading' }));

  expect(speechSynthesis.isSpeaking()).toBe(false);
});

it('abandons one reply when another is read', async () => {
  const { speechSynthesis } = await startReadingFirstReply();

  await userEvent.press(screen.getByRole('button', { name: 'Read aloud' }));

  expect(speechSynthesis.getSpokenTexts()).toEqual(['Cats purr.', 'Dogs bark.']);
});

it('reports a failure of the speech engine', async () => {
  const { speechSynthesis } = await startReadingFirstReply();

  speechSynthesis.endUtterance('failed');

  expect(await screen.findByText("This phone couldn't read that aloud.")).toBeOnTheScreen();
});
