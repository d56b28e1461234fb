import type { UpdateLimitsInput } from '@sameroll/contracts/limits';
import { getEpochMinute } from '@sameroll/contracts/lock';
import type { LinkCode, OwnLimits } from '@sameroll/contracts/parents';
import moment from 'moment-timezone';

import type { InjectableBackend } from './testBackend';
import { requireSuccess } from './testClient';
import {
  createTestUser,
  type TestUser,
  type TestUserOptions,
} from './testUser';

const TEEN_AGE = 15;

export interface TestFamily {
  teen: TestUser;
  parent: TestUser;
}

export function createTestTeen(
  backend: InjectableBackend,
  options: TestUserOptions = {},
): Promise<TestUser> {
  const birthYear = backend.clock.getCurrentTime().getUTCFullYear() - TEEN_AGE;
  return createTestUser(backend, { birthYear, ...options });
}

export async function createLinkCode(teen: TestUser): Promise<string> {
  return (await requireSuccess(teen.post<LinkCode>('/link-codes'))).linkCode;
}

/** The parent enters the teen's code. The teen has yet to confirm. */
export async function requestLink({ teen, parent }: TestFamily): Promise<void> {
  const linkCode = await createLinkCode(teen);
  await requireSuccess(parent.post('/link-requests', { linkCode }));
}

export async function linkParent({ teen, parent }: TestFamily): Promise<void> {
  await requestLink({ teen, parent });
  await requireSuccess(teen.post(`/link-requests/${parent.id}/confirm`));
}

export async function setLimits(
  { teen, parent }: TestFamily,
  limits: UpdateLimitsInput,
): Promise<void> {
  await requireSuccess(parent.patch(`/parent-links/${teen.id}`, limits));
}

/** A teen named Sam who is linked to a parent named Elena. The link's time zone is UTC unless limits has one. */
export async function createTestFamily(
  backend: InjectableBackend,
  limits: UpdateLimitsInput = {},
): Promise<TestFamily> {
  const family = {
    teen: await createTestTeen(backend, { displayName: 'Sam' }),
    parent: await createTestUser(backend, {
      displayName: 'Elena',
      isParent: true,
    }),
  };
  await linkParent(family);
  await setLimits(family, limits);
  return family;
}

/** Sets quiet hours from an hour ago to an hour from now. */
export function lockTeen(
  backend: InjectableBackend,
  family: TestFamily,
): Promise<void> {
  const currentTime = moment.utc(backend.clock.getCurrentTime());
  return setLimits(family, {
    timeZone: 'UTC',
    quietStart: currentTime.clone().subtract(1, 'hour').format('HH:mm'),
    quietEnd: currentTime.clone().add(1, 'hour').format('HH:mm'),
  });
}

export function unlockTeen(family: TestFamily): Promise<void> {
  return setLimits(family, { quietStart: null, quietEnd: null });
}

/** The minuteCount whole minutes before time. */
export function listMinutesBefore(
  time: Date | string,
  minuteCount: number,
): number[] {
  const firstMinute = getEpochMinute(new Date(time).getTime()) - minuteCount;
  return Array.from({ length: minuteCount }, (_, index) => firstMinute + index);
}

/** Reports the minuteCount minutes before endTime as used, and returns the resulting limits. */
export async function reportUsage(
  backend: InjectableBackend,
  teen: TestUser,
  minuteCount: number,
  endTime: Date | string = backend.clock.getCurrentTime(),
): Promise<OwnLimits> {
  await requireSuccess(
    teen.post('/usage', {
      sentAt: backend.clock.getCurrentTime().toISOString(),
      epochMinutes: listMinutesBefore(endTime, minuteCount),
    }),
  );
  return requireSuccess(teen.get<OwnLimits>('/limits'));
}
