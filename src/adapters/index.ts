import type { ConnectivityAdapter } from './connectivity';
import type { ContactsAdapter } from './contacts';
import type { DateTimeFieldAdapter } from './dateTimeField';
import type { DeviceCalendarAdapter } from './deviceCalendar';
import type { DialerAdapter } from './dialer';
import type { FileSharingAdapter } from './fileSharing';
import type { NetworkAdapter } from './network';
import type { NotificationsAdapter } from './notifications';
import type { PasskeysAdapter } from './passkeys';
import type { PushGateway } from './pushGateway';
import type { SandboxViewAdapter } from './sandboxView';
import type { SecureStorageAdapter } from './secureStorage';
import type { SpeechRecognitionAdapter } from './speechRecognition';
import type { SpeechSynthesisAdapter } from './speechSynthesis';
import type { SystemSettingsAdapter } from './systemSettings';

/** The phone's capabilities. An entry point passes native implementations or fakes to `App`. */
export interface Adapters {
  connectivity: ConnectivityAdapter;
  contacts: ContactsAdapter;
  deviceCalendar: DeviceCalendarAdapter;
  dialer: DialerAdapter;
  fileSharing: FileSharingAdapter;
  network: NetworkAdapter;
  notifications: NotificationsAdapter;
  passkeys: PasskeysAdapter;
  secureStorage: SecureStorageAdapter;
  speechRecognition: SpeechRecognitionAdapter;
  speechSynthesis: SpeechSynthesisAdapter;
  systemSettings: SystemSettingsAdapter;
  /** There is no push vendor, so the phone entry point passes none. */
  pushGateway?: PushGateway;
  DateTimeField: DateTimeFieldAdapter;
  SandboxView: SandboxViewAdapter;
}
