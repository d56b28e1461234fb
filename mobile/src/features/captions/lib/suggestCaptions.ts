import moment from 'moment';

import {
  GENERAL_PHRASES,
  TIME_OF_DAY_PHRASES,
  WEEKDAY_PHRASES,
  WORKOUT_PHRASES,
} from './phraseBank';

const DAYS_PER_WEEK = 7;

type CaptionSuggestions = [string, string, string];

export interface CaptionContext {
  /** ISO 8601 with the UTC offset of the capture, which gives the local weekday and hour. */
  takenAt: string;
  workoutType?: keyof typeof WORKOUT_PHRASES;
  /** Phrases to avoid, least recently suggested first. */
  recentCaptions?: readonly string[];
}

/**
 * Returns one phrase for the weekday, one for the time of day, and one for the workout or of a
 * general kind. Each weekday starts in its own seventh of a phrase list, so days of one week differ
 * even without recentCaptions.
 */
export function suggestCaptions({
  takenAt,
  workoutType,
  recentCaptions = [],
}: CaptionContext): CaptionSuggestions {
  const localTime = moment.parseZone(takenAt);
  const usedCaptions = [...recentCaptions];

  function rotatePhrases(phrases: readonly string[]): string[] {
    const phrasesPerDay = Math.floor(phrases.length / DAYS_PER_WEEK);
    const startIndex =
      phrasesPerDay > 0
        ? localTime.day() * phrasesPerDay + (localTime.minute() % phrasesPerDay)
        : localTime.isoWeek() % phrases.length;
    return [...phrases.slice(startIndex), ...phrases.slice(0, startIndex)];
  }

  /** Takes the first unused phrase, then an unused general one, then the least recently used. */
  function selectPhrase(phrases: readonly string[] = GENERAL_PHRASES): string {
    const phrase = [
      ...rotatePhrases(phrases),
      ...rotatePhrases(GENERAL_PHRASES),
    ].reduce((best, candidate) =>
      usedCaptions.lastIndexOf(candidate) < usedCaptions.lastIndexOf(best)
        ? candidate
        : best,
    );
    usedCaptions.push(phrase);
    return phrase;
  }

  const period = TIME_OF_DAY_PHRASES.filter(
    ({ startHour }) => startHour <= localTime.hour(),
  ).pop();
  return [
    selectPhrase(WEEKDAY_PHRASES[localTime.day()]),
    selectPhrase(period?.phrases),
    selectPhrase(workoutType && WORKOUT_PHRASES[workoutType]),
  ];
}
