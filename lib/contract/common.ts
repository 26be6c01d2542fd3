import { z } from 'zod';
import { parseCveId } from '../domain/cve-id';

/** Every error code, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  invalid_code: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReply = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

export const id = z.uuid('is not a valid id');
/** An instant in UTC, as ISO 8601. */
export const instant = z.string().meta({ format: 'date-time' });
/** A calendar day, as YYYY-MM-DD. */
export const day = z.iso.date('must be a date written YYYY-MM-DD');

export const cveId = z
  .string()
  .max(60)
  .transform((text, context) => {
    const parsed = parseCveId(text);
    if (!parsed) context.addIssue({ code: 'custom', message: 'must look like CVE-2025-12345' });
    return parsed ?? z.NEVER;
  });

export const orgParams = z.object({ id });

export const MAX_PAGE_SIZE = 200;
export const pageQuery = z.object({
  cursor: z.string().max(500).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(50),
});

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** A query parameter such as `tier=P0,p1`: any letter case, with or without spaces. */
export function commaList<const Value extends string>(
  values: readonly Value[],
): z.ZodType<Value[], string> {
  return z
    .string()
    .max(200)
    .transform((text, context) =>
      text
        .split(',')
        .map((word) => word.trim().toLowerCase())
        .filter(Boolean)
        .map((word) => {
          const value = values.find((known) => known.toLowerCase() === word);
          if (!value)
            context.addIssue({ code: 'custom', message: `must be one of ${values.join(', ')}` });
          return value ?? z.NEVER;
        }),
    );
}
