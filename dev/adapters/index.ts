import { createFakeConnectivity } from './connectivity';
import { createFakeContacts, type FakeContacts } from './contacts';
import { FakeDateTimeField } from './dateTimeField';
import { createFakeDeviceCalendar, type FakeDeviceCalendar } from './deviceCalendar';
import { createFakeDialer, type FakeDialer } from './dialer';
import { createFakeFileSharing, type FakeFileSharing } from './fileSharing';
import { createFakeNetwork } from './network';
import { createFakeNotifications, type FakeNotifications } from './notifications';
import { createFakePasskeys, type FakePasskeys } from './passkeys';
import { createFakePushGateway, type FakePushGateway } from './pushGateway';
import { FakeSandboxView } from './sandboxView';
import { createFakeSecureStorage } from './secureStorage';
import { createFakeSpeechRecognition, type FakeSpeechRecognition } from './speechRecognition';
import { createFakeSpeechSynthesis, type FakeSpeechSynthesis } from './speechSynthesis';
import { createFakeSystemSettings, type FakeSystemSettings } from './systemSettings';
import type { Adapters } from '../../src/adapters';

export interface FakeAdapters extends Adapters {
  connectivity: ReturnType<typeof createFakeConnectivity>;
  contacts: FakeContacts;
  deviceCalendar: FakeDeviceCalendar;
  dialer: FakeDialer;
  fileSharing: FakeFileSharing;
  notifications: FakeNotifications;
  passkeys: FakePasskeys;
  pushGateway: FakePushGateway;
  secureStorage: ReturnType<typeof createFakeSecureStorage>;
  speechRecognition: FakeSpeechRecognition;
  speechSynthesis: FakeSpeechSynthesis;
  systemSettings: FakeSystemSettings;
}

export function createFakeAdapters(): FakeAdapters {
  return {
    connectivity: createFakeConnectivity(),
    contacts: createFakeContacts(),
    deviceCalendar: createFakeDeviceCalendar(),
    dialer: createFakeDialer(),
    fileSharing: createFakeFileSharing(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    passkeys: createFakePasskeys(),
    pushGateway: createFakePushGateway(),
    secureStorage: createFakeSecureStorage(),
    speechRecognition: createFakeSpeechRecognition(),
    speechSynthesis: createFakeSpeechSynthesis(),
    systemSettings: createFakeSystemSettings(),
    DateTimeField: FakeDateTimeField,
    SandboxView: FakeSandboxView,
  };
}
