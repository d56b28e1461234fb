import { randomBytes } from 'node:crypto';

import { createSession } from '@sameroll/backend/services/sessions';
import { getAddress } from '@sameroll/backend/services/verificationCodes';
import type { AddressInput } from '@sameroll/contracts/auth';
import type { CreateProfileInput, Profile } from '@sameroll/contracts/profile';

import type { InjectableBackend } from './testBackend';
import {
  createTestClient,
  requireSuccess,
  type TestClient,
} from './testClient';

export interface TestUser extends TestClient {
  id: string;
  token: string;
  address: AddressInput;
  profile: Profile;
}

export type TestUserOptions = Partial<CreateProfileInput> & AddressInput;

/** Creates a signed-in adult with a unique username. */
export async function createTestUser(
  backend: InjectableBackend,
  options: TestUserOptions = {},
): Promise<TestUser> {
  const {
    username = `user_${randomBytes(6).toString('hex')}`,
    email = `${username}@example.com`,
    phone,
    ...fields
  } = options;
  const address = phone ? { phone } : { email };
  const { token } = await createSession(backend, getAddress(address));
  const client = createTestClient(backend.server, token);
  const profile = await requireSuccess(
    client.post<Profile>('/profile', {
      username,
      displayName: username,
      birthYear: 1995,
      timeZone: 'UTC',
      ...fields,
    }),
  );
  return { ...client, id: profile.id, token, address, profile };
}

/** The same user with another session, as on a second device. */
export async function createAdditionalSession(
  backend: InjectableBackend,
  user: TestUser,
): Promise<TestUser> {
  const { token } = await createSession(backend, getAddress(user.address));
  return { ...user, ...createTestClient(backend.server, token), token };
}

export async function createFriendship(
  user: TestUser,
  otherUser: TestUser,
): Promise<void> {
  await requireSuccess(user.post('/friend-requests', { userId: otherUser.id }));
  await requireSuccess(otherUser.post(`/friend-requests/${user.id}/accept`));
}

export async function createTestFriend(
  backend: InjectableBackend,
  user: TestUser,
  options?: TestUserOptions,
): Promise<TestUser> {
  const friend = await createTestUser(backend, options);
  await createFriendship(user, friend);
  return friend;
}

export async function createFriendPair(
  backend: InjectableBackend,
): Promise<[TestUser, TestUser]> {
  const user = await createTestUser(backend);
  return [user, await createTestFriend(backend, user)];
}

export function createTestFriends(
  backend: InjectableBackend,
  user: TestUser,
  friendCount: number,
): Promise<TestUser[]> {
  return Promise.all(
    Array.from({ length: friendCount }, () => createTestFriend(backend, user)),
  );
}
