import { ALBUM_MAX_MEMBER_COUNT } from '@sameroll/contracts/albums';

import type { Transaction } from '../db/database';
import { runTransaction } from '../db/transaction';
import {
  deleteAlbumMember,
  deleteAlbumRow,
  findMemberAlbumIds,
  insertAlbumMembers,
  lockAlbum,
  type LockedAlbum,
  updateAlbumRow,
} from '../repository/albums';
import { filterVisibleUserIds } from '../repository/users';
import { ServiceError } from '../utils/serviceError';
import {
  assertAlbumOwner,
  lockAlbumAsMember,
  lockAlbumAsOwner,
  publishAlbumChanged,
} from './albumAccess';
import type { Dependencies } from './dependencies';
import { assertFriends } from './friendships';
import { createNotifications } from './notifications';

/** Adds all of userIds or none, on behalf of the owner. Current members are skipped. */
export async function addAlbumMembers(
  transaction: Transaction,
  album: LockedAlbum,
  userIds: string[],
  joinedAt: Date,
): Promise<void> {
  const inviteeIds = [...new Set(userIds)].filter(
    userId => !album.memberIds.includes(userId),
  );
  const memberIds = [...album.memberIds, ...inviteeIds];
  // Current members are checked too, so that the result never identifies a hidden member.
  await assertFriends(
    transaction,
    album.ownerId,
    userIds.filter(userId => userId !== album.ownerId),
  );
  if (memberIds.length > ALBUM_MAX_MEMBER_COUNT) {
    throw new ServiceError(
      'album_full',
      `an album must have at most ${ALBUM_MAX_MEMBER_COUNT} members, the owner included`,
    );
  }
  await publishAlbumChanged(transaction, { id: album.id, memberIds });
  if (inviteeIds.length > 0) {
    await insertAlbumMembers(transaction, album.id, inviteeIds, joinedAt);
    await createNotifications(transaction, {
      kind: 'album_invite',
      actorId: album.ownerId,
      recipientIds: inviteeIds,
      albumId: album.id,
      createdAt: joinedAt,
    });
  }
}

/** The member's snaps leave too. An owner's album passes to the longest-standing member, or is deleted if there is none. */
async function endAlbumMembership(
  transaction: Transaction,
  album: LockedAlbum,
  userId: string,
): Promise<void> {
  await deleteAlbumMember(transaction, album.id, userId);
  if (album.ownerId === userId) {
    const successorId = album.memberIds.find(id => id !== userId);
    await (successorId
      ? updateAlbumRow(transaction, album.id, { ownerId: successorId })
      : deleteAlbumRow(transaction, album.id));
  }
  await publishAlbumChanged(transaction, album);
}

export function inviteToAlbum(
  { db, clock }: Dependencies,
  userId: string,
  albumId: string,
  inviteeIds: string[],
): Promise<void> {
  return runTransaction(db, async transaction => {
    const album = await lockAlbumAsOwner(transaction, userId, albumId);
    await addAlbumMembers(
      transaction,
      album,
      inviteeIds,
      clock.getCurrentTime(),
    );
  });
}

/** Anyone can remove themselves. Only the owner can remove another member. */
export function removeAlbumMember(
  { db }: Dependencies,
  userId: string,
  albumId: string,
  memberId: string,
): Promise<void> {
  return runTransaction(db, async transaction => {
    const album = await lockAlbumAsMember(transaction, userId, albumId);
    if (memberId !== userId) {
      assertAlbumOwner(album, userId);
    }
    await endAlbumMembership(transaction, album, memberId);
  });
}

/** Lets the owner remove the members whom a block or a suspension hides, without learning who they are. */
export function removeHiddenAlbumMembers(
  { db }: Dependencies,
  userId: string,
  albumId: string,
): Promise<void> {
  return runTransaction(db, async transaction => {
    const album = await lockAlbumAsOwner(transaction, userId, albumId);
    const { memberIds } = album;
    const visibleIds = await filterVisibleUserIds(
      transaction,
      userId,
      memberIds,
    );
    for (const memberId of memberIds.filter(id => !visibleIds.includes(id))) {
      await endAlbumMembership(transaction, album, memberId);
    }
  });
}

/** For an account that is being deleted. */
export async function leaveAllAlbums(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  for (const albumId of await findMemberAlbumIds(transaction, userId)) {
    const album = await lockAlbum(transaction, albumId);
    if (album) {
      await endAlbumMembership(transaction, album, userId);
    }
  }
}
