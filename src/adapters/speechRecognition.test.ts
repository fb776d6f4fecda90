import { ExpoSpeechRecognitionModule as nativeModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { nativeSpeechRecognition } from './speechRecognition';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'de-DE' }] }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    getSupportedLocales: jest.fn(),
    supportsOnDeviceRecognition: jest.fn(),
    requestMicrophonePermissionsAsync: async () => ({ granted: true, canAskAgain: true }),
    requestPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
  },
}));

const { findRecognizer, requestPermission } = nativeSpeechRecognition;
const locales = ['de-DE', 'en-GB', 'en-US'];

beforeEach(() => {
  jest.useFakeTimers();
  nativeModule.supportsOnDeviceRecognition.mockReturnValue(true);
});

describe('findRecognizer on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    nativeModule.getSupportedLocales.mockResolvedValue({ locales, installedLocales: locales });
  });

  it('is on-device for the supported device locale', async () => {
    expect(await findRecognizer('de-DE')).toEqual({ locale: 'de-DE', isOnDevice: true });
  });

  it('is not on-device for another locale, although iOS lists it as installed', async () => {
    expect(await findRecognizer('en-US')).toEqual({ locale: 'en-US', isOnDevice: false });
  });

  it('is not on-device when the phone lacks support', async () => {
    nativeModule.supportsOnDeviceRecognition.mockReturnValue(false);

    expect(await findRecognizer('de-DE')).toEqual({ locale: 'de-DE', isOnDevice: false });
  });
});

describe('findRecognizer on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('is on-device with a downloaded model of the same language', async () => {
    nativeModule.getSupportedLocales.mockResolvedValue({ locales, installedLocales: ['en-US'] });

    expect(await findRecognizer('en-GB')).toEqual({ locale: 'en-US', isOnDevice: true });
  });

  it('is not on-device on Android 12, which reports support but lists no model', async () => {
    nativeModule.getSupportedLocales.mockResolvedValue({ locales: [], installedLocales: [] });

    expect(await findRecognizer('en-GB')).toEqual({ locale: 'en-GB', isOnDevice: false });
  });

  it('is not on-device when the service never lists its locales', async () => {
    nativeModule.getSupportedLocales.mockReturnValue(new Promise(() => {}));

    const recognizer = findRecognizer('en-GB');
    await jest.runAllTimersAsync();

    expect(await recognizer).toEqual({ locale: 'en-GB', isOnDevice: false });
  });

  it('is not on-device when the service cannot list its locales', async () => {
    nativeModule.getSupportedLocales.mockRejectedValue(new Error('error_14'));

    expect(await findRecognizer('en-GB')).toEqual({ locale: 'en-GB', isOnDevice: false });
  });
});

describe('requestPermission when only the microphone is allowed', () => {
  it('grants on-device recognition', async () => {
    expect(await requestPermission({ locale: 'en-US', isOnDevice: true })).toBe('granted');
  });

  it('denies network recognition', async () => {
    expect(await requestPermission({ locale: 'en-US', isOnDevice: false })).toBe('denied');
  });
});
