import { utf8ToBytes } from '@noble/hashes/utils.js';
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

// The longest standard emoji sequence is 35 bytes.
const MAX_BYTES_PER_GRAPHEME = 40;
// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;
const VISIBLE_CHARACTER =
  /[^\s\p{Control}\p{Default_Ignorable_Code_Point}\u2800]/u;
const CODE_SEPARATORS = /[\s\p{Dash}\p{Format}]/gu;
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

function normalizeText(text: string): string {
  return text.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

/** The length that limits apply to: graphemes after normalization. */
export function getTextLength(text: string): number {
  return countGraphemes(normalizeText(text));
}

export function createOptionalTextSchema(maxLength: number) {
  const maxByteCount = maxLength * MAX_BYTES_PER_GRAPHEME;
  return z
    .string()
    .refine(text => utf8ToBytes(text).length <= maxByteCount, {
      error: `must be at most ${maxLength} graphemes and ${maxByteCount} bytes`,
      abort: true,
    })
    .refine(
      text => !UNSTORABLE_CHARACTER.test(text),
      'must not contain NUL or an unpaired surrogate',
    )
    .overwrite(normalizeText)
    .refine(
      text => countGraphemes(text) <= maxLength,
      `must be at most ${maxLength} graphemes`,
    );
}

export function createRequiredTextSchema(maxLength: number) {
  return createOptionalTextSchema(maxLength).refine(
    text => VISIBLE_CHARACTER.test(text),
    'must not be blank',
  );
}

/** Required text on one line, such as a name. */
export function createLineSchema(maxLength: number) {
  return z
    .string()
    .overwrite(text => text.replace(/\s+/g, ' '))
    .pipe(createRequiredTextSchema(maxLength));
}

/** Drops spaces and dashes, and maps lowercase, full-width and Arabic characters to uppercase ASCII. */
export function normalizeCode(code: string): string {
  return code
    .normalize('NFKC')
    .replace(CODE_SEPARATORS, '')
    .replace(ARABIC_DIGITS, digit => String(digit.charCodeAt(0) % 16))
    .toUpperCase();
}

export function getFirstGrapheme(text: string): string {
  const [grapheme = ''] = splitGraphemes(text);
  return grapheme;
}

/** Maps full-width characters to ASCII, and drops the invisible direction marks that pasted text carries. */
export function normalizePastedText(text: string): string {
  return text.normalize('NFKC').replace(/\p{Format}/gu, '');
}
