import { createFakeConnectivity } from './connectivity';
import { FakeDateTimeField } from './dateTimeField';
import { createFakeDeviceCalendar } from './deviceCalendar';
import { createFakeNetwork } from './network';
import { createFakeNotifications } from './notifications';
import { createFakePushGateway } from './pushGateway';
import { FakeSandboxView } from './sandboxView';
import { createFakeSecureStorage } from './secureStorage';
import { createFakeSystemSettings } from './systemSettings';
import type { Adapters } from '../../src/adapters';

export interface FakeAdapters extends Adapters {
  connectivity: ReturnType<typeof createFakeConnectivity>;
  deviceCalendar: ReturnType<typeof createFakeDeviceCalendar>;
  notifications: ReturnType<typeof createFakeNotifications>;
  pushGateway: ReturnType<typeof createFakePushGateway>;
  secureStorage: ReturnType<typeof createFakeSecureStorage>;
  systemSettings: ReturnType<typeof createFakeSystemSettings>;
}

export function createFakeAdapters(): FakeAdapters {
  return {
    connectivity: createFakeConnectivity(),
    deviceCalendar: createFakeDeviceCalendar(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    pushGateway: createFakePushGateway(),
    secureStorage: createFakeSecureStorage(),
    systemSettings: createFakeSystemSettings(),
    DateTimeField: FakeDateTimeField,
    SandboxView: FakeSandboxView,
  };
}
