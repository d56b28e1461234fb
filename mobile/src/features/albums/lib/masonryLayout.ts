// Divides the page size, so that loading a page does not rearrange the blocks above it.
const BLOCK_ITEM_COUNT = 6;

/** One row of the virtualized list. Its shorter column stretches, so consecutive blocks look like one masonry grid. */
export interface MasonryBlock<Item> {
  key: string;
  columns: [Item[], Item[]];
  isLast: boolean;
}

/** Puts each item in the shorter column of its block. */
export function buildMasonryBlocks<Item>(
  items: Item[],
  getHeight: (item: Item) => number,
): MasonryBlock<Item>[] {
  const blockCount = Math.ceil(items.length / BLOCK_ITEM_COUNT);
  const sumHeights = (column: Item[]) =>
    column.reduce((sum, item) => sum + getHeight(item), 0);

  return Array.from({ length: blockCount }, (_, blockIndex) => {
    const startIndex = blockIndex * BLOCK_ITEM_COUNT;
    const left: Item[] = [];
    const right: Item[] = [];
    for (const item of items.slice(startIndex, startIndex + BLOCK_ITEM_COUNT)) {
      (sumHeights(left) <= sumHeights(right) ? left : right).push(item);
    }
    return {
      key: String(blockIndex),
      columns: [left, right],
      isLast: blockIndex === blockCount - 1,
    };
  });
}
