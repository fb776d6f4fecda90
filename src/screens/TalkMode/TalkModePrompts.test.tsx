import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeAdapters } from '../../../dev/adapters';
import { buildCallAction, buildReminderAction } from '../../../dev/testing/actionBuilders';
import { emitAppState } from '../../../dev/testing/appState';
import { speakToApp, waitForMicrophone, waitForSpeech } from '../../../dev/testing/speech';
import { openTalkMode } from '../../../dev/testing/talkMode';

/** Replays Android's prompt, which keeps the app in the background until it is answered. */
function mockAndroidPrompt(adapter) {
  let resolveRequest;
  adapter.setPermission('undetermined');
  adapter.requestPermission = jest.fn(() => new Promise((resolve) => (resolveRequest = resolve)));

  return {
    async waitUntilOpen() {
      await waitFor(() => expect(adapter.requestPermission).toHaveBeenCalled());
      emitAppState('background');
    },
    async selectAnswer(permission) {
      adapter.setPermission(permission);
      emitAppState('active');
      await act(async () => resolveRequest(permission));
    },
  };
}

async function proposeAction(adapters, action) {
  const { api } = await openTalkMode({ adapters });
  api.queueReply({ content: 'Shall I do this?', action });
  await speakToApp(adapters, 'Help me with this');
}

async function confirmReminder(adapters) {
  await proposeAction(adapters, buildReminderAction());
  await speakToApp(adapters, 'yes');
}

it('reads a call back after the contacts prompt', async () => {
  const adapters = createFakeAdapters();
  const prompt = mockAndroidPrompt(adapters.contacts);
  await proposeAction(adapters, buildCallAction('Sam'));
  await prompt.waitUntilOpen();

  await prompt.selectAnswer('granted');

  await waitForSpeech(adapters, /Call Sam Test/);
  await waitForMicrophone(adapters);
});

it('keeps the microphone closed under the notification prompt', async () => {
  const adapters = createFakeAdapters();
  const prompt = mockAndroidPrompt(adapters.notifications);
  await confirmReminder(adapters);

  await prompt.waitUntilOpen();

  expect(screen.getByText('Thinking')).toBeOnTheScreen();
  expect(adapters.speechRecognition.isListening()).toBe(false);
  await prompt.selectAnswer('granted');
});

it.each([
  ['granted', /Say yes or no\. The reminder [^.]*\.$/],
  ['denied', /Say yes or no\. The reminder [^.]*\. Notifications are off/],
])('speaks the outcome once notification permission is %s', async (permission, expectedSpeech) => {
  const adapters = createFakeAdapters();
  const prompt = mockAndroidPrompt(adapters.notifications);
  await confirmReminder(adapters);
  await prompt.waitUntilOpen();

  await prompt.selectAnswer(permission);

  await waitForSpeech(adapters, expectedSpeech);
  await waitForMicrophone(adapters);
});
