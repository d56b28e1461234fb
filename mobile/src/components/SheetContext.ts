import { createContext } from 'react';

export const IsInSheetContext = createContext(false);

export const SheetStackContext = createContext<{
  /** Bottom first. */
  openSheetIds: string[];
  /** Adds an id that is absent, and removes one that is present. */
  toggleSheetId: (sheetId: string) => void;
} | null>(null);
