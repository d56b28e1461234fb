import type { DeviceContact } from '../../contacts';

/** react-native-contacts declares these names as strings, but iOS omits the empty ones and Android sends null. */
interface NativeContact {
  /** Android only. */
  displayName?: string | null;
  givenName?: string | null;
  familyName?: string | null;
  company?: string | null;
  phoneNumbers: { number: string }[];
}

function getContactName(contact: NativeContact): string {
  const fullName = [contact.givenName, contact.familyName]
    .filter(Boolean)
    .join(' ');
  return contact.displayName || fullName || contact.company || '';
}

export function mapContacts(contacts: NativeContact[]): DeviceContact[] {
  return contacts
    .filter(contact => contact.phoneNumbers.length > 0)
    .map(contact => ({
      name: getContactName(contact),
      phoneNumbers: contact.phoneNumbers.map(phone => phone.number),
    }));
}
