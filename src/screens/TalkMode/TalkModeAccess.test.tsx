import { screen, userEvent } from '@testing-library/react-native';

import { createFakeAdapters } from '../../../dev/adapters';
import { emitAppState } from '../../../dev/testing/appState';
import { speakToApp, waitForMicrophone } from '../../../dev/testing/speech';
import { openTalkMode } from '../../../dev/testing/talkMode';

function openWithRecognizer(recognizerState) {
  const adapters = createFakeAdapters();
  Object.assign(adapters.speechRecognition, recognizerState);
  return openTalkMode({ adapters });
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

describe('microphone permission', () => {
  it('listens once the system prompt is accepted', async () => {
    const { adapters } = await openWithRecognizer({ permission: 'undetermined' });

    await waitForMicrophone(adapters);
  });

  it('offers Settings when it is denied', async () => {
    const { adapters } = await openWithRecognizer({ permission: 'denied' });

    await pressButton('Open Settings');

    expect(adapters.systemSettings.openCount).toBe(1);
    expect(adapters.speechRecognition.requests).toEqual([]);
  });

  it('listens on return from Settings with it granted', async () => {
    const { adapters } = await openWithRecognizer({ permission: 'denied' });
    await screen.findByText('Microphone access is off');

    adapters.speechRecognition.permission = 'granted';
    emitAppState('active');

    await waitForMicrophone(adapters);
  });
});

describe('consent to network recognition', () => {
  it('is requested before the microphone opens', async () => {
    const { adapters } = await openWithRecognizer({ isOnDevice: false });

    expect(await screen.findByText(/may be sent to (Apple|Google)/)).toBeOnTheScreen();
    expect(adapters.speechRecognition.requests).toEqual([]);
  });

  it('is not requested again once given', async () => {
    const { adapters } = await openWithRecognizer({ isOnDevice: false });
    await pressButton('Allow');
    await speakToApp(adapters, 'stop');

    await pressButton('Talk');

    await waitForMicrophone(adapters);
  });

  it('is requested again after "Not now"', async () => {
    await openWithRecognizer({ isOnDevice: false });
    await pressButton('Not now');

    await pressButton('Talk');

    expect(await screen.findByRole('button', { name: 'Allow' })).toBeOnTheScreen();
  });
});
