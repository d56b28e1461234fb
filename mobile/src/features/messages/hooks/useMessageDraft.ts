import { useEffect, useState } from 'react';

import { useAccount } from '../../../context/AccountContext';
import type { AccountStorage } from '../../../offline/AccountStorage';

const KEY_PREFIX = 'messageDrafts/';

export async function countMessageDrafts(
  storage: AccountStorage,
): Promise<number> {
  return (await storage.listKeys(KEY_PREFIX)).length;
}

/** The unsent text of a chat, which outlives its screen and the app. chatId must not change. */
export function useMessageDraft(
  chatId: string,
): [string, (text: string) => void] {
  const { storage } = useAccount();
  const storageKey = KEY_PREFIX + chatId;
  const [text, setText] = useState<string | null>(null);

  useEffect(() => {
    void storage
      .readValue<string>(storageKey)
      .then(storedText => setText(typedText => typedText ?? storedText));
  }, [storage, storageKey]);

  function updateText(newText: string) {
    setText(newText);
    const write = newText
      ? storage.writeValue(storageKey, newText)
      : storage.deleteValue(storageKey);
    // A full disk must not interrupt typing. Sending reports it.
    write.catch(() => undefined);
  }

  return [text ?? '', updateText];
}
