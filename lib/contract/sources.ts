import { z } from 'zod';
import { SOURCE_IDS } from '../domain/vocabulary';
import { instant, pageOf } from './common';
import { route } from './route';

export const sourceId = z.enum(SOURCE_IDS);

export const sourceStatus = z.object({
  id: sourceId,
  name: z.string(),
  kind: z.enum(['records', 'exploitation', 'news']),
  homepage: z.string(),
  /** The notice that the publisher's terms ask for. */
  credit: z.string(),
  /** `pending` until the first complete read; `stale` when reads succeed but bring nothing new. */
  status: z.enum(['pending', 'ok', 'stale', 'failing']),
  lastSuccessAt: instant.nullable(),
  /** The date of its newest record. */
  newestAt: instant.nullable(),
  /** Why the last read failed. */
  error: z.string().nullable(),
  nextPollAt: instant.nullable(),
  staleAfterDays: z.number(),
  /** Malformed records in the last read that brought any records. */
  rejectedRecords: z.number(),
  /** Set while a long read is unfinished; `done` runs from 0 to 1. */
  progress: z.object({ label: z.string(), done: z.number() }).nullable(),
});
export type SourceStatus = z.infer<typeof sourceStatus>;

export const listSources = route({
  method: 'GET',
  path: '/sources',
  summary: 'The state of each public source',
  access: 'user',
  reply: pageOf(sourceStatus),
});
