import { z } from 'zod';
import { DAY, MINUTE, shift } from '@/lib/domain/time';
import { UpstreamError } from '../../net/upstream-error';
import { instant, latest } from '../shared/dates';
import { cveId } from '../shared/fields';
import { listOf, readEnvelope } from '../shared/records';

/** NVD's files hold the history, so a first run takes only the newest records. */
const FIRST_RUN = { span: 7 * DAY, records: 2000 };
/** A record's file can lag its log entry in GitHub's cache, so recent entries are read twice. */
const CACHE_LAG = 10 * MINUTE;
const MAX_QUEUED = 50_000;

const changes = listOf(z.object({ cveId }));
const log = listOf(z.object({ fetchTime: instant, new: changes, updated: changes }));

export type Backlog = {
  /** The log's entries up to this time have been queued. */
  since?: string;
  /** The ids of the records still to fetch, most urgent first. */
  queue: string[];
};

/** Adds what the delta log lists after `since` to the queue. New CVEs go before edits. */
export function queueChanges(
  text: string,
  { since, queue }: Backlog,
  now: Date,
): Backlog & { newestAt?: string } {
  const runs = readEnvelope(log, text, 'The delta log');
  const newestAt = latest(runs.map((run) => run.fetchTime));
  if (!newestAt && text.replace(/\s/g, '') !== '[]') {
    throw new UpstreamError('bad-response', 'The delta log is in an unknown format');
  }
  if (!newestAt) return { since, queue };
  const after = since ?? shift(new Date(newestAt), -FIRST_RUN.span).toISOString();
  const fresh = runs.filter((run) => run.fetchTime > after);
  const idsOf = (kind: 'new' | 'updated') => fresh.flatMap((run) => run[kind].map((c) => c.cveId));
  const ids = new Set([...idsOf('new'), ...queue, ...idsOf('updated')]);
  const settled = shift(now, -CACHE_LAG).toISOString();
  return {
    since: newestAt < settled ? newestAt : settled,
    queue: [...ids].slice(0, since ? MAX_QUEUED : FIRST_RUN.records),
    newestAt,
  };
}
