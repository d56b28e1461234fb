import { buildMasonryBlocks } from './masonryLayout';

const getHeight = height => height;

test('puts each item in the shorter column', () => {
  expect(buildMasonryBlocks([5, 1, 2, 3, 4], getHeight)[0].columns).toEqual([
    [5, 4],
    [1, 2, 3],
  ]);
});

test('starts a new block after six items', () => {
  const blocks = buildMasonryBlocks([1, 1, 1, 1, 1, 1, 2], getHeight);

  expect(blocks).toMatchObject([
    { isLast: false },
    { isLast: true, columns: [[2], []] },
  ]);
});
