import type { ContactsAdapter } from '../adapters/contacts';
import { type ContactNumber, findContactNumbers } from '../utils/contactMatching';

export interface ContactLookupResult {
  access: 'none' | 'limited' | 'full';
  numbers: ContactNumber[];
}

export async function lookUpContact(
  contacts: ContactsAdapter,
  contactName: string,
  { canPrompt }: { canPrompt: boolean },
): Promise<ContactLookupResult> {
  let permission = await contacts.getPermission();
  if (permission === 'undetermined' && canPrompt) {
    permission = await contacts.requestPermission();
  }
  if (permission !== 'granted') {
    return { access: 'none', numbers: [] };
  }

  return {
    access: (await contacts.isAccessLimited()) ? 'limited' : 'full',
    numbers: findContactNumbers(await contacts.listContacts(), contactName),
  };
}
