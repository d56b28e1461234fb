import { idSchema, type Page } from '@sameroll/contracts/common';
import { z } from 'zod';

import { ServiceError } from './serviceError';

/** The sort key of the last row of a page. It stays valid when that row is deleted. */
export interface Cursor {
  time: string;
  id: string;
}

const NIL_ID = '00000000-0000-0000-0000-000000000000';
export const NEWEST_FIRST_START: Cursor = { time: 'infinity', id: NIL_ID };

// PostgreSQL has no year 0000.
const cursorSchema = z.object({
  time: z.iso.datetime({ precision: 3 }).regex(/^[12]/),
  id: idSchema,
});

export function encodeCursor({ time, id }: Cursor): string {
  return Buffer.from(`${time} ${id}`).toString('base64url');
}

export function decodeCursor(text: string | undefined): Cursor {
  if (!text) {
    return NEWEST_FIRST_START;
  }
  const [time, id] = Buffer.from(text, 'base64url').toString().split(' ');
  const result = cursorSchema.safeParse({ time, id });
  if (!result.success) {
    throw new ServiceError(
      'validation_failed',
      'cursor must be the nextCursor of an earlier page',
    );
  }
  return result.data;
}

/** Expects up to pageSize + 1 rows; the extra row shows that another page exists. */
export function buildPage<Row>(
  rows: Row[],
  pageSize: number,
  getCursor: (row: Row) => Cursor,
): Page<Row> {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  if (rows.length <= pageSize || !lastItem) {
    return { items, nextCursor: null };
  }
  return { items, nextCursor: encodeCursor(getCursor(lastItem)) };
}

export function buildSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
