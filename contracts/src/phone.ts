import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';
import { z } from 'zod';

import { normalizePastedText } from './text';

/** Returns the E.164 form, or null when text is not a full number. region resolves national spellings. */
export function normalizePhoneNumber(text: string, region = ''): string | null {
  const phoneNumber = parsePhoneNumberFromString(
    normalizePastedText(text),
    isSupportedCountry(region) ? region : undefined,
  );
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

export function getPhoneRegion(e164Number: string): string | undefined {
  return parsePhoneNumberFromString(e164Number)?.country;
}

export function hashPhoneNumber(e164Number: string): string {
  return bytesToHex(sha256(utf8ToBytes(e164Number)));
}

export function createPhoneSchema(region?: string) {
  return z
    .string()
    .max(64)
    .transform(
      text =>
        normalizePhoneNumber(text, region) ??
        normalizePhoneNumber(text.replace(/^\s*00/, '+')),
    )
    .pipe(z.string('must be a phone number with its country calling code'));
}
