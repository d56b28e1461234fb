import type { KeyValueStore } from '../../mobile/src/device/storage';

// The size of Android's CursorWindow: a larger row can be written but not read.
const MAX_VALUE_LENGTH = 2 * 1024 * 1024;

export class FakeKeyValueStore implements KeyValueStore {
  /** While set, setItem rejects with it, as on a full disk. */
  writeError: Error | null = null;

  constructor(readonly values = new Map<string, string>()) {}

  getItem = async (key: string) => {
    const value = this.values.get(key) ?? null;
    if (value !== null && value.length > MAX_VALUE_LENGTH) {
      throw new Error(
        `Value of ${key} must be at most ${MAX_VALUE_LENGTH} characters, received ${value.length}`,
      );
    }
    return value;
  };

  setItem = async (key: string, value: string) => {
    if (this.writeError) {
      throw this.writeError;
    }
    this.values.set(key, value);
  };

  removeItem = async (key: string) => {
    this.values.delete(key);
  };

  getAllKeys = async () => [...this.values.keys()];
}
