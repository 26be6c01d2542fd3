import { MINUTE, shift } from '@/lib/domain/time';
import type { Rejected } from '../../net/io';
import { UpstreamError } from '../../net/upstream-error';
import { instant } from '../records';
import { CursorExpired, type Call, type FalconApi, type Reply } from './api';

/** Falcon indexes a change some time after it is stamped, and its clock is not ours. */
const OVERLAP_MS = 5 * MINUTE;
const MAX_STALLED_RESTARTS = 2;
/** The share of a list that may be replaced behind the cursor during a read. */
const CHURN = 0.001;

/** A list that is paged by an `after` cursor. */
export type List = {
  orderedBy: string;
  /** Whether every record has that time, so that a read can go on from it when its cursor expires. */
  resumable: boolean;
  /** Whether a changed record moves to the end, so that a whole read meets all that `total` counts. */
  changesComeLast: boolean;
  pageSize: number;
  call(page: { filter: string; sort: string; limit: number; after?: string }): Call;
};

/** `total` is given with the first page. `missing` stands for records that were counted and not sent. */
export type RawPage = { records: unknown[]; total?: number; missing: Rejected[] };

/** The filter term for a time at or after `date`, cut to whole seconds. */
function notBefore(field: string, date: Date): string {
  return `${field}:>='${date.toISOString().slice(0, 19)}Z'`;
}

export function changedSince(field: string, since: Date): string {
  return notBefore(field, shift(since, -OVERLAP_MS));
}

export function anyOf(field: string, values: string[]): string {
  return `${field}:[${values.map((value) => `'${value}'`).join(',')}]`;
}

export function endedEarly(scope: string, read: number, total: number): UpstreamError {
  return new UpstreamError(
    'bad-response',
    `Falcon ended its ${scope} list after ${read} of ${total} records`,
  );
}

function pageCall(list: List, terms: string[], limit: number, after?: string): Call {
  const sort = `${list.orderedBy}|asc`;
  return list.call({ filter: terms.join('+'), sort, limit, ...(after && { after }) });
}

export function probeList(api: FalconApi, list: List, terms: string[]): Promise<Reply> {
  return api.call(pageCall(list, terms, 1));
}

/** Follows one cursor to its end, fetching each page while the one before it is being stored. */
async function* follow(api: FalconApi, list: List, terms: string[]): AsyncGenerator<RawPage> {
  const first = pageCall(list, terms, list.pageSize);
  let pending: Promise<Reply> | undefined = api.call(first);
  let [read, expected, previous] = [0, Infinity, ''];
  while (pending) {
    const { resources, total, after }: Reply = await pending;
    const isEmpty: boolean = resources.length === 0;
    // The list is live, so the lowest total is all that can be required. A closing page says 0.
    if (total !== undefined && (!isEmpty || read === 0)) expected = Math.min(expected, total);

    const mark = JSON.stringify([resources[0], resources.at(-1)]);
    if (!isEmpty && mark === previous) {
      // The last page can carry a cursor too, and a repeat of that page loses nothing.
      if (read >= expected) return;
      throw new UpstreamError('bad-response', `Falcon sent the same ${first.scope} page twice`);
    }
    previous = mark;
    read += resources.length;

    pending = after && !isEmpty ? api.call(pageCall(list, terms, list.pageSize, after)) : undefined;
    // It is awaited in the next round, unless the reader stops first.
    pending?.catch(() => {});
    const slack = list.changesComeLast ? 0 : Math.floor(expected * CHURN);
    const isShort = !pending && Number.isFinite(expected) && read + slack < expected;
    const missing = isShort ? [{ ref: '', reason: `only ${read} of ${expected} were sent` }] : [];
    if (!isEmpty) yield { records: resources, total, missing };
    if (isShort && (isEmpty || list.changesComeLast)) throw endedEarly(first.scope, read, expected);
  }
}

function lastTime(records: unknown[], field: string): string | undefined {
  const timeOf = (record: unknown) =>
    instant.safeParse((record as Record<string, unknown> | null)?.[field]).data;
  return timeOf(records.findLast(timeOf));
}

/** Every record that matches all `terms`. After an expired cursor, some come a second time. */
export async function* readList(
  api: FalconApi,
  list: List,
  terms: string[],
): AsyncGenerator<RawPage> {
  let reached = '';
  let [pages, stalls] = [0, 0];
  while (stalls <= MAX_STALLED_RESTARTS) {
    const [from, pagesBefore] = [reached, pages];
    try {
      const resume = from ? [notBefore(list.orderedBy, new Date(from))] : [];
      for await (const { records, total, missing } of follow(api, list, [...terms, ...resume])) {
        if (list.resumable) reached = lastTime(records, list.orderedBy) ?? reached;
        yield { records, total: pages++ === 0 ? total : undefined, missing };
      }
      // A restart meets at least the last record read, so an empty one is not the list's end.
      if (pages === 0 || pages > pagesBefore) return;
    } catch (error) {
      if (!(error instanceof CursorExpired)) throw error;
    }
    stalls = reached > from ? 0 : stalls + 1;
  }
  throw new CursorExpired();
}
