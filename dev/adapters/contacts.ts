import type { ContactsAdapter } from '../../src/adapters/contacts';
import type { Contact } from '../../src/types/contacts';
import type { PermissionState } from '../../src/types/permissions';

// 555-0100 to 555-0199 are reserved for fictional use.
const SAMPLE_CONTACTS: Contact[] = [
  { name: 'Sam Test', phones: [{ number: '+1 (202) 555-0143', label: 'mobile' }] },
  {
    name: 'Alex Rivera',
    phones: [
      { number: '+1 (202) 555-0117', label: 'mobile' },
      { number: '+1 (202) 555-0160 ext. 12', label: 'work' },
    ],
  },
  { name: 'Alex Novak', phones: [{ number: '+1 (202) 555-0188', label: 'home' }] },
  { name: 'Zoë Müller', phones: [{ number: '+1 (202) 555-0125', label: 'mobile' }] },
  { name: 'Mum', phones: [{ number: '+1 (202) 555-0102', label: 'home' }] },
];

export interface FakeContacts extends ContactsAdapter {
  setPermission(permission: PermissionState): void;
  /** Sets the state in which the system prompt leaves the permission. */
  setPromptResult(permission: PermissionState): void;
  getPromptCount(): number;
  setContacts(contacts: Contact[]): void;
  /** Hides every contact until `presentAccessPicker` is called, like limited access on iOS. */
  limitAccess(): void;
}

export function createFakeContacts(): FakeContacts {
  let permission: PermissionState = 'undetermined';
  let promptResult: PermissionState = 'granted';
  let promptCount = 0;
  let contacts = SAMPLE_CONTACTS;
  let isAccessLimited = false;

  return {
    getPermission: () => Promise.resolve(permission),
    requestPermission() {
      if (permission === 'undetermined') {
        promptCount += 1;
        permission = promptResult;
      }
      return Promise.resolve(permission);
    },
    listContacts() {
      if (permission !== 'granted') {
        return Promise.reject(new Error(`Cannot list contacts while permission is ${permission}`));
      }
      return Promise.resolve(isAccessLimited ? [] : contacts);
    },
    isAccessLimited: () => Promise.resolve(isAccessLimited),
    presentAccessPicker() {
      isAccessLimited = false;
      return Promise.resolve();
    },
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    setPromptResult(nextPromptResult) {
      promptResult = nextPromptResult;
    },
    getPromptCount: () => promptCount,
    setContacts(nextContacts) {
      contacts = nextContacts;
    },
    limitAccess() {
      isAccessLimited = true;
    },
  };
}
