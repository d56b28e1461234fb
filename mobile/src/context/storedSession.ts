import type { SignInResult } from '@sameroll/contracts/auth';

import type { SecureStore } from '../device/storage';
import { generateId } from '../utils/generateId';

/** Kept in the keychain. Its profile is a snapshot that lets the app start without its cache. */
export interface StoredSession extends SignInResult {
  /** A random id of this sign-in, which tags its notifications. */
  signInId: string;
}

export async function readSession({
  secureStore,
}: {
  secureStore: SecureStore;
}): Promise<StoredSession | null> {
  const json = await secureStore.readSecret();
  return json === null ? null : (JSON.parse(json) as StoredSession);
}

export async function storeSession(
  { secureStore }: { secureStore: SecureStore },
  { token, profile }: SignInResult,
): Promise<StoredSession> {
  const session = { token, profile, signInId: generateId() };
  await secureStore.writeSecret(JSON.stringify(session));
  return session;
}
