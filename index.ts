import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import type { Adapters } from './src/adapters';
import { nativeConnectivity } from './src/adapters/connectivity';
import { nativeContacts } from './src/adapters/contacts';
import { NativeDateTimeField } from './src/adapters/dateTimeField';
import { nativeDeviceCalendar } from './src/adapters/deviceCalendar';
import { nativeDialer } from './src/adapters/dialer';
import { nativeFileSharing } from './src/adapters/fileSharing';
import { nativeNetwork } from './src/adapters/network';
import { nativeNotifications } from './src/adapters/notifications';
import { nativePasskeys } from './src/adapters/passkeys';
import { NativeSandboxView } from './src/adapters/sandboxView';
import { nativeSecureStorage } from './src/adapters/secureStorage';
import { nativeSpeechRecognition } from './src/adapters/speechRecognition';
import { nativeSpeechSynthesis } from './src/adapters/speechSynthesis';
import { nativeSystemSettings } from './src/adapters/systemSettings';
import { App } from './src/App';
import { resolveApiUrl } from './src/config/apiUrl';

const adapters: Adapters = {
  connectivity: nativeConnectivity,
  contacts: nativeContacts,
  deviceCalendar: nativeDeviceCalendar,
  dialer: nativeDialer,
  fileSharing: nativeFileSharing,
  network: nativeNetwork,
  notifications: nativeNotifications,
  passkeys: nativePasskeys,
  secureStorage: nativeSecureStorage,
  speechRecognition: nativeSpeechRecognition,
  speechSynthesis: nativeSpeechSynthesis,
  systemSettings: nativeSystemSettings,
  DateTimeField: NativeDateTimeField,
  SandboxView: NativeSandboxView,
};

const apiUrl = resolveApiUrl({
  configuredUrl: process.env.EXPO_PUBLIC_API_URL,
  metroHostUri: Constants.expoConfig?.hostUri,
});

registerRootComponent(() => createElement(App, { adapters, apiUrl }));
