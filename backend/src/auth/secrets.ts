import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto';

// Omits 0, O, 1, I and L, which look alike.
const UNAMBIGUOUS_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const TOKEN_BYTE_COUNT = 32;

function generateCode(alphabet: string, length: number): string {
  return Array.from(
    { length },
    () => alphabet[randomInt(alphabet.length)],
  ).join('');
}

export function generateNumericCode(length: number): string {
  return generateCode('0123456789', length);
}

export function generateAlphanumericCode(length: number): string {
  return generateCode(UNAMBIGUOUS_ALPHABET, length);
}

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** For low-entropy values, whose plain hash could be reversed by enumeration. */
export function hashWithSecret(secret: string, value: string): string {
  return createHmac('sha256', secret).update(value).digest('hex');
}
