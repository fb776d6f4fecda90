import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo } from 'react-native';

import { MAX_SILENCE_COUNT } from './talkReducer';
import { createFakeApi } from '../../../dev/api';
import { createErrorResponse } from '../../../dev/api/responses';
import { emitAppState } from '../../../dev/testing/appState';
import { speakToApp, waitForMicrophone, waitForSpeech } from '../../../dev/testing/speech';
import { openTalkMode } from '../../../dev/testing/talkMode';

jest.mock('expo-keep-awake');

function getSentMessages(api) {
  return api.requests.filter(({ path }) => path === '/assistant/stream').map(({ body }) => body);
}

async function waitForExit() {
  await waitFor(() => expect(screen.queryByRole('button', { name: 'End Talk Mode' })).toBeNull());
}

/** Opens Talk Mode and holds it in the first sentence of a reply that is still streaming. */
async function startLongAnswer() {
  const { api, adapters } = await openTalkMode();
  const reply = api.queueManualReply();
  adapters.speechSynthesis.endsAutomatically = false;

  await speakToApp(adapters, 'Tell me about cats');
  await act(() => reply.sendText('Cats purr. They also '));
  await waitForSpeech(adapters, /Cats purr/);
  return { api, adapters, reply };
}

describe('a turn', () => {
  it('shows the live transcript', async () => {
    const { adapters } = await openTalkMode();
    await waitForMicrophone(adapters);

    act(() => adapters.speechRecognition.emitInterimTranscript('Why is the'));

    expect(screen.getByText('“Why is the”')).toBeOnTheScreen();
  });

  it('sends the utterance as a voice message, even when it contains "stop"', async () => {
    const { api, adapters } = await openTalkMode();

    await speakToApp(adapters, 'remind me to stop at the pharmacy');
    await waitForMicrophone(adapters);

    expect(getSentMessages(api)).toMatchObject([
      { content: 'remind me to stop at the pharmacy', inputMode: 'voice' },
    ]);
  });

  it('keeps consecutive turns in one conversation', async () => {
    const { api, adapters } = await openTalkMode();

    await speakToApp(adapters, 'Name a cat');
    await speakToApp(adapters, 'Name a dog');
    await waitForMicrophone(adapters);

    const [first, second] = getSentMessages(api);
    expect(second.conversationId).toBe(first.conversationId);
  });

  it('speaks the reply without Markdown at the account’s speed', async () => {
    const api = createFakeApi();
    api.rows.user.ttsRate = 1.5;
    api.queueReply({ content: 'Try **Miso**.' });
    const { adapters } = await openTalkMode({ api });

    await speakToApp(adapters, 'Name a cat');
    await waitForMicrophone(adapters);

    expect(adapters.speechSynthesis.utterances).toEqual([
      { text: 'Try Miso.', languageCode: 'en', rate: 1.5 },
    ]);
  });

  it('speaks each sentence of a stream once, starting before it ends', async () => {
    const { adapters, reply } = await startLongAnswer();
    adapters.speechSynthesis.endsAutomatically = true;

    await act(() => reply.sendText('nap.'));
    await act(() => reply.finish());
    adapters.speechSynthesis.endUtterance();
    await waitForMicrophone(adapters);

    expect(adapters.speechSynthesis.getSpokenTexts()).toEqual(['Cats purr.', 'They also nap.']);
  });

  it('keeps the microphone closed while it speaks', async () => {
    const { adapters } = await startLongAnswer();

    expect(adapters.speechRecognition.isListening()).toBe(false);
  });

  it('keeps the screen on', async () => {
    useKeepAwake.mockClear();

    await startLongAnswer();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('announces each state to screen readers', async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();

    await startLongAnswer();

    expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual(
      expect.arrayContaining(['Listening', 'Thinking', 'Speaking']),
    );
  });

  it('cuts a long answer short and listens on Skip', async () => {
    const { api, adapters } = await startLongAnswer();

    await userEvent.press(screen.getByRole('button', { name: 'Skip answer' }));

    await waitFor(() => expect(api.rows.messages.at(-1).status).toBe('stopped'));
    expect(adapters.speechSynthesis.isSpeaking()).toBe(false);
    expect(adapters.speechRecognition.isListening()).toBe(true);
  });
});

describe('ending', () => {
  it('ends on "stop" and sends nothing', async () => {
    const { api, adapters } = await openTalkMode();

    await speakToApp(adapters, 'Stop.');

    await waitForExit();
    expect(getSentMessages(api)).toEqual([]);
  });

  it('ends on a tap and releases the microphone', async () => {
    const { adapters } = await openTalkMode();

    await userEvent.press(await screen.findByText('Listening'));

    await waitForExit();
    expect(adapters.speechRecognition.isListening()).toBe(false);
  });

  it('ends on a tap on the hint that offers it', async () => {
    await openTalkMode();

    await userEvent.press(await screen.findByText(/or tap the screen to end/));

    await waitForExit();
  });

  it('stops speaking on Close', async () => {
    const { adapters } = await startLongAnswer();

    await userEvent.press(screen.getByRole('button', { name: 'End Talk Mode' }));

    expect(adapters.speechSynthesis.isSpeaking()).toBe(false);
  });
});

describe('pausing', () => {
  it('pauses with a hint after repeated silence', async () => {
    const { adapters } = await openTalkMode();

    for (let count = 0; count < MAX_SILENCE_COUNT; count += 1) {
      await waitForMicrophone(adapters);
      act(() => adapters.speechRecognition.emitSilence());
    }

    expect(screen.getByText(/I didn't hear anything/)).toBeOnTheScreen();
    expect(adapters.speechRecognition.isListening()).toBe(false);
  });

  it('discards an utterance that a phone call interrupts', async () => {
    const { api, adapters } = await openTalkMode();
    await waitForMicrophone(adapters);

    act(() => adapters.speechRecognition.emitInterimTranscript('Tell me'));
    act(() => adapters.speechRecognition.emitFailure('interrupted'));

    expect(await screen.findByText('Paused')).toBeOnTheScreen();
    expect(getSentMessages(api)).toEqual([]);
  });

  it('releases the microphone in the background', async () => {
    const { adapters } = await openTalkMode();
    await waitForMicrophone(adapters);

    emitAppState('background');

    expect(adapters.speechRecognition.isListening()).toBe(false);
  });

  it('listens again on a press of the microphone', async () => {
    const { adapters } = await openTalkMode();
    await userEvent.press(await screen.findByRole('button', { name: 'Pause' }));

    await userEvent.press(screen.getByRole('button', { name: 'Start listening' }));

    await waitForMicrophone(adapters);
  });
});

describe('errors', () => {
  it('speaks and shows that the phone is offline', async () => {
    const { adapters } = await openTalkMode();
    act(() => adapters.connectivity.setIsOnline(false));

    await speakToApp(adapters, 'Name a cat');

    await waitForSpeech(adapters, /You're offline/);
    expect(screen.getByRole('alert', { name: /I'll answer as soon as/ })).toBeOnTheScreen();
  });

  it('speaks the reply to an offline message after reconnecting', async () => {
    const { api, adapters } = await openTalkMode();
    api.queueReply({ content: 'Miso.' });
    act(() => adapters.connectivity.setIsOnline(false));
    await speakToApp(adapters, 'Name a cat');
    await waitForMicrophone(adapters);

    act(() => adapters.connectivity.setIsOnline(true));

    await waitForSpeech(adapters, /Miso/);
  });

  it('speaks and shows the time until the quota resets', async () => {
    const { api, adapters } = await openTalkMode();
    api.intercept('POST /assistant/stream', () =>
      createErrorResponse(429, 'quota_exceeded', { retryAfterSeconds: 600 }),
    );

    await speakToApp(adapters, 'Name a cat');

    await waitForSpeech(adapters, /10 minutes/);
    expect(screen.getByRole('alert', { name: /10 minutes/ })).toBeOnTheScreen();
  });

  it('speaks and shows an LLM failure', async () => {
    const { adapters, reply } = await startLongAnswer();

    await act(() => reply.fail('llm_unavailable'));

    await waitForSpeech(adapters, /couldn.t/);
    expect(screen.getByRole('alert', { name: /couldn.t/ })).toBeOnTheScreen();
  });
});
