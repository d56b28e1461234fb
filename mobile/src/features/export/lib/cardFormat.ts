import moment from 'moment';

/** The size of an Instagram story. */
export const CARD_PIXEL_SIZE = { width: 1080, height: 1920 };
export const CARD_ASPECT_RATIO = CARD_PIXEL_SIZE.width / CARD_PIXEL_SIZE.height;

/** The time and date where the photo was taken, whatever the device's zone is now. */
export function formatCardStamp(takenAt: string): {
  time: string;
  date: string;
} {
  const localTime = moment.parseZone(takenAt);
  return {
    time: localTime.format('HH:mm'),
    date: localTime.format('ddd D MMM YYYY'),
  };
}
