import type { ContactsAdapter } from '../../adapters/contacts';
import { type ContactNumber, findContactNumbers } from '../../utils/contactMatching';
import { obtainPermission } from '../permissions';

export interface ContactLookupResult {
  access: 'none' | 'limited' | 'full';
  numbers: ContactNumber[];
}

export async function lookUpContact(
  contacts: ContactsAdapter,
  contactName: string,
  { canPrompt }: { canPrompt: boolean },
): Promise<ContactLookupResult> {
  const permission = canPrompt ? await obtainPermission(contacts) : await contacts.getPermission();
  if (permission !== 'granted') {
    return { access: 'none', numbers: [] };
  }

  return {
    access: (await contacts.isAccessLimited()) ? 'limited' : 'full',
    numbers: findContactNumbers(await contacts.listContacts(), contactName),
  };
}
