import type { z } from 'zod';
import type { Page } from '@/lib/contract/common';
import { ApiError } from '../errors';
import { toJson } from './json';

/** The sort key inside a list's cursor; null for the first page. `key` must bound every value. */
export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | null {
  if (!cursor) return null;
  try {
    return key.parse(JSON.parse(toJson(JSON.parse(Buffer.from(cursor, 'base64url').toString()))));
  } catch {
    throw new ApiError(
      'invalid_request',
      'cursor is not one that this list gave; start again without it',
    );
  }
}

/** Turns rows fetched with `limit + 1` into a page. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
  itemOf: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(itemOf),
    nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}
