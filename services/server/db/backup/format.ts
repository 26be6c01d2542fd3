import { z } from 'zod';

/**
 * A backup is gzipped JSON Lines: a header, batches of rows with parents before children, and a
 * footer. Rows are PostgreSQL record literals for the schema that the header's migrations build,
 * so a later release restores into that schema and then migrates it.
 */
export const header = z.object({
  format: z.literal('vuln-intel-backup'),
  version: z.literal(1),
  migrations: z.array(z.string()).min(1),
});

export const batch = z.object({
  table: z.string(),
  /** The organization, for a tenant table. */
  org: z.uuid().nullable(),
  rows: z.array(z.string()),
});

export const footer = z.object({
  counts: z.record(z.string(), z.number()),
  sequences: z.record(z.string(), z.string()),
});

export type Line = z.infer<typeof header | typeof batch | typeof footer>;

/** Rows per table. */
export type Counts = Record<string, number>;
