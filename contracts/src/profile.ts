import { z } from 'zod';

import { idSchema, timestampSchema, timeZoneSchema } from './common';
import { notificationKindSchema } from './notifications';
import { createLineSchema } from './text';
import { usernameSchema, userSummarySchema } from './users';
import { defaultVisibilitySchema } from './visibility';

export const DISPLAY_NAME_MAX_LENGTH = 40;
export const TEEN_MAX_AGE = 18;

const displayNameSchema = createLineSchema(DISPLAY_NAME_MAX_LENGTH);

export const swapTabSchema = z.enum(['albums', 'workouts']);
export type SwapTab = z.infer<typeof swapTabSchema>;

const preferencesSchema = z.object({
  isParent: z.boolean(),
  swapTab: swapTabSchema,
  defaultVisibility: defaultVisibilitySchema,
  timeZone: timeZoneSchema,
  isDiscoverableByPhone: z.boolean(),
  mutedNotificationKinds: z
    .array(notificationKindSchema)
    .max(notificationKindSchema.options.length),
});

/** Sent to its owner only. */
export const profileSchema = z.object({
  ...userSummarySchema.shape,
  ...preferencesSchema.shape,
  authId: idSchema,
  email: z.string().nullable(),
  phone: z.string().nullable(),
  birthYear: z.int(),
  isTeen: z.boolean(),
  inviteCode: z.string(),
  /** A random value that offsets the privacy zones of this user's shared routes. */
  routePrivacySeed: z.string(),
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const createProfileSchema = z.object({
  username: usernameSchema,
  displayName: displayNameSchema,
  birthYear: z.int().min(1900).max(2199),
  timeZone: timeZoneSchema,
  isParent: z.boolean().default(false),
});
export type CreateProfileInput = z.infer<typeof createProfileSchema>;

export const updateProfileSchema = z
  .strictObject({ ...preferencesSchema.shape, displayName: displayNameSchema })
  .partial();
export type UpdateProfileInput = z.infer<typeof updateProfileSchema>;
