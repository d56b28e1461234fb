import type { Album, CreateAlbumInput } from '@sameroll/contracts/albums';
import type { Page } from '@sameroll/contracts/common';

import { runTransaction } from '../db/transaction';
import {
  deleteAlbumRow,
  findVisibleAlbum,
  findVisibleAlbums,
  insertAlbum,
  insertAlbumMembers,
  updateAlbumRow,
} from '../repository/albums';
import { buildSinglePage } from '../utils/pagination';
import { createIdConflictError } from '../utils/serviceError';
import {
  getVisibleAlbum,
  lockAlbumAsOwner,
  publishAlbumChanged,
} from './albumAccess';
import { addAlbumMembers } from './albumMembers';
import type { Dependencies } from './dependencies';

export async function listAlbums(
  { db }: Dependencies,
  viewerId: string,
): Promise<Page<Album>> {
  return buildSinglePage(await findVisibleAlbums(db, viewerId));
}

export function createAlbum(
  { db, clock }: Dependencies,
  ownerId: string,
  { id, name, memberIds: inviteeIds }: CreateAlbumInput,
): Promise<Album> {
  const createdAt = clock.getCurrentTime();
  return runTransaction(db, async transaction => {
    if (await insertAlbum(transaction, { id, ownerId, name, createdAt })) {
      const memberIds = [ownerId];
      await insertAlbumMembers(transaction, id, memberIds, createdAt);
      await addAlbumMembers(
        transaction,
        { id, ownerId, memberIds },
        inviteeIds,
        createdAt,
      );
    }
    const album = await findVisibleAlbum(transaction, ownerId, id);
    if (album?.ownerId !== ownerId) {
      throw createIdConflictError(id);
    }
    return album;
  });
}

export function renameAlbum(
  { db }: Dependencies,
  userId: string,
  albumId: string,
  name: string,
): Promise<Album> {
  return runTransaction(db, async transaction => {
    const album = await lockAlbumAsOwner(transaction, userId, albumId);
    await updateAlbumRow(transaction, albumId, { name });
    await publishAlbumChanged(transaction, album);
    return getVisibleAlbum(transaction, userId, albumId);
  });
}

export function deleteAlbum(
  { db }: Dependencies,
  userId: string,
  albumId: string,
): Promise<void> {
  return runTransaction(db, async transaction => {
    const album = await lockAlbumAsOwner(transaction, userId, albumId);
    await deleteAlbumRow(transaction, albumId);
    await publishAlbumChanged(transaction, album);
  });
}
