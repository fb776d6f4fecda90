import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'eu.sayso.app';
const ACCENT_COLOR = '#7C57FF';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;

const config: ExpoConfig = {
  name: 'Sayso',
  slug: 'sayso',
  scheme: 'sayso',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    // Passkeys are bound to the server's domain.
    associatedDomains: apiUrl ? [`webcredentials:${new URL(apiUrl).hostname}`] : undefined,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Plain HTTP is allowed only to a development server on the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
    // A backup would copy the cache and the text of scheduled notifications to Google Drive.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F3F3F3',
        dark: { backgroundColor: '#181818' },
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-calendar',
      {
        calendarPermission:
          "Sayso copies your events to this phone's calendar if you turn that on.",
        remindersPermission: false,
      },
    ],
    [
      'expo-contacts',
      {
        contactsPermission:
          'Sayso looks up the person you ask to call. Your contacts never leave this phone.',
      },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission: 'Sayso listens while you use Talk Mode or dictate a message.',
        speechRecognitionPermission: 'Sayso turns what you say into a message.',
        androidSpeechServicePackages: [
          'com.google.android.as',
          'com.google.android.googlequicksearchbox',
          'com.google.android.tts',
        ],
      },
    ],
    'expo-localization',
    './plugins/withAsyncStorageSize',
    './plugins/withExactAlarms',
    './plugins/withFirebaseDisabled',
  ],
};

export default config;
