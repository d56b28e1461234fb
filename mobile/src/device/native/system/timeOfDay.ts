import moment from 'moment';

// Today could be the date of a clock change, on which some times do not exist.
const REFERENCE_DATE = '2025-01-15';

/** Converts HH:mm to the local Date that the system picker takes. */
export function convertTimeToDate(time: string): Date {
  return moment(`${REFERENCE_DATE}T${time}`).toDate();
}

export function convertDateToTime(date: Date): string {
  return moment(date).format('HH:mm');
}
