import { shareItemsById } from './shareItemsById';

test('keeps the identity of an item that moved', () => {
  const item = { id: 'a', tags: ['x'] };

  const items = shareItemsById([item], [{ id: 'b' }, { id: 'a', tags: ['x'] }]);

  expect(items[1]).toBe(item);
});

test('keeps the identity of an unchanged list', () => {
  const items = [{ id: 'a' }];

  expect(shareItemsById(items, [{ id: 'a' }])).toBe(items);
});

test('drops an item that the new list lacks', () => {
  expect(shareItemsById([{ id: 'a' }, { id: 'b' }], [{ id: 'a' }])).toEqual([
    { id: 'a' },
  ]);
});
