import { createContext } from 'react';

export const IsInSheetContext = createContext(false);

/** Adds its argument to the number of open sheets. */
export const SheetCounterContext = createContext<
  ((change: number) => void) | null
>(null);
