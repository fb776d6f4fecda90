import { createFakeConnectivity } from './connectivity';
import { createFakeContacts } from './contacts';
import { FakeDateTimeField } from './dateTimeField';
import { createFakeDeviceCalendar } from './deviceCalendar';
import { createFakeDialer } from './dialer';
import { createFakeNetwork } from './network';
import { createFakeNotifications } from './notifications';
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
  notifications: ReturnType<typeof createFakeNotifications>;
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
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    pushGateway: createFakePushGateway(),
    secureStorage: createFakeSecureStorage(),
    speechRecognition: createFakeSpeechRecognition(),
    speechSynthesis: createFakeSpeechSynthesis(),
    systemSettings: createFakeSystemSettings(),
    DateTimeField: FakeDateTimeField,
    SandboxView: FakeSandboxView,
  };
}
