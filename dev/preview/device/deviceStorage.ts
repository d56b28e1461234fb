import {
  clear,
  createStore,
  del,
  entries,
  set,
  type UseStore,
} from 'idb-keyval';

import { DEVICE_ID } from '../controlClient';

const STORES = {
  files: createStore(`${DEVICE_ID}/files`, 'entries'),
  keyValues: createStore(`${DEVICE_ID}/keyValues`, 'entries'),
  keychain: createStore(`${DEVICE_ID}/keychain`, 'entries'),
};

/** A Map that writes each change through to IndexedDB. */
class PersistentMap<Value> extends Map<string, Value> {
  constructor(
    private readonly store: UseStore,
    storedEntries: [string, Value][],
  ) {
    super();
    storedEntries.forEach(([key, value]) => super.set(key, value));
  }

  override set(key: string, value: Value): this {
    set(key, value, this.store).catch(reportError);
    return super.set(key, value);
  }

  override delete(key: string): boolean {
    del(key, this.store).catch(reportError);
    return super.delete(key);
  }
}

export async function loadStorage<Value>(
  name: keyof typeof STORES,
): Promise<Map<string, Value>> {
  const store = STORES[name];
  return new PersistentMap(store, await entries<string, Value>(store));
}

export async function eraseStorage(): Promise<void> {
  await Promise.all(Object.values(STORES).map(store => clear(store)));
}
