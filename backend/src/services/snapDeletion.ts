import type { Transaction } from '../db/database';
import { deleteMedia } from '../repository/media';
import { publishSnapAlbumsChanged } from './albumItems';
import { eraseSnapMessages } from './messageLog';

/** Deletes the snap, its files, and its album items and messages. Checks no access. */
export async function eraseSnap(
  transaction: Transaction,
  snap: { id: string; mediaKey: string },
  deletedAt: Date,
): Promise<void> {
  await eraseSnapMessages(transaction, snap.id, deletedAt);
  await publishSnapAlbumsChanged(transaction, snap.id);
  await deleteMedia(transaction, [snap.mediaKey]);
}
