import {
  CODE_LIFETIME_MINUTES,
  type SignInResult,
  type VerifyAddressInput,
} from '@sameroll/contracts/auth';

import { generateToken, hashToken } from '../auth/secrets';
import type { Transaction } from '../db/database';
import { runTransaction } from '../db/transaction';
import { publishEvent } from '../realtime/publishEvent';
import { type Address, findOrInsertAccount } from '../repository/accounts';
import { deleteExpiredRateLimits } from '../repository/rateLimits';
import {
  deleteSessions,
  deleteSessionsUsedBefore,
  findSession,
  insertSession,
  type Session,
  updateLastUsedAt,
} from '../repository/sessions';
import { deleteCodesCreatedBefore } from '../repository/verificationCodes';
import { ServiceError } from '../utils/serviceError';
import { subtractDuration } from '../utils/time';
import type { Dependencies } from './dependencies';
import { findOwnProfile } from './profiles';
import { getAddress, redeemCode } from './verificationCodes';

const SESSION_IDLE_TIMEOUT_MS = 90 * 24 * 60 * 60 * 1000;
// Avoids a write on every request.
const LAST_USED_RESOLUTION_MS = 60 * 60 * 1000;

/** Signs in the owner of an address that the caller has verified, creating the account on first use. */
export async function createSession(
  dependencies: Dependencies,
  address: Address,
): Promise<SignInResult> {
  const { db, clock } = dependencies;
  const account = await findOrInsertAccount(
    db,
    address,
    clock.getCurrentTime(),
  );
  if (account.status !== 'active') {
    throw new ServiceError(
      'account_suspended',
      `account status is ${account.status}`,
    );
  }
  const token = generateToken();
  await insertSession(db, account.id, hashToken(token), clock.getCurrentTime());
  return { token, profile: await findOwnProfile(dependencies, account.id) };
}

export async function signIn(
  dependencies: Dependencies,
  input: VerifyAddressInput,
): Promise<SignInResult> {
  const address = getAddress(input);
  await redeemCode(dependencies, address, input.code);
  return createSession(dependencies, address);
}

export async function authenticateToken(
  { db, clock }: Dependencies,
  token: string,
): Promise<Session | null> {
  const session = await findSession(db, hashToken(token));
  if (!session) {
    return null;
  }
  const currentTime = clock.getCurrentTime();
  const idleMs = currentTime.getTime() - Date.parse(session.lastUsedAt);
  if (idleMs >= SESSION_IDLE_TIMEOUT_MS) {
    return null;
  }
  if (idleMs >= LAST_USED_RESOLUTION_MS) {
    await updateLastUsedAt(db, session.id, currentTime);
  }
  return session;
}

/** Revokes one session, or all of the user's when sessionId is null, and closes their sockets. */
export async function revokeSessions(
  transaction: Transaction,
  userId: string,
  sessionId: string | null,
): Promise<void> {
  await deleteSessions(transaction, userId, sessionId);
  await publishEvent(transaction, [userId], {
    type: 'session.revoked',
    payload: { sessionId },
  });
}

export function signOut(
  { db }: Dependencies,
  userId: string,
  sessionId: string | null,
): Promise<void> {
  return runTransaction(db, transaction =>
    revokeSessions(transaction, userId, sessionId),
  );
}

export async function deleteExpiredCredentials({
  db,
  clock,
}: Dependencies): Promise<void> {
  const currentTime = clock.getCurrentTime();
  await deleteSessionsUsedBefore(
    db,
    subtractDuration(currentTime, { milliseconds: SESSION_IDLE_TIMEOUT_MS }),
  );
  await deleteCodesCreatedBefore(
    db,
    subtractDuration(currentTime, { minutes: CODE_LIFETIME_MINUTES }),
  );
  await deleteExpiredRateLimits(db);
}
