import {
  ALBUM_SNAP_PAGE_SIZE,
  type AlbumItem,
} from '@sameroll/contracts/albums';
import type { Page } from '@sameroll/contracts/common';

import type { Transaction } from '../db/database';
import { runTransaction } from '../db/transaction';
import {
  type AlbumItemKey,
  deleteAlbumItem,
  findAlbumItem,
  findAlbumItems,
  findSnapAlbums,
  insertAlbumItem,
} from '../repository/albumItems';
import { buildPage, decodeCursor } from '../utils/pagination';
import { createNotFoundError } from '../utils/serviceError';
import {
  assertAlbumOwner,
  getVisibleAlbum,
  lockAlbumAsMember,
  publishAlbumItemChanged,
} from './albumAccess';
import type { Dependencies } from './dependencies';
import { createNotifications } from './notifications';
import { requireOwnSnap } from './snaps';

export async function listAlbumItems(
  { db }: Dependencies,
  viewerId: string,
  albumId: string,
  cursor?: string,
): Promise<Page<AlbumItem>> {
  await getVisibleAlbum(db, viewerId, albumId);
  const items = await findAlbumItems(
    db,
    viewerId,
    albumId,
    decodeCursor(cursor),
    ALBUM_SNAP_PAGE_SIZE + 1,
  );
  return buildPage(items, ALBUM_SNAP_PAGE_SIZE, item => ({
    time: item.addedAt,
    id: item.snapId,
  }));
}

export function addAlbumItem(
  { db, clock }: Dependencies,
  userId: string,
  key: AlbumItemKey,
): Promise<AlbumItem> {
  return runTransaction(db, async transaction => {
    const album = await lockAlbumAsMember(transaction, userId, key.albumId);
    await requireOwnSnap(transaction, userId, key.snapId);
    const addedAt = clock.getCurrentTime();
    if (await insertAlbumItem(transaction, key, userId, addedAt)) {
      await publishAlbumItemChanged(transaction, album, userId);
      await createNotifications(transaction, {
        kind: 'album_snap',
        actorId: userId,
        recipientIds: album.memberIds,
        albumId: album.id,
        createdAt: addedAt,
      });
    }
    const item = await findAlbumItem(transaction, userId, key);
    if (!item) {
      throw createNotFoundError('snap', key.snapId);
    }
    return item;
  });
}

/** Members can remove their own snaps, and the owner any snap. */
export function removeAlbumItem(
  { db }: Dependencies,
  userId: string,
  key: AlbumItemKey,
): Promise<void> {
  return runTransaction(db, async transaction => {
    const album = await lockAlbumAsMember(transaction, userId, key.albumId);
    const item = await findAlbumItem(transaction, userId, key);
    if (!item) {
      return;
    }
    if (item.addedBy.id !== userId) {
      assertAlbumOwner(album, userId);
    }
    await deleteAlbumItem(transaction, key);
    await publishAlbumItemChanged(transaction, album, item.addedBy.id);
  });
}

/** Tells the members of each album that holds the snap to reload it. Call it before deleting the snap. */
export async function publishSnapAlbumsChanged(
  transaction: Transaction,
  snapId: string,
): Promise<void> {
  for (const album of await findSnapAlbums(transaction, snapId)) {
    await publishAlbumItemChanged(transaction, album, album.addedById);
  }
}
