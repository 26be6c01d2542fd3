import { z } from 'zod';
import type { Rejected } from '../../net/io';
import { UpstreamError } from '../../net/upstream-error';

/** When this many records come and none can be read, the format has changed. */
const ALL_BAD_FROM = 3;

function reasonOf(error: z.ZodError | SyntaxError): string {
  if (error instanceof SyntaxError) return 'not valid JSON';
  const [issue] = error.issues;
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}

function refOf(record: unknown, index: number): string {
  const text = typeof record === 'string' ? record : (JSON.stringify(record) ?? '');
  return /CVE-\d{4}-\d{4,19}/.exec(text)?.[0] ?? `record ${index + 1}`;
}

/**
 * Turns each record into items. One on which `read` throws a schema or JSON error is rejected,
 * and the others are kept.
 */
export function readRecords<Raw, Item>(
  records: readonly Raw[],
  read: (record: Raw) => Item | Item[],
): { items: Item[]; rejected: Rejected[] } {
  const rejected: Rejected[] = [];
  const items = records.flatMap((record, index) => {
    try {
      return read(record);
    } catch (error) {
      if (!(error instanceof z.ZodError || error instanceof SyntaxError)) throw error;
      rejected.push({ ref: refOf(record, index), reason: reasonOf(error) });
      return [];
    }
  });
  if (rejected.length === records.length && records.length >= ALL_BAD_FROM) {
    throw new UpstreamError('bad-response', `No record could be read (${rejected[0]?.reason})`);
  }
  return { items, rejected };
}

/** Reads the JSON around the records. If that is wrong, the whole reply is. */
export function readEnvelope<T>(schema: z.ZodType<T>, text: string, what: string): T {
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    if (!(error instanceof z.ZodError || error instanceof SyntaxError)) throw error;
    throw new UpstreamError(
      'bad-response',
      `${what} is cut off or in an unknown format (${text.trim() ? reasonOf(error) : 'empty'})`,
    );
  }
}

/** A list inside a record. It may be missing, and a bad entry costs only that entry. */
export function listOf<T>(entry: z.ZodType<T>): z.ZodType<T[]> {
  return z
    .array(entry.nullable().catch(null))
    .nullish()
    .transform((entries) => entries?.filter((value) => value !== null) ?? []);
}
