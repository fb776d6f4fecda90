import { ExpoSpeechRecognitionModule as nativeModule } from 'expo-speech-recognition';
import { AccessibilityInfo } from 'react-native';

import { nativeSpeechRecognition } from './speechRecognition';

jest.mock('expo-speech-recognition', () => {
  const { EventEmitter } = jest.requireActual('expo');
  return {
    ExpoSpeechRecognitionModule: Object.assign(new EventEmitter(), {
      start: jest.fn(),
      stop: jest.fn(),
      abort: jest.fn(),
      setAudioSessionActiveIOS: jest.fn(),
    }),
  };
});

const IOS_START = [['start'], ['audiostart']];
const ANDROID_START = [['audiostart'], ['start']];
const END = [['audioend'], ['end']];

const buildInterim = (transcript) => ['result', { isFinal: false, results: [{ transcript }] }];
const buildFinal = (transcript) => ['result', { isFinal: true, results: [{ transcript }] }];
const buildError = (error) => ['error', { error }];

async function replayEvents(...events) {
  events.forEach(([eventName, payload]) => nativeModule.emit(eventName, payload));
  await jest.advanceTimersByTimeAsync(0);
}

async function startSession({ expectsShortAnswer = false } = {}) {
  const listener = { onTranscript: jest.fn(), onVolume: jest.fn(), onEnd: jest.fn() };
  const recognizer = { locale: 'en-US', isOnDevice: true };
  const session = nativeSpeechRecognition.startSession(
    { recognizer, expectsShortAnswer },
    listener,
  );
  await jest.advanceTimersByTimeAsync(0);
  return { session, ...listener };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => jest.runAllTimersAsync());

describe('results', () => {
  it.each([
    ['iOS', [...IOS_START, buildInterim('Yet'), buildFinal('Yes'), ...END]],
    ['Android', [...ANDROID_START, buildInterim('Yet'), ['speechend'], buildFinal('Yes'), ...END]],
    ['iOS with no final', [...IOS_START, buildInterim('Yes'), buildError('no-speech'), ...END]],
    ['Android with no final', [...ANDROID_START, buildInterim('Yes'), ['nomatch'], ...END]],
    [
      'iOS 18 with an empty last final',
      [...IOS_START, buildFinal('Yes'), ['result', { isFinal: true, results: [] }], ...END],
    ],
  ])('reports the last transcript once on %s', async (_platform, events) => {
    const { onEnd } = await startSession();

    await replayEvents(...events);

    expect(onEnd.mock.calls).toEqual([[{ transcript: 'Yes', failure: null }]]);
  });

  it.each([
    ['no-speech', [...IOS_START, buildError('no-speech'), ...END]],
    ['speech-timeout', [...ANDROID_START, buildError('speech-timeout'), ...END]],
    ['nomatch with no-speech', [...ANDROID_START, ['nomatch'], buildError('no-speech'), ...END]],
  ])('reports %s as one silence', async (_cause, events) => {
    const { onEnd } = await startSession();

    await replayEvents(...events);

    expect(onEnd.mock.calls).toEqual([[{ transcript: '', failure: null }]]);
  });

  it.each([
    ['interrupted', [...IOS_START, buildError('interrupted'), ...END]],
    ['permissionDenied', [buildError('not-allowed'), ['end']]],
    ['network', [...ANDROID_START, buildError('network'), ...END]],
  ])('reports the failure "%s"', async (expectedFailure, events) => {
    const { onEnd } = await startSession();

    await replayEvents(...events);

    expect(onEnd).toHaveBeenCalledWith({ transcript: '', failure: expectedFailure });
  });

  it('scales the volume to the range 0 to 1', async () => {
    const { onVolume } = await startSession();

    await replayEvents(...[-2, 5, 10].map((value) => ['volumechange', { value }]));

    expect(onVolume.mock.calls).toEqual([[0], [0.5], [1]]);
  });
});

describe('events that never come', () => {
  it('ends when no `end` follows an error', async () => {
    const { onEnd } = await startSession();
    await replayEvents(buildError('not-allowed'));

    await jest.runAllTimersAsync();

    expect(onEnd).toHaveBeenCalledWith({ transcript: '', failure: 'permissionDenied' });
  });

  it('closes the microphone and keeps the transcript when the recognizer stalls', async () => {
    const { onEnd } = await startSession();
    await replayEvents(...ANDROID_START, buildInterim('Yes'));

    await jest.runAllTimersAsync();

    expect(nativeModule.abort).toHaveBeenCalled();
    expect(onEnd).toHaveBeenCalledWith({ transcript: 'Yes', failure: null });
  });

  it('ends soon after a stop() that emits nothing', async () => {
    const { session, onEnd } = await startSession();
    await replayEvents(...ANDROID_START);

    session.stop();
    await jest.advanceTimersByTimeAsync(5_000);

    expect(onEnd).toHaveBeenCalledTimes(1);
  });
});

describe('abort', () => {
  it('drops later results', async () => {
    const { session, onTranscript, onEnd } = await startSession();
    await replayEvents(...IOS_START);

    session.abort();
    await replayEvents(buildFinal('Yes'), buildError('aborted'), ...END);

    expect(onTranscript).not.toHaveBeenCalled();
    expect(onEnd).not.toHaveBeenCalled();
  });

  it('reaches the recognizer only after it has started', async () => {
    const { session } = await startSession();

    session.abort();
    expect(nativeModule.abort).not.toHaveBeenCalled();

    await replayEvents(...IOS_START);
    expect(nativeModule.abort).toHaveBeenCalled();
  });

  it('does not reach an idle recognizer, which would emit another `end`', async () => {
    const { session } = await startSession();
    await replayEvents(...IOS_START, ...END);

    session.abort();

    expect(nativeModule.abort).not.toHaveBeenCalled();
  });

  it('delays the next session until its own `end`, even after an earlier one', async () => {
    const { session } = await startSession();
    await replayEvents(...ANDROID_START);
    session.abort();
    await startSession();

    await replayEvents(...END);
    expect(nativeModule.start).toHaveBeenCalledTimes(1);

    await replayEvents(buildError('aborted'), ...END);
    expect(nativeModule.start).toHaveBeenCalledTimes(2);
  });
});

describe('start', () => {
  it('tunes both platforms for a short answer', async () => {
    await startSession({ expectsShortAnswer: true });

    expect(nativeModule.start.mock.lastCall[0]).toMatchObject({
      iosTaskHint: 'confirmation',
      androidIntentOptions: { EXTRA_LANGUAGE_MODEL: 'web_search' },
    });
  });

  it('lets a screen reader finish its announcement first', async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);

    await startSession();
    expect(nativeModule.start).not.toHaveBeenCalled();

    await jest.advanceTimersToNextTimerAsync();
    expect(nativeModule.start).toHaveBeenCalled();
  });
});
