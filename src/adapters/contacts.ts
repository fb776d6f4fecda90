import {
  Contact as ExpoContact,
  ContactField,
  type ExistingPhone,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-contacts';

import { toPermissionState } from './permissionState';
import type { Contact, ContactPhone } from '../types/contacts';
import type { PermissionState } from '../types/permissions';

export interface ContactsAdapter {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Rejects without permission. Fax numbers are left out. */
  listContacts(): Promise<Contact[]>;
  /** True when the user has shared only some contacts, which iOS 18 and later allow. */
  isAccessLimited(): Promise<boolean>;
  /** Lets the user share more contacts. Available only while access is limited. */
  presentAccessPicker(): Promise<void>;
}

const FAX_LABELS = ['faxHome', 'faxWork', 'otherFax'];

// The other predefined labels of expo-contacts, such as "mobile" and "iPhone", are readable as is.
const COMPOUND_LABELS = new Map([
  ['appleWatch', 'Apple Watch'],
  ['companyMain', 'company'],
  ['workMobile', 'work mobile'],
  ['workPager', 'work pager'],
]);

// expo-contacts passes on an iOS system label that it does not know in this raw form.
const RAW_IOS_LABEL = /^_\$!<(.*)>!\$_$/;

function formatLabel(label: string): string {
  return COMPOUND_LABELS.get(label) ?? label.replace(RAW_IOS_LABEL, '$1');
}

function getVoicePhones(phones: ExistingPhone[]): ContactPhone[] {
  return phones
    .filter(({ label }) => !FAX_LABELS.includes(label ?? ''))
    .flatMap(({ number, label }) =>
      number ? [{ number, label: label ? formatLabel(label) : null }] : [],
    );
}

export const nativeContacts: ContactsAdapter = {
  async getPermission() {
    return toPermissionState(await getPermissionsAsync());
  },

  async requestPermission() {
    return toPermissionState(await requestPermissionsAsync());
  },

  // The library's `name` filter matches differently on each platform, so the app does the matching.
  async listContacts() {
    const contacts = await ExpoContact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES]);

    return contacts.flatMap(({ fullName, phones }) =>
      fullName ? [{ name: fullName, phones: getVoicePhones(phones) }] : [],
    );
  },

  async isAccessLimited() {
    const { accessPrivileges } = await getPermissionsAsync();
    return accessPrivileges === 'limited';
  },

  async presentAccessPicker() {
    await ExpoContact.presentAccessPicker();
  },
};
