import type { Album } from '@sameroll/contracts/albums';

import type { Database, Transaction } from '../db/database';
import { publishEvent } from '../realtime/publishEvent';
import {
  findVisibleAlbum,
  lockAlbum,
  type LockedAlbum,
} from '../repository/albums';
import { filterVisibleUserIds } from '../repository/users';
import { createNotFoundError, ServiceError } from '../utils/serviceError';

export async function getVisibleAlbum(
  db: Database,
  viewerId: string,
  albumId: string,
): Promise<Album> {
  const album = await findVisibleAlbum(db, viewerId, albumId);
  if (!album) {
    throw createNotFoundError('album', albumId);
  }
  return album;
}

export async function lockAlbumAsMember(
  transaction: Transaction,
  userId: string,
  albumId: string,
): Promise<LockedAlbum> {
  const album = await lockAlbum(transaction, albumId);
  if (!album?.memberIds.includes(userId)) {
    throw createNotFoundError('album', albumId);
  }
  return album;
}

export async function lockAlbumAsOwner(
  transaction: Transaction,
  userId: string,
  albumId: string,
): Promise<LockedAlbum> {
  const album = await lockAlbumAsMember(transaction, userId, albumId);
  assertAlbumOwner(album, userId);
  return album;
}

export function assertAlbumOwner(album: LockedAlbum, userId: string): void {
  if (album.ownerId !== userId) {
    throw new ServiceError(
      'owner_required',
      `only the owner of album ${album.id} can do this`,
    );
  }
}

export function publishAlbumChanged(
  transaction: Transaction,
  album: Pick<LockedAlbum, 'id' | 'memberIds'>,
): Promise<void> {
  return publishEvent(transaction, album.memberIds, {
    type: 'album.changed',
    payload: { albumId: album.id },
  });
}

/** Skips the members from whom addedById is hidden: the event alone would reveal that user's activity. */
export async function publishAlbumItemChanged(
  transaction: Transaction,
  { id, memberIds }: Pick<LockedAlbum, 'id' | 'memberIds'>,
  addedById: string,
): Promise<void> {
  await publishAlbumChanged(transaction, {
    id,
    memberIds: await filterVisibleUserIds(transaction, addedById, memberIds),
  });
}
