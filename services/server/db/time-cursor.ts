import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { id } from '@/lib/contract/common';
import { readCursor } from './cursor';

const timeKey = z.tuple([z.iso.datetime().transform((text) => new Date(text)), id]);

/** The rows after the cursor, in a list ordered by `column` and then id, newest first. */
export function olderThan(column: string, cursor: string | undefined): RawBuilder<boolean> {
  const after = readCursor(cursor, timeKey);
  return after ? sql`(${sql.id(column)}, id) < (${sql.join(after)})` : sql`true`;
}
