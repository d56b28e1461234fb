import type { FileStore, KeyValueStore } from '../device/storage';

interface StorageDevice {
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
}

// Part of every key. A change to a stored format needs a new version and a migration from this one.
const FORMAT_VERSION = 1;

export const QUERY_CACHE_KEY = 'queries';

/** For a session that cannot be read, and whose account is therefore unknown. */
export async function eraseCachesOfAllAccounts({
  keyValueStore,
  fileStore,
}: StorageDevice): Promise<void> {
  const keys = await keyValueStore.getAllKeys();
  await Promise.all(
    keys
      .filter(key => key.endsWith(`/${QUERY_CACHE_KEY}`))
      .map(key => keyValueStore.removeItem(key)),
  );
  await fileStore.deletePath(`${fileStore.cacheDirectory}/accounts`);
}

/** The keys and directories of one account. Whatever is stored here is erased at sign-out. */
export class AccountStorage {
  readonly documentDirectory: string;
  readonly cacheDirectory: string;
  private readonly keyPrefix: string;
  private isErased = false;

  constructor(
    private readonly device: StorageDevice,
    userId: string,
  ) {
    this.documentDirectory = `${device.fileStore.documentDirectory}/accounts/${userId}`;
    this.cacheDirectory = `${device.fileStore.cacheDirectory}/accounts/${userId}`;
    this.keyPrefix = `v${FORMAT_VERSION}/accounts/${userId}/`;
  }

  async readValue<Value>(key: string): Promise<Value | null> {
    const json = await this.device.keyValueStore.getItem(this.keyPrefix + key);
    return json === null ? null : (JSON.parse(json) as Value);
  }

  /** Does nothing after eraseAll, so that a request that ends late cannot store data again. */
  async writeValue(key: string, value: unknown): Promise<void> {
    if (!this.isErased) {
      await this.device.keyValueStore.setItem(
        this.keyPrefix + key,
        JSON.stringify(value),
      );
    }
  }

  deleteValue(key: string): Promise<void> {
    return this.device.keyValueStore.removeItem(this.keyPrefix + key);
  }

  async listKeys(prefix = ''): Promise<string[]> {
    const keys = await this.device.keyValueStore.getAllKeys();
    return keys
      .filter(key => key.startsWith(this.keyPrefix + prefix))
      .map(key => key.slice(this.keyPrefix.length));
  }

  async eraseAll(): Promise<void> {
    this.isErased = true;
    const keys = await this.listKeys();
    await Promise.all(keys.map(key => this.deleteValue(key)));
    await this.device.fileStore.deletePath(this.documentDirectory);
    await this.device.fileStore.deletePath(this.cacheDirectory);
  }
}
