import { describeInvalidOption, pollFormSchema } from './pollForm';

function parseOptions(texts) {
  return pollFormSchema.safeParse({
    question: 'Dinner?',
    options: texts.map(text => ({ text })),
  });
}

test('ignores empty fields when two are filled', () => {
  expect(parseOptions(['', ' Pizza ', ' ', 'Tacos']).data.options).toEqual([
    'Pizza',
    'Tacos',
  ]);
});

test.each([
  ['the first empty field when one option is missing', ['', 'Pizza', ''], 0],
  ['a repeated option at its own field', ['Pizza', '', 'PIZZA'], 2],
])('reports %s', (_description, texts, expectedIndex) => {
  expect(parseOptions(texts).error.issues).toMatchObject([
    { path: ['options', expectedIndex, 'text'] },
  ]);
});

test.each([
  [' ', 'A poll needs at least 2 options.'],
  ['a'.repeat(61), 'Use 1 to 60 characters.'],
  ['Pizza', 'This is already an option.'],
])('names the cause for the rejected option "%s"', (text, expectedText) => {
  expect(describeInvalidOption(text)).toBe(expectedText);
});
