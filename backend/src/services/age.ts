import { TEEN_MAX_AGE } from '@sameroll/contracts/profile';

import type { Clock } from '../utils/clock';

export function calculateAge(clock: Clock, birthYear: number): number {
  return clock.getCurrentTime().getUTCFullYear() - birthYear;
}

export function getEarliestTeenBirthYear(clock: Clock): number {
  return clock.getCurrentTime().getUTCFullYear() - TEEN_MAX_AGE;
}

export function isTeen(clock: Clock, birthYear: number): boolean {
  return birthYear >= getEarliestTeenBirthYear(clock);
}
