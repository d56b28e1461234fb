import type { SecureStore } from '../../mobile/src/device/storage';

const SECRET_KEY = 'secret';

export class FakeSecureStore implements SecureStore {
  constructor(private readonly values = new Map<string, string>()) {}

  readSecret = async () => this.values.get(SECRET_KEY) ?? null;

  writeSecret = async (secret: string) => {
    this.values.set(SECRET_KEY, secret);
  };

  deleteSecret = async () => {
    this.values.delete(SECRET_KEY);
  };
}
