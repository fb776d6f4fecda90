import { getLocales } from 'expo-localization';
import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { AccessibilityInfo, Platform } from 'react-native';

import { retainAudioSession } from './audioSession';
import { toPermissionState } from './permissionState';
import {
  NativeRecognitionSession,
  type RecognitionListener,
  type RecognitionSession,
} from './recognitionSession';
import type { PermissionState } from '../types/permissions';
import type { Recognizer } from '../types/speech';
import { findClosestLocale } from '../utils/speech/speechLanguage';
import { createTaskQueue } from '../utils/taskQueue';

export interface RecognitionRequest {
  recognizer: Recognizer;
  /** Tunes the recognizer for a word or two, such as "yes". */
  expectsShortAnswer: boolean;
}

export interface SpeechRecognitionAdapter {
  findRecognizer(languageTag: string): Promise<Recognizer>;
  getPermission(recognizer: Recognizer): Promise<PermissionState>;
  requestPermission(recognizer: Recognizer): Promise<PermissionState>;
  /** Listens for one utterance. Unless the session is aborted, `onEnd` is called exactly once. */
  startSession(request: RecognitionRequest, listener: RecognitionListener): RecognitionSession;
}

interface SupportedLocales {
  locales: string[];
  installedLocales: string[];
}

const NO_LOCALES: SupportedLocales = { locales: [], installedLocales: [] };
const LOCALE_LIST_TIMEOUT_MS = 3_000;
const VOLUME_INTERVAL_MS = 100;
const ANNOUNCEMENT_DURATION_MS = 1_500;

// Native events carry no session id, so a session starts only after the previous one has ended.
const enqueueSession = createTaskQueue();

function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

// An Android recognition service can reject or ignore this request and still recognize speech.
function listLocales(): Promise<SupportedLocales> {
  return Promise.race([
    ExpoSpeechRecognitionModule.getSupportedLocales({}).catch(() => NO_LOCALES),
    waitForDelay(LOCALE_LIST_TIMEOUT_MS).then(() => NO_LOCALES),
  ]);
}

// `requiresOnDeviceRecognition` silently falls back to the network outside the two cases below.
async function findRecognizer(languageTag: string): Promise<Recognizer> {
  const { locales, installedLocales } = await listLocales();
  const locale = findClosestLocale(languageTag, locales) ?? languageTag;
  const supportsOnDevice = ExpoSpeechRecognitionModule.supportsOnDeviceRecognition();

  if (Platform.OS === 'ios') {
    // iOS reports on-device support for the device's own locale only.
    return { locale, isOnDevice: supportsOnDevice && locale === getLocales()[0].languageTag };
  }

  // `installedLocales` lists the downloaded models, and is empty before Android 13.
  const installedLocale = findClosestLocale(languageTag, installedLocales);
  return supportsOnDevice && installedLocale
    ? { locale: installedLocale, isOnDevice: true }
    : { locale, isOnDevice: false };
}

function buildOptions(request: RecognitionRequest): ExpoSpeechRecognitionOptions {
  const { recognizer, expectsShortAnswer } = request;

  return {
    lang: recognizer.locale,
    requiresOnDeviceRecognition: recognizer.isOnDevice,
    interimResults: true,
    maxAlternatives: 1,
    addsPunctuation: !expectsShortAnswer,
    volumeChangeEventOptions: { enabled: true, intervalMillis: VOLUME_INTERVAL_MS },
    androidIntentOptions: { EXTRA_LANGUAGE_MODEL: expectsShortAnswer ? 'web_search' : 'free_form' },
    iosTaskHint: expectsShortAnswer ? 'confirmation' : 'dictation',
    // Without an explicit mode iOS selects `measurement`, which makes later speech quiet.
    iosCategory: {
      category: 'playAndRecord',
      categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
      mode: 'default',
    },
  };
}

// An open microphone would transcribe the screen reader's "Listening" announcement.
async function waitForScreenReader(): Promise<void> {
  if (await AccessibilityInfo.isScreenReaderEnabled()) {
    await waitForDelay(ANNOUNCEMENT_DURATION_MS);
  }
}

export const nativeSpeechRecognition: SpeechRecognitionAdapter = {
  findRecognizer,

  // Only network recognition needs the iOS speech recognition permission as well.
  async getPermission({ isOnDevice }) {
    const response = isOnDevice
      ? await ExpoSpeechRecognitionModule.getMicrophonePermissionsAsync()
      : await ExpoSpeechRecognitionModule.getPermissionsAsync();
    return toPermissionState(response);
  },

  async requestPermission({ isOnDevice }) {
    const response = isOnDevice
      ? await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync()
      : await ExpoSpeechRecognitionModule.requestPermissionsAsync();
    return toPermissionState(response);
  },

  startSession(request, listener) {
    const session = new NativeRecognitionSession(listener);
    const releaseAudioSession = retainAudioSession();

    void enqueueSession(async () => {
      await waitForScreenReader();
      await session.run(buildOptions(request));
    }).finally(releaseAudioSession);
    return session;
  },
};
