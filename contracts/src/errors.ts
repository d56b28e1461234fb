import { z } from 'zod';

import { timestampSchema } from './common';

export const ERROR_STATUS_BY_CODE = {
  validation_failed: 400,
  code_incorrect: 400,
  code_expired: 400,
  image_corrupt: 400,
  self_not_allowed: 400,
  unauthenticated: 401,
  account_suspended: 403,
  adult_required: 403,
  below_minimum_age: 403,
  daily_limit_reached: 403,
  feature_disabled: 403,
  owner_required: 403,
  profile_required: 403,
  quiet_hours_active: 403,
  recipient_unavailable: 403,
  teen_required: 403,
  not_found: 404,
  invite_code_unknown: 404,
  link_code_unknown: 404,
  media_not_found: 404,
  not_friends: 404,
  address_taken: 409,
  album_full: 409,
  already_linked: 409,
  chat_read_only: 409,
  game_over: 409,
  group_full: 409,
  id_conflict: 409,
  move_not_allowed: 409,
  not_enough_snaps: 409,
  poll_closed: 409,
  profile_exists: 409,
  too_many_boosts: 409,
  username_taken: 409,
  content_deleted: 410,
  instant_unavailable: 410,
  body_too_large: 413,
  image_too_large: 413,
  unsupported_media_type: 415,
  sms_unavailable: 422,
  rate_limited: 429,
  resend_too_soon: 429,
  internal_error: 500,
  delivery_failed: 502,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_BY_CODE;

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS_BY_CODE) as ErrorCode[]),
  /** For developers. The app maps code to its own text. */
  message: z.string(),
  /** Present with daily_limit_reached and quiet_hours_active. */
  unlockAt: timestampSchema.optional(),
  /** Present with status 429. */
  retryAfterSeconds: z.number().optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
