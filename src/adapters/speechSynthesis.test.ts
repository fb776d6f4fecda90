import * as Speech from 'expo-speech';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { nativeSpeechSynthesis } from './speechSynthesis';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: { setCategoryIOS: jest.fn(), setAudioSessionActiveIOS: jest.fn() },
}));

function startUtterance(rate = 1) {
  const controller = new AbortController();
  const utterance = { text: 'Hello.', languageCode: 'en', rate };
  const outcome = nativeSpeechSynthesis.speak(utterance, controller.signal);
  const [, nativeOptions] = Speech.speak.mock.lastCall;
  return { controller, outcome, nativeOptions };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => jest.runAllTimersAsync());

it.each([
  ['onDone', 'completed'],
  ['onStopped', 'stopped'],
  ['onError', 'failed'],
])('maps %s to "%s"', async (callbackName, expectedOutcome) => {
  const { outcome, nativeOptions } = startUtterance();

  nativeOptions.onStart();
  nativeOptions[callbackName]();

  expect(await outcome).toBe(expectedOutcome);
});

it('stops the engine and fails when no callback ever comes', async () => {
  const { outcome } = startUtterance();

  await jest.runAllTimersAsync();

  expect(await outcome).toBe('failed');
  expect(Speech.stop).toHaveBeenCalled();
});

it('resolves on abort without waiting for a callback', async () => {
  const { controller, outcome } = startUtterance();

  controller.abort();

  expect(await outcome).toBe('stopped');
  expect(Speech.stop).toHaveBeenCalled();
});

it('does not stop the engine when the signal of a completed utterance aborts', () => {
  const { controller, nativeOptions } = startUtterance();
  nativeOptions.onDone();

  controller.abort();

  expect(Speech.stop).not.toHaveBeenCalled();
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('stops an aborted utterance that starts once the engine has initialized', () => {
    const { controller, nativeOptions } = startUtterance();
    controller.abort();

    nativeOptions.onStart();

    expect(Speech.stop).toHaveBeenCalledTimes(2);
  });

  it('passes the rate unchanged', () => {
    expect(startUtterance(2).nativeOptions.rate).toBe(2);
  });
});

describe('on iOS', () => {
  const { setAudioSessionActiveIOS, setCategoryIOS } = ExpoSpeechRecognitionModule;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it.each([
    [0.5, 0.8],
    [1, 1],
    [2, 1.2],
  ])('compresses rate %d to %d', (rate, expectedRate) => {
    expect(startUtterance(rate).nativeOptions.rate).toBeCloseTo(expectedRate);
  });

  it('selects the playback category, which the silent switch does not mute', () => {
    startUtterance();

    expect(setCategoryIOS).toHaveBeenCalledWith(expect.objectContaining({ category: 'playback' }));
  });

  it('keeps the audio session active between consecutive utterances', async () => {
    const { outcome, nativeOptions } = startUtterance();
    nativeOptions.onDone();
    await outcome;

    startUtterance();
    await jest.advanceTimersByTimeAsync(5_000);

    expect(setAudioSessionActiveIOS).not.toHaveBeenCalled();
  });

  it('deactivates the audio session after the last utterance', async () => {
    startUtterance().nativeOptions.onDone();

    await jest.runAllTimersAsync();

    expect(setAudioSessionActiveIOS).toHaveBeenCalledWith(false, expect.anything());
  });
});
