import { z } from 'zod';

import { idSchema, timestampSchema } from './common';
import { snapSchema } from './snaps';
import { createLineSchema } from './text';
import { userSummarySchema } from './users';

/** Includes the owner. */
export const ALBUM_MAX_MEMBER_COUNT = 7;
export const ALBUM_NAME_MAX_LENGTH = 60;
export const ALBUM_SNAP_PAGE_SIZE = 30;
export const ALBUM_COVER_SNAP_COUNT = 3;

// Far above the member limit, so that too many invitees get album_full and not validation_failed.
const inviteeIdsSchema = z.array(idSchema).max(1000);

/** Members, snaps and counts omit whoever is hidden from the viewer by a block. */
export const albumSchema = z.object({
  id: idSchema,
  /** Null when the owner is hidden. */
  ownerId: idSchema.nullable(),
  name: z.string(),
  /** The owner first, then by the time of joining. */
  members: z.array(userSummarySchema),
  memberIds: z.array(idSchema),
  /** For the owner, who can remove them. Always 0 for other members. */
  hiddenMemberCount: z.int(),
  snapCount: z.int(),
  /** Newest first. */
  coverSnaps: z.array(snapSchema),
  createdAt: timestampSchema,
});
export type Album = z.infer<typeof albumSchema>;

export const albumItemSchema = z.object({
  albumId: idSchema,
  snapId: idSchema,
  snap: snapSchema,
  addedBy: userSummarySchema,
  addedAt: timestampSchema,
});
export type AlbumItem = z.infer<typeof albumItemSchema>;

export const albumParamsSchema = z.object({ albumId: idSchema });
export const albumMemberParamsSchema = albumParamsSchema.extend({
  userId: idSchema,
});
export const albumSnapParamsSchema = albumParamsSchema.extend({
  snapId: idSchema,
});

export const renameAlbumSchema = z.object({
  name: createLineSchema(ALBUM_NAME_MAX_LENGTH),
});

export const createAlbumSchema = renameAlbumSchema.extend({
  id: idSchema,
  /** The invitees. */
  memberIds: inviteeIdsSchema.default([]),
});
export type CreateAlbumInput = z.infer<typeof createAlbumSchema>;

export const addAlbumMembersSchema = z.object({
  memberIds: inviteeIdsSchema.min(1),
});
