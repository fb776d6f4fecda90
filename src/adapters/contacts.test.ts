import { Contact, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';

import { nativeContacts } from './contacts';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn(), presentAccessPicker: jest.fn() },
  ContactField: { FULL_NAME: 'fullName', PHONES: 'phones' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const LIMITED = { ...GRANTED, accessPrivileges: 'limited' };
const NOT_ASKED = { status: 'undetermined', granted: false, canAskAgain: true };
const DENIED_ONCE = { status: 'denied', granted: false, canAskAgain: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };

async function listPhones(phones) {
  jest.mocked(Contact.getAllDetails).mockResolvedValue([{ id: '1', fullName: 'Sam Test', phones }]);
  const [contact] = await nativeContacts.listContacts();
  return contact.phones;
}

describe('permission', () => {
  it.each([
    ['full access', GRANTED, 'granted'],
    ['limited access on iOS', LIMITED, 'granted'],
    ['a permission that was never requested', NOT_ASKED, 'undetermined'],
    ['a first denial on Android', DENIED_ONCE, 'undetermined'],
    ['a final denial', BLOCKED, 'denied'],
  ])('maps %s', async (_description, response, expected) => {
    jest.mocked(getPermissionsAsync).mockResolvedValue(response);

    expect(await nativeContacts.getPermission()).toBe(expected);
  });

  it('returns the result of the system prompt', async () => {
    jest.mocked(requestPermissionsAsync).mockResolvedValue(BLOCKED);

    expect(await nativeContacts.requestPermission()).toBe('denied');
  });

  it('reports limited access on iOS', async () => {
    jest.mocked(getPermissionsAsync).mockResolvedValue(LIMITED);

    expect(await nativeContacts.isAccessLimited()).toBe(true);
  });

  it('reports full access on Android, which omits accessPrivileges', async () => {
    jest.mocked(getPermissionsAsync).mockResolvedValue(GRANTED);

    expect(await nativeContacts.isAccessLimited()).toBe(false);
  });
});

describe('listContacts', () => {
  it('reads only names and phone numbers', async () => {
    await listPhones([]);

    expect(Contact.getAllDetails).toHaveBeenLastCalledWith(['fullName', 'phones']);
  });

  it('skips a contact without a name', async () => {
    jest
      .mocked(Contact.getAllDetails)
      .mockResolvedValue([{ id: '1', fullName: null, phones: [{ id: '2', number: '555-0143' }] }]);

    expect(await nativeContacts.listContacts()).toEqual([]);
  });

  it('skips a phone entry without a number', async () => {
    expect(await listPhones([{ id: '2', label: 'home' }])).toEqual([]);
  });

  it('skips fax numbers', async () => {
    expect(await listPhones([{ id: '2', label: 'faxWork', number: '555-0143' }])).toEqual([]);
  });

  it.each([
    ['mobile', 'mobile'],
    ['iPhone', 'iPhone'],
    ['workMobile', 'work mobile'],
    ['_$!<Car>!$_', 'Car'],
    [null, null],
  ])('converts the label %s to %s', async (label, expected) => {
    expect(await listPhones([{ id: '2', label, number: '555-0143' }])).toEqual([
      { label: expected, number: '555-0143' },
    ]);
  });
});
