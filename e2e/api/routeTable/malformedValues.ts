const NIL_ID = '00000000-0000-0000-0000-000000000000';

export const MALFORMED_IDS = [
  '1',
  'null',
  ' ',
  '\0',
  "' or true --",
  `${NIL_ID}0`,
  `{${NIL_ID}}`,
  'x'.repeat(3000),
];

const MALFORMED_TIMES = [
  '2027-02-30T10:00:00.000Z',
  '0000-01-01T00:00:00.000Z',
  '9999-12-31T23:59:59.999Z',
  '2016-12-31T23:59:60Z',
  '2027-01-01T00:00:00+23:59',
  '2027-01-01T00:00:00',
  '1970-01-01T00:00:00+14:00',
  '2199-12-31T23:59:59.99999999999999-12:00',
  'infinity',
  '24:00',
];

// The last three are inherited by every object that serves as a lookup table.
const MALFORMED_TIME_ZONES = [
  'Mars/Olympus',
  '+25:00',
  'constructor',
  '__proto__',
  'toString',
];

const MALFORMED_CURSORS = MALFORMED_TIMES.map(time =>
  Buffer.from(`${time} ${NIL_ID}`).toString('base64url'),
);

const MALFORMED_TEXTS = [
  ...MALFORMED_IDS,
  ...MALFORMED_TIMES,
  ...MALFORMED_TIME_ZONES,
  '',
  NIL_ID,
  ':viewerId ? $1 \\',
];

export const MALFORMED_QUERY_VALUES = [
  ...MALFORMED_TEXTS,
  ...MALFORMED_CURSORS,
  '-1',
  '0.5',
  '1e99',
  '2147483647',
  '2147483648',
];

export const MALFORMED_JSON_VALUES: unknown[] = [
  ...MALFORMED_TEXTS,
  ...[
    -1,
    0.5,
    2 ** 31 - 1,
    2 ** 31,
    Number.MIN_VALUE,
    Number.MAX_SAFE_INTEGER,
    Number.MAX_VALUE,
  ],
  ...[
    '\ud800',
    undefined,
    null,
    true,
    {},
    [],
    [null],
    Array(3000).fill(NIL_ID),
  ],
];

/** Copies of value, each with one field, at any depth, set to replacement. In an array, that is its first item. */
export function replaceEachField(
  value: unknown,
  replacement: unknown,
): object[] {
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) {
    return [];
  }
  const listVariants = (field: unknown) => [
    replacement,
    ...replaceEachField(field, replacement),
  ];
  if (Array.isArray(value)) {
    const [firstItem, ...otherItems] = value as unknown[];
    return listVariants(firstItem).map(item => [item, ...otherItems]);
  }
  return Object.entries(value).flatMap(([name, field]) =>
    listVariants(field).map(variant => ({ ...value, [name]: variant })),
  );
}
