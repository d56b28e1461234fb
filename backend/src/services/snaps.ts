import type { CreateSnapInput, Snap } from '@sameroll/contracts/snaps';

import type { Transaction } from '../db/database';
import { runTransaction } from '../db/transaction';
import { lockOwnMedia } from '../repository/media';
import { insertSnap, lockOwnSnap } from '../repository/snaps';
import { createIdConflictError, ServiceError } from '../utils/serviceError';
import type { Dependencies } from './dependencies';

/** On this error the app uploads the photo again. */
export function createSnapNotFoundError(snapId: string): ServiceError {
  return new ServiceError('media_not_found', `snap ${snapId} was not found`);
}

/** Returns a snap that ownerId may attach to something. */
export async function requireOwnSnap(
  transaction: Transaction,
  ownerId: string,
  snapId: string,
): Promise<Snap> {
  const snap = await lockOwnSnap(transaction, ownerId, snapId);
  if (!snap) {
    throw createSnapNotFoundError(snapId);
  }
  return snap;
}

export function createSnap(
  { db, clock }: Dependencies,
  ownerId: string,
  input: CreateSnapInput,
): Promise<Snap> {
  return runTransaction(db, async transaction => {
    const hasMedia = await lockOwnMedia(
      transaction,
      ownerId,
      input.mediaKey,
      'snap',
    );
    if (hasMedia) {
      await insertSnap(transaction, ownerId, input, clock.getCurrentTime());
    }
    const snap = await lockOwnSnap(transaction, ownerId, input.id);
    if (snap) {
      return snap;
    }
    throw hasMedia
      ? createIdConflictError(input.id)
      : new ServiceError(
          'media_not_found',
          `media ${input.mediaKey} was not found`,
        );
  });
}
