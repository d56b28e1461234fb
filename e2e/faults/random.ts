import { randomInt } from 'node:crypto';

/** Throws when items is empty. */
export function pickRandom<Item>(items: readonly Item[]): Item {
  return items[randomInt(items.length)] as Item;
}
