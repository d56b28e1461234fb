import { INVITE_CODE_LENGTH } from '@sameroll/contracts/friends';
import type {
  CreateProfileInput,
  Profile,
  UpdateProfileInput,
} from '@sameroll/contracts/profile';

import { generateAlphanumericCode } from '../auth/secrets';
import {
  findProfile,
  insertProfile,
  updateProfileRow,
} from '../repository/profiles';
import type { Clock } from '../utils/clock';
import { ServiceError } from '../utils/serviceError';
import { parseTimeZone } from '../utils/time';
import { calculateAge, isTeen } from './age';
import type { Dependencies } from './dependencies';

function assertAdult(clock: Clock, birthYear: number): void {
  if (isTeen(clock, birthYear)) {
    throw new ServiceError(
      'adult_required',
      `isParent requires an adult, received birthYear ${birthYear}`,
    );
  }
}

export async function findOwnProfile(
  { db, clock }: Dependencies,
  userId: string,
): Promise<Profile | null> {
  const profile = await findProfile(db, userId);
  return profile
    ? { ...profile, isTeen: isTeen(clock, profile.birthYear) }
    : null;
}

export async function getProfile(
  dependencies: Dependencies,
  userId: string,
): Promise<Profile> {
  const profile = await findOwnProfile(dependencies, userId);
  if (!profile) {
    throw new ServiceError(
      'profile_required',
      `account ${userId} has no profile`,
    );
  }
  return profile;
}

export async function createProfile(
  dependencies: Dependencies,
  userId: string,
  input: CreateProfileInput,
): Promise<Profile> {
  const { db, clock, config } = dependencies;
  const age = calculateAge(clock, input.birthYear);
  if (age < 0) {
    throw new ServiceError(
      'validation_failed',
      `birthYear must not be in the future, received ${input.birthYear}`,
    );
  }
  if (age < config.MINIMUM_AGE) {
    throw new ServiceError(
      'below_minimum_age',
      `age must be at least ${config.MINIMUM_AGE}, received ${age}`,
    );
  }
  if (input.isParent) {
    assertAdult(clock, input.birthYear);
  }
  await insertProfile(db, {
    ...input,
    id: userId,
    timeZone: parseTimeZone(input.timeZone),
    inviteCode: generateAlphanumericCode(INVITE_CODE_LENGTH),
    isDiscoverableByPhone: !isTeen(clock, input.birthYear),
    createdAt: clock.getCurrentTime(),
  });

  const profile = await findOwnProfile(dependencies, userId);
  if (!profile) {
    throw new ServiceError(
      'username_taken',
      `username ${input.username} is taken`,
    );
  }
  if (
    profile.username !== input.username ||
    profile.birthYear !== input.birthYear
  ) {
    throw new ServiceError(
      'profile_exists',
      `account ${userId} already has a different profile`,
    );
  }
  return profile;
}

export async function updateProfile(
  dependencies: Dependencies,
  userId: string,
  changes: UpdateProfileInput,
): Promise<Profile> {
  if (changes.isParent) {
    const { birthYear } = await getProfile(dependencies, userId);
    assertAdult(dependencies.clock, birthYear);
  }
  if (Object.keys(changes).length > 0) {
    const timeZone = changes.timeZone && parseTimeZone(changes.timeZone);
    await updateProfileRow(dependencies.db, userId, { ...changes, timeZone });
  }
  return getProfile(dependencies, userId);
}

export async function regenerateInviteCode(
  dependencies: Dependencies,
  userId: string,
): Promise<Profile> {
  await updateProfileRow(dependencies.db, userId, {
    inviteCode: generateAlphanumericCode(INVITE_CODE_LENGTH),
  });
  return getProfile(dependencies, userId);
}
