import './browserFixes.css';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { Adapters } from '../../src/adapters';
import { nativeNetwork } from '../../src/adapters/network';
import { App } from '../../src/App';
import { createFakeAdapters } from '../adapters';
import { PREVIEW_PORT_OFFSET } from '../stack/ports';
import { browserConnectivity } from './adapters/connectivity';
import { BrowserDateTimeField } from './adapters/dateTimeField';
import { browserFileSharing } from './adapters/fileSharing';
import { browserPasskeys } from './adapters/passkeys';
import { BrowserSandboxView } from './adapters/sandboxView';
import { browserSecureStorage } from './adapters/secureStorage';
import { createBrowserSpeechSynthesis } from './adapters/speechSynthesis';
import { DialerOverlay } from './overlays/DialerOverlay';
import { NotificationBanner } from './overlays/NotificationBanner';
import { TypedSpeechOverlay } from './overlays/TypedSpeechOverlay';

const fakeAdapters = { ...createFakeAdapters(), speechSynthesis: createBrowserSpeechSynthesis() };
const adapters: Adapters = {
  ...fakeAdapters,
  connectivity: browserConnectivity,
  fileSharing: browserFileSharing,
  network: nativeNetwork,
  passkeys: browserPasskeys,
  secureStorage: browserSecureStorage,
  DateTimeField: BrowserDateTimeField,
  SandboxView: BrowserSandboxView,
};

const apiUrl = `http://${location.hostname}:${Number(location.port) - PREVIEW_PORT_OFFSET}`;

// Playwright and the browser console control the fakes through this global.
Object.assign(window, { fakeAdapters });

// @gorhom/bottom-sheet calls this when an input blurs, and react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

function Preview(): ReactElement {
  return (
    <>
      <App adapters={adapters} apiUrl={apiUrl} />
      <DialerOverlay dialer={fakeAdapters.dialer} />
      <NotificationBanner notifications={fakeAdapters.notifications} />
      <TypedSpeechOverlay speechRecognition={fakeAdapters.speechRecognition} />
    </>
  );
}

registerRootComponent(Preview);
