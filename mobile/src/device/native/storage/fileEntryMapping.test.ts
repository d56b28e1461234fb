import { mapFileEntries } from './fileEntryMapping';

const item = {
  name: 'a.jpg',
  size: 12,
  mtime: new Date(5000),
  isFile: () => true,
};

test('maps the name, size and modification time', () => {
  expect(mapFileEntries([item])).toEqual([
    { name: 'a.jpg', byteCount: 12, modifiedAt: 5000 },
  ]);
});

test('omits directories', () => {
  expect(mapFileEntries([{ ...item, isFile: () => false }])).toEqual([]);
});

test('treats a file without a modification time as the oldest', () => {
  expect(mapFileEntries([{ ...item, mtime: null }])[0].modifiedAt).toBe(0);
});
