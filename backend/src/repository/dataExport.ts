import { type Database, queryRows } from '../db/database';

const TAKEN_AT_SQL =
  'format_offset_timestamp(snaps.taken_at, snaps.utc_offset_minutes)';
// Starts with the local capture date, so that a file browser sorts the photos by day.
const PHOTO_PATH_SQL = `'photos/' || left(${TAKEN_AT_SQL}, 10) || '_' || snaps.id || '.jpg'`;

/** Each statement selects only what the user wrote, never another member's words. */
const SQL_BY_SECTION = {
  posts: `
    select posts.id, caption, visibility, posts.created_at as "createdAt",
      ${TAKEN_AT_SQL} as "takenAt", ${PHOTO_PATH_SQL} as photo, workout_id as "workoutId"
    from posts left join snaps on snaps.id = posts.snap_id
    where author_id = :userId and deleted_at is null order by posts.created_at`,
  comments: `
    select id, post_id as "postId", body, created_at as "createdAt" from comments
    where user_id = :userId and deleted_at is null order by created_at`,
  boosts: `
    select post_id as "postId", emoji, created_at as "createdAt" from boosts
    where user_id = :userId order by created_at`,
  messages: `
    select messages.id, chat_id as "chatId", kind, text, ${PHOTO_PATH_SQL} as photo,
      polls.question, polls.options, messages.created_at as "createdAt"
    from messages
    left join snaps on snaps.id = messages.snap_id
    left join polls on polls.message_id = messages.id
    where sender_id = :userId and deleted_at is null order by chat_id, sequence_number`,
};

type ExportSection = keyof typeof SQL_BY_SECTION;

export const EXPORT_SECTIONS = Object.keys(SQL_BY_SECTION) as ExportSection[];

export function findSectionRows(
  db: Database,
  userId: string,
  section: ExportSection,
): Promise<object[]> {
  return queryRows(db, SQL_BY_SECTION[section], { userId });
}

export function findOwnPhotos(
  db: Database,
  userId: string,
): Promise<{ mediaKey: string; path: string }[]> {
  return queryRows(
    db,
    `select media_key as "mediaKey", ${PHOTO_PATH_SQL} as path from snaps
    where owner_id = :userId order by taken_at`,
    { userId },
  );
}

export function findOwnWorkoutIds(
  db: Database,
  userId: string,
): Promise<string[]> {
  return db('workouts').where({ owner_id: userId }).pluck<string[]>('id');
}

export async function findWorkoutWithRoute(
  db: Database,
  workoutId: string,
): Promise<object | null> {
  const [workout] = await queryRows<object>(
    db,
    `select id, type, format_offset_timestamp(started_at, utc_offset_minutes) as start,
      duration_seconds as "durationSeconds", distance_m as "distanceM", route
    from workouts where id = :workoutId`,
    { workoutId },
  );
  return workout ?? null;
}
