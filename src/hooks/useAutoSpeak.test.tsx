import { screen, userEvent } from '@testing-library/react-native';

import { useAutoSpeak } from './useAutoSpeak';
import { createFakeApi } from '../../dev/api';
import { buildMessage } from '../../dev/testing/builders';
import { renderWithProviders } from '../../dev/testing/render';
import { waitForMicrophone } from '../../dev/testing/speech';
import { AutoSpeakButton } from '../components/voice/AutoSpeakButton';
import { DictationButton } from '../components/voice/DictationButton';

function Conversation({ status }) {
  useAutoSpeak(status && buildMessage({ id: 'reply', content: 'Cats purr.', status }));

  return (
    <>
      <AutoSpeakButton />
      <DictationButton value="" onChangeText={jest.fn()} maxLength={100} />
    </>
  );
}

async function renderConversation({ autoSpeak = true, status = 'streaming' } = {}) {
  const api = createFakeApi();
  api.rows.user.autoSpeak = autoSpeak;
  const { adapters } = await renderWithProviders(<Conversation status={status} />, { api });
  adapters.speechSynthesis.endsAutomatically = false;
  return adapters;
}

function setReplyStatus(status) {
  screen.rerender(<Conversation status={status} />);
}

it('reads a reply when it finishes', async () => {
  const { speechSynthesis } = await renderConversation();

  setReplyStatus('done');

  expect(speechSynthesis.getSpokenTexts()).toEqual(['Cats purr.']);
});

it.each([
  ['auto-speak is off', { autoSpeak: false }, 'done'],
  ['the reply was stopped', {}, 'stopped'],
  ['the reply was loaded from history', { status: null }, 'done'],
])('stays silent when %s', async (_condition, options, finalStatus) => {
  const { speechSynthesis } = await renderConversation(options);

  setReplyStatus(finalStatus);

  expect(speechSynthesis.utterances).toEqual([]);
});

it('does not interrupt dictation', async () => {
  const adapters = await renderConversation();
  await userEvent.press(screen.getByRole('button', { name: 'Dictate' }));
  await waitForMicrophone(adapters);

  setReplyStatus('done');

  expect(adapters.speechSynthesis.utterances).toEqual([]);
});

it('stops reading when auto-speak is switched off', async () => {
  const { speechSynthesis } = await renderConversation();
  setReplyStatus('done');

  await userEvent.press(screen.getByRole('switch', { name: 'Auto-speak' }));

  expect(speechSynthesis.isSpeaking()).toBe(false);
});

it('stops reading when the screen closes', async () => {
  const { speechSynthesis } = await renderConversation();
  setReplyStatus('done');

  screen.unmount();

  expect(speechSynthesis.isSpeaking()).toBe(false);
});
