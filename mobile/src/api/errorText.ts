import { ALBUM_MAX_MEMBER_COUNT } from '@sameroll/contracts/albums';
import { CODE_RESEND_DELAY_SECONDS } from '@sameroll/contracts/auth';
import { GROUP_MAX_MEMBER_COUNT } from '@sameroll/contracts/chats';

import { RequestError, type RequestErrorCode } from './RequestError';

const GENERAL_ERROR_TEXT = 'Something went wrong. Try again.';

export const ERROR_TEXT_BY_CODE: Record<RequestErrorCode, string> = {
  account_suspended: 'This account has been suspended.',
  address_taken: 'Another Sameroll account already uses that.',
  adult_required: 'Only an adult can use parent mode.',
  album_full: `Albums hold up to ${ALBUM_MAX_MEMBER_COUNT} people`,
  already_linked: 'This account is already linked to a parent.',
  below_minimum_age: "You're not old enough for Sameroll yet.",
  body_too_large: "That's too large to send.",
  chat_read_only: "You can't send messages in this chat any more.",
  code_expired: 'That code has expired. Ask for a new one.',
  code_incorrect: "That code isn't right. Check it and try again.",
  content_deleted: 'This was deleted.',
  daily_limit_reached: "That's all your Sameroll time for today.",
  delivery_failed:
    "We couldn't send the code. Check what you typed and try again.",
  feature_disabled: 'Your parent has turned this off.',
  game_over: 'This game has ended.',
  group_full: `Groups hold up to ${GROUP_MAX_MEMBER_COUNT} people`,
  id_conflict: 'This has already been shared.',
  image_corrupt: "This photo is damaged and can't be sent.",
  image_too_large: 'This photo is too large to send.',
  instant_unavailable: 'This Instant is gone.',
  internal_error: GENERAL_ERROR_TEXT,
  invite_code_unknown: "We couldn't find anyone with that code.",
  link_code_unknown: "That code isn't right, or it has expired.",
  media_not_found: "This photo isn't available any more.",
  move_not_allowed: "That move isn't possible right now.",
  network_unavailable: 'Needs a connection',
  not_enough_snaps:
    'At least two people here need an "All friends" post that everyone in the group can see.',
  not_found: "This isn't available any more.",
  not_friends: 'You need to be friends to do that.',
  owner_required: 'Only the person who started this can do that.',
  poll_closed: 'This poll has closed.',
  profile_exists: 'This account is already set up. Sign in again to continue.',
  profile_required: 'Finish setting up your account first.',
  quiet_hours_active: "It's quiet hours right now.",
  rate_limited: 'Too many tries. Wait a while, then try again.',
  recipient_unavailable: "Can't send this right now",
  resend_too_soon: `We just sent you a code. Give it ${CODE_RESEND_DELAY_SECONDS} seconds.`,
  self_not_allowed: "That's you!",
  service_unavailable: 'Sameroll is busy. Try again in a moment.',
  sms_unavailable: "We can't send text messages. Use your e-mail instead.",
  teen_required: 'Only a teen can link a parent.',
  too_many_boosts: "That's all the boosts you can add to one post.",
  unauthenticated: 'Sign in again to continue.',
  unsupported_media_type: "This kind of photo can't be sent.",
  username_taken: 'That username is taken.',
  validation_failed:
    "Something in that doesn't look right. Check it and try again.",
};

/** What the user reads about any failure. */
export function getErrorText(error: unknown): string {
  return error instanceof RequestError
    ? ERROR_TEXT_BY_CODE[error.code]
    : GENERAL_ERROR_TEXT;
}
