import type { Filter, Wire } from './fql';

/** One record, repeated on `count` hosts from `first`. A million rows are a few thousand runs. */
type Run = {
  serial: number;
  key: string;
  record: Wire;
  first: number;
  count: number;
  /** The hosts on which it has since changed or gone. */
  holes: Set<number>;
};

/** Where a page ended. It holds no row number, so it stays right while rows come and go. */
export type Place = { time: number; serial: number; offset: number };
export type Row = { key: string; record: Wire; host: number };
export type Selection = { filter: Filter; sortBy: string; limit: number; after?: Place };

/** Records without the time that is sorted by come last. */
const UNDATED = Number.MAX_SAFE_INTEGER;

/** The records of one of a tenant's lists, by key (a CVE, a program, an alert) and host. */
export class Table {
  private readonly runs: Run[] = [];
  private readonly byKey = new Map<string, Run[]>();

  add(key: string, record: Wire, first: number, count = 1): void {
    const run = { serial: this.runs.length, key, record, first, count, holes: new Set<number>() };
    this.runs.push(run);
    const runs = this.byKey.get(key);
    if (runs) runs.push(run);
    else this.byKey.set(key, [run]);
  }

  /** Takes a host's record out, and returns it. */
  take(key: string, host: number): Wire | undefined {
    const run = this.byKey.get(key)?.find((candidate) => holds(candidate, host));
    run?.holes.add(host);
    return run?.record;
  }

  rowsOf(host: number): Row[] {
    return this.runs
      .filter((run) => holds(run, host))
      .map(({ key, record }) => ({ key, record, host }));
  }

  select({ filter, sortBy, limit, after }: Selection): {
    rows: Row[];
    total: number;
    next?: Place;
  } {
    const matching = this.runs
      .filter((run) => run.holes.size < run.count && filter(run.record))
      .map((run) => ({ run, time: Date.parse(String(run.record[sortBy])) || UNDATED }))
      .sort((a, b) => a.time - b.time);
    const total = matching.reduce((sum, { run }) => sum + run.count - run.holes.size, 0);
    const rows: Row[] = [];
    for (const { run, time } of matching) {
      const order = after ? time - after.time || run.serial - after.serial : 1;
      if (order < 0) continue;
      for (let offset = after && order === 0 ? after.offset : 0; offset < run.count; offset++) {
        const host = run.first + offset;
        if (run.holes.has(host)) continue;
        if (rows.length === limit)
          return { rows, total, next: { time, serial: run.serial, offset } };
        rows.push({ key: run.key, record: run.record, host });
      }
    }
    return { rows, total };
  }
}

function holds({ first, count, holes }: Run, host: number): boolean {
  return host >= first && host < first + count && !holes.has(host);
}
