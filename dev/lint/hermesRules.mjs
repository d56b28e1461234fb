const message = 'Hermes does not provide this.';

const MISSING_GLOBALS = [
  'Buffer',
  'TextDecoder',
  'structuredClone',
  'document',
  'window',
  'localStorage',
  'sessionStorage',
  'location',
  'navigator',
];

const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
];

/** Bans what works in Node and Chromium, where the tests run, but fails on a phone. */
export const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...MISSING_GLOBALS.map(name => ({ name, message })),
  ],
  'no-restricted-properties': [
    'error',
    ...MISSING_PROPERTIES.map(entry => ({ ...entry, message })),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[regex.flags=/v/]', message },
    {
      selector:
        "ObjectExpression:has(> [key.name='flexGrow']):has(> [key.name='flexShrink']) > [key.name='flexBasis']",
      message:
        'Unlike a browser, Yoga ignores flexBasis on the only child that both grows and shrinks, so its row never wraps. Omit flexShrink.',
    },
    {
      selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
      message: 'Code for the browser preview belongs in dev/.',
    },
  ],
};
