import { getDialableNumber } from './phoneNumber';
import { splitIntoWords } from './words';
import type { Contact, ContactPhone } from '../types/contacts';

export interface ContactNumber extends ContactPhone {
  name: string;
  dialableNumber: string;
}

type PartPredicate = (namePart: string, queryPart: string) => boolean;

function findContacts(contacts: Contact[], query: string): Contact[] {
  const queryParts = splitIntoWords(query);
  if (queryParts.length === 0) {
    return [];
  }

  const filterContacts = (isMatch: PartPredicate): Contact[] =>
    contacts.filter((contact) => {
      const nameParts = splitIntoWords(contact.name);
      return queryParts.every((queryPart) => nameParts.some((part) => isMatch(part, queryPart)));
    });

  const wholeMatches = filterContacts((namePart, queryPart) => namePart === queryPart);
  if (wholeMatches.length > 0) {
    return wholeMatches;
  }
  return filterContacts((namePart, queryPart) => namePart.startsWith(queryPart));
}

/** Returns the distinct dialable numbers of the contacts that match `query`, sorted by name. */
export function findContactNumbers(contacts: Contact[], query: string): ContactNumber[] {
  const matches = findContacts(contacts, query).sort((first, second) =>
    first.name.localeCompare(second.name),
  );
  const contactNumbers = new Map<string, ContactNumber>();

  for (const { name, phones } of matches) {
    for (const phone of phones) {
      const dialableNumber = getDialableNumber(phone.number);
      if (dialableNumber && !contactNumbers.has(dialableNumber)) {
        contactNumbers.set(dialableNumber, { ...phone, name, dialableNumber });
      }
    }
  }
  return [...contactNumbers.values()];
}
