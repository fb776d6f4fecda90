export interface ContactPhone {
  /** As stored in the address book, with any formatting or extension. */
  number: string;
  label: string | null;
}

export interface Contact {
  name: string;
  phones: ContactPhone[];
}
