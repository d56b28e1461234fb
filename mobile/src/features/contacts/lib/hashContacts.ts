import {
  hashPhoneNumber,
  normalizePhoneNumber,
} from '@sameroll/contracts/phone';

import type { DeviceContact } from '../../../device/contacts';

/** Maps the hash of every usable number to the name of its contact. */
export function hashContacts(
  contacts: DeviceContact[],
  region: string,
): Map<string, string> {
  const namesByHash = new Map<string, string>();
  for (const { name, phoneNumbers } of contacts) {
    for (const text of phoneNumbers) {
      const e164Number = normalizePhoneNumber(text, region);
      if (e164Number) {
        namesByHash.set(hashPhoneNumber(e164Number), name);
      }
    }
  }
  return namesByHash;
}
