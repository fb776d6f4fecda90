import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { TextInput } from 'react-native';

import { DictationButton } from './DictationButton';
import { emitAppState } from '../../../dev/testing/appState';
import { renderWithProviders } from '../../../dev/testing/render';
import { waitForMicrophone } from '../../../dev/testing/speech';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useLocales: () => [{ languageTag: 'de-DE' }],
}));

function Composer() {
  const [text, setText] = useState('Hallo');

  return (
    <>
      <TextInput aria-label="Message" value={text} onChangeText={setText} />
      <DictationButton value={text} onChangeText={setText} maxLength={12} />
    </>
  );
}

async function startDictation() {
  const { adapters } = await renderWithProviders(<Composer />);
  await userEvent.press(screen.getByRole('button', { name: 'Dictate' }));
  await waitForMicrophone(adapters);
  return adapters.speechRecognition;
}

it('listens in the device language', async () => {
  const speechRecognition = await startDictation();

  expect(speechRecognition.requests[0].recognizer.locale).toBe('de-DE');
});

it('appends the latest transcript to the existing text', async () => {
  const speechRecognition = await startDictation();

  act(() => speechRecognition.emitInterimTranscript('Wald'));
  act(() => speechRecognition.emitUtterance('Welt'));

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hallo Welt');
});

it('cuts the text at the maximum length', async () => {
  const speechRecognition = await startDictation();

  act(() => speechRecognition.emitUtterance('schöne Welt'));

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hallo schöne');
});

it('stops on a second press and keeps the text', async () => {
  const speechRecognition = await startDictation();
  act(() => speechRecognition.emitInterimTranscript('Welt'));

  await userEvent.press(screen.getByRole('button', { name: 'Stop dictating' }));

  expect(speechRecognition.isListening()).toBe(false);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hallo Welt');
});

it('does not restore text that was cleared during dictation', async () => {
  const speechRecognition = await startDictation();

  fireEvent.changeText(screen.getByLabelText('Message'), '');
  act(() => speechRecognition.emitUtterance('Welt'));

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

it('releases the microphone in the background', async () => {
  const speechRecognition = await startDictation();

  emitAppState('background');

  expect(speechRecognition.isListening()).toBe(false);
});

it('explains a recognition failure', async () => {
  const speechRecognition = await startDictation();

  act(() => speechRecognition.emitFailure('network'));

  expect(await screen.findByText(/needs the internet/)).toBeOnTheScreen();
});

it('shows the permission card when the microphone is denied', async () => {
  const { adapters } = await renderWithProviders(<Composer />);
  adapters.speechRecognition.permission = 'denied';

  await userEvent.press(screen.getByRole('button', { name: 'Dictate' }));

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});
