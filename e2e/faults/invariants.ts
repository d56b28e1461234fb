import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { type Database, queryRows } from '@sameroll/backend/db/database';
import { RENDITION_NAMES_BY_PURPOSE } from '@sameroll/backend/storage/mediaStore';
import type { MediaPurpose } from '@sameroll/contracts/media';
import type { TestBackend } from '@sameroll/dev/testing/testBackend';
import { getImageLabel, readImageLabel } from '@sameroll/dev/testing/testMedia';
import sharp from 'sharp';

import type { Phone } from './phone';
import type { Write } from './Workload';

const STORED_WRITES_SQL = `
  select 'text ' || text as key from messages where kind = 'text'
  union all select 'snap ' || snap_id from messages where kind = 'snap'
  union all select 'comment ' || body from comments
  union all select 'post ' || caption from posts
  union all select 'albumSnap ' || snap_id from album_snaps`;

export async function checkWrites(db: Database, writes: Write[]) {
  const rows = await queryRows<{ key: string; count: number }>(
    db,
    `select key, count(*) from (${STORED_WRITES_SQL}) stored group by key`,
    {},
  );
  const countByKey = new Map(rows.map(({ key, count }) => [key, count]));
  const storedCounts = writes.map(
    ({ kind, id }) => countByKey.get(`${kind} ${id}`) ?? 0,
  );
  return {
    lostWrites: storedCounts.filter(count => count === 0).length,
    doubledWrites: storedCounts.filter(count => count > 1).length,
  };
}

/** Compares each phone's threads with the database, in order, and with the other members' copies. */
export async function countDivergentThreads(
  db: Database,
  phones: Phone[],
): Promise<number> {
  let divergentCount = 0;
  for (const chatId of new Set(phones.flatMap(phone => phone.chatIds))) {
    const storedMessages = await db('messages')
      .where({ chat_id: chatId })
      .orderBy('sequence_number')
      .select('id', 'revision');
    const threads = await Promise.all(
      phones
        .filter(phone => phone.chatIds.includes(chatId))
        .map(phone => phone.loadWholeThread(chatId)),
    );
    divergentCount += threads.filter(
      thread =>
        !isDeepStrictEqual(thread, threads[0]) ||
        !isDeepStrictEqual(
          thread.map(({ id, revision }) => ({ id, revision })),
          storedMessages,
        ),
    ).length;
  }
  return divergentCount;
}

/** Decodes every rendition of every media row. */
export async function countUnreadableFiles({
  db,
  mediaStore,
}: TestBackend): Promise<number> {
  const rows = await db('media').select<
    { key: string; purpose: MediaPurpose }[]
  >('key', 'purpose');
  let unreadableCount = 0;
  for (const { key, purpose } of rows) {
    const results = await Promise.allSettled(
      RENDITION_NAMES_BY_PURPOSE[purpose].map(async name =>
        sharp(await mediaStore.readRendition(key, name))
          .raw()
          .toBuffer(),
      ),
    );
    unreadableCount += results.filter(
      ({ status }) => status === 'rejected',
    ).length;
  }
  return unreadableCount;
}

/** Counts the renditions that show another photo than the one taken for their write. */
export async function countMismatchedPhotos(
  { db, mediaStore }: TestBackend,
  writes: Write[],
): Promise<number> {
  const snaps = await queryRows<{ id: string; mediaKey: string }>(
    db,
    'select id, media_key as "mediaKey" from snaps where id = any(:snapIds)',
    { snapIds: writes.map(write => write.id) },
  );
  let mismatchCount = 0;
  for (const { id, mediaKey } of snaps) {
    for (const name of RENDITION_NAMES_BY_PURPOSE.snap) {
      const image = await mediaStore.readRendition(mediaKey, name);
      if ((await readImageLabel(image)) !== getImageLabel(id)) {
        mismatchCount += 1;
      }
    }
  }
  return mismatchCount;
}

/** Every Instant of a run has expired by its end. */
export async function countInstantFiles({
  config,
}: TestBackend): Promise<number> {
  return (await readdir(path.join(config.MEDIA_DIRECTORY, 'instants'))).length;
}

/** A chat's revision counts its messages, plus one for each expiry and each reveal. */
export async function countChatsWithRepeatedEffects(
  db: Database,
): Promise<number> {
  const rows = await queryRows(
    db,
    `select from chats where revision > (
      select count(*) + count(*) filter (where kind in ('instant', 'game'))
      from messages where chat_id = chats.id
    )`,
    {},
  );
  return rows.length;
}
