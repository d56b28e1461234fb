import { z } from 'zod';

import { createPageSchema, timestampSchema } from './common';
import { INVITE_CODE_LENGTH, inviteCodeSchema } from './friends';
import { limitSettingsSchema } from './limits';
import { lockScheduleSchema, lockSchema } from './lock';
import { userSummarySchema } from './users';

/** A link code has the format of an invite code. */
export const LINK_CODE_LENGTH = INVITE_CODE_LENGTH;
export const LINK_CODE_LIFETIME_MINUTES = 15;

export const linkCodeSchema = z.object({
  linkCode: z.string(),
  expiresAt: timestampSchema,
});
export type LinkCode = z.infer<typeof linkCodeSchema>;

export const createLinkRequestSchema = z.object({ linkCode: inviteCodeSchema });
export type CreateLinkRequestInput = z.infer<typeof createLinkRequestSchema>;

const dailyUsageSchema = z.object({ date: z.iso.date(), minutes: z.int() });
export type DailyUsage = z.infer<typeof dailyUsageSchema>;

/** All that a parent learns about a teen. The teen receives the same object. */
const parentLinkSchema = z.object({
  parent: userSummarySchema,
  teen: userSummarySchema,
  ...limitSettingsSchema.shape,
  minutesToday: z.int(),
  /** The last 7 days in the link's time zone, ending with today. */
  dailyUsage: z.array(dailyUsageSchema),
  lock: lockSchema.nullable(),
});
export type ParentLink = z.infer<typeof parentLinkSchema>;

export const parentLinkListSchema = createPageSchema(parentLinkSchema).extend({
  /** Teens whose code this parent has entered, and who have not confirmed yet. */
  pendingTeens: z.array(userSummarySchema),
});
export type ParentLinkList = z.infer<typeof parentLinkListSchema>;

/** A user's own limits. link and schedule are null without a parent. */
export const ownLimitsSchema = z.object({
  serverTime: timestampSchema,
  link: parentLinkSchema.nullable(),
  schedule: lockScheduleSchema.nullable(),
  /** The adult who has entered this teen's code. */
  pendingParent: userSummarySchema.nullable(),
});
export type OwnLimits = z.infer<typeof ownLimitsSchema>;
