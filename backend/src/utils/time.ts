import moment from 'moment-timezone';

import { ServiceError } from './serviceError';

export function addDuration(
  time: Date | string,
  duration: moment.DurationInputObject,
): Date {
  return moment.utc(time).add(duration).toDate();
}

export function subtractDuration(
  time: Date | string,
  duration: moment.DurationInputObject,
): Date {
  return moment.utc(time).subtract(duration).toDate();
}

export function getUtcOffsetMinutes(offsetTimestamp: string): number {
  return moment.parseZone(offsetTimestamp).utcOffset();
}

/** Returns the zone's name in its IANA spelling. */
export function parseTimeZone(timeZone: string): string {
  const zone = moment.tz.zone(timeZone);
  if (!zone?.name) {
    throw new ServiceError(
      'validation_failed',
      `timeZone must be an IANA name, received ${timeZone}`,
    );
  }
  return zone.name;
}

/** Returns YYYY-MM-DD. */
export function getLocalDate(time: Date, timeZone: string): string {
  return moment.tz(time, timeZone).format('YYYY-MM-DD');
}
