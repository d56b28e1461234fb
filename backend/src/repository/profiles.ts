import type {
  CreateProfileInput,
  Profile,
  UpdateProfileInput,
} from '@sameroll/contracts/profile';

import type { Database } from '../db/database';

type ProfileRow = Omit<Profile, 'isTeen'>;

interface NewProfile extends CreateProfileInput {
  id: string;
  inviteCode: string;
  isDiscoverableByPhone: boolean;
  createdAt: Date;
}

export function findProfile(
  db: Database,
  userId: string,
): Promise<ProfileRow | undefined> {
  return db('profiles')
    .join('accounts', 'accounts.id', 'profiles.id')
    .where('profiles.id', userId)
    .first<ProfileRow | undefined>({
      id: 'profiles.id',
      authId: 'accounts.id',
      email: 'email',
      phone: 'phone',
      username: 'username',
      displayName: 'display_name',
      birthYear: 'birth_year',
      timeZone: 'time_zone',
      inviteCode: 'invite_code',
      isParent: 'is_parent',
      isDiscoverableByPhone: 'is_discoverable_by_phone',
      swapTab: 'swap_tab',
      defaultVisibility: 'default_visibility',
      mutedNotificationKinds: 'muted_notification_kinds',
      routePrivacySeed: 'route_privacy_seed',
      createdAt: 'profiles.created_at',
    });
}

/** Does nothing when the account has a profile or the username is taken. */
export async function insertProfile(
  db: Database,
  profile: NewProfile,
): Promise<void> {
  await db('profiles')
    .insert({
      id: profile.id,
      username: profile.username,
      display_name: profile.displayName,
      birth_year: profile.birthYear,
      time_zone: profile.timeZone,
      invite_code: profile.inviteCode,
      is_parent: profile.isParent,
      is_discoverable_by_phone: profile.isDiscoverableByPhone,
      created_at: profile.createdAt,
    })
    .onConflict()
    .ignore();
}

export async function updateProfileRow(
  db: Database,
  userId: string,
  changes: UpdateProfileInput & { inviteCode?: string },
): Promise<void> {
  // Knex skips undefined values.
  await db('profiles').where({ id: userId }).update({
    display_name: changes.displayName,
    time_zone: changes.timeZone,
    invite_code: changes.inviteCode,
    is_parent: changes.isParent,
    is_discoverable_by_phone: changes.isDiscoverableByPhone,
    swap_tab: changes.swapTab,
    default_visibility: changes.defaultVisibility,
    muted_notification_kinds: changes.mutedNotificationKinds,
  });
}
