import { createFakeConnectivity } from './connectivity';
import { createFakeContacts } from './contacts';
import { FakeDateTimeField } from './dateTimeField';
import { createFakeDeviceCalendar } from './deviceCalendar';
import { createFakeDialer } from './dialer';
import { createFakeFileSharing } from './fileSharing';
import { createFakeNetwork } from './network';
import { createFakeNotifications } from './notifications';
import { createFakePasskeys } from './passkeys';
import { createFakePushGateway } from './pushGateway';
import { FakeSandboxView } from './sandboxView';
import { createFakeSecureStorage } from './secureStorage';
import { createFakeSpeechRecognition } from './speechRecognition';
import { createFakeSpeechSynthesis } from './speechSynthesis';
import { createFakeSystemSettings } from './systemSettings';
import type { Adapters } from '../../src/adapters';

export interface FakeAdapters extends Adapters {
  connectivity: ReturnType<typeof createFakeConnectivity>;
  contacts: ReturnType<typeof createFakeContacts>;
  deviceCalendar: ReturnType<typeof createFakeDeviceCalendar>;
  dialer: ReturnType<typeof createFakeDialer>;
  fileSharing: ReturnType<typeof createFakeFileSharing>;
  notifications: ReturnType<typeof createFakeNotifications>;
  passkeys: ReturnType<typeof createFakePasskeys>;
  pushGateway: ReturnType<typeof createFakePushGateway>;
  secureStorage: ReturnType<typeof createFakeSecureStorage>;
  speechRecognition: ReturnType<typeof createFakeSpeechRecognition>;
  speechSynthesis: ReturnType<typeof createFakeSpeechSynthesis>;
  systemSettings: ReturnType<typeof createFakeSystemSettings>;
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
