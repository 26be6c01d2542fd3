import { DAY, MINUTE, shift } from '@/lib/domain/time';
import { latest } from '../shared/dates';
import { readRecords } from '../shared/records';
import type { SourceIo } from '../source';
import { fetchPage } from './api';
import type { NvdCursor, NvdPage, Run, Window } from './cursor';
import { readNvdRecord } from './schema';

/** With the overlap, this stays under the API's limit of 120 days. */
const LONGEST_WINDOW = 119 * DAY;
/** A change can become visible later than its own time. */
const OVERLAP = 30 * MINUTE;
/** The API sometimes answers "no records" wrongly, so a past window must say so this often. */
const EMPTY_READS_TO_BELIEVE = 3;

const moved = (instant: string, ms: number) => shift(new Date(instant), ms).toISOString();

/** Cuts a span into windows that the API accepts, oldest first. */
function windowsOver(from: string, to: string): Window[] {
  const windows: Window[] = [];
  for (let start = from; start < to; start = moved(start, LONGEST_WINDOW)) {
    const end = moved(start, LONGEST_WINDOW);
    windows.push({ start: moved(start, -OVERLAP), end: end < to ? end : to });
  }
  return windows;
}

/** Reads a window to its end. `save` gives the cursor's change after each page. */
async function* readWindow(
  io: SourceIo,
  run: Run,
  from: Window,
  save: (window: Window, done: boolean) => Partial<NvdCursor>,
): AsyncGenerator<NvdPage> {
  for (let window = from, done = false; !done;) {
    const { total, records } = await fetchPage(io, window);
    const { items, rejected } = readRecords(records, readNvdRecord);
    const newest = latest([window.newest, ...items.map((claim) => claim.updatedAt)]);
    // A record that changes again leaves the window, and the later ones move up past our place.
    const left = (window.total ?? 0) - total;
    const index = Math.max(0, (window.index ?? 0) + (left > 0 ? -left : records.length));
    done = index >= total;
    window = { ...window, index, total, newest };
    const progress = done ? undefined : { label: 'Changed CVEs', done: index / total };
    yield run.page(save(window, done), { claims: items, rejected, newestAt: newest, progress });
  }
}

/** The watermark goes to the newest change received, so a wrongly empty reply cannot move it. */
function readHead(io: SourceIo, run: Run, head: Window): AsyncGenerator<NvdPage> {
  return readWindow(io, run, head, (window, done) => {
    const { covered } = run.cursor;
    if (!done || !covered) return { head: window };
    const reached = window.newest && (window.newest < window.end ? window.newest : window.end);
    const to = latest([covered.to, reached]) ?? covered.to;
    return { head: undefined, covered: { ...covered, to } };
  });
}

/** Reads what has changed since the watermark. What lies too far back is left to `readGaps`. */
export async function* readNewChanges(io: SourceIo, run: Run): AsyncGenerator<NvdPage> {
  if (run.cursor.head) yield* readHead(io, run, run.cursor.head);
  const now = io.now().toISOString();
  const origin = run.cursor.oldestFile ?? moved(now, -LONGEST_WINDOW);
  const { from, to } = run.cursor.covered ?? { from: origin, to: origin };
  const older = windowsOver(to, now);
  // There is no window when NVD's clock is ahead of ours.
  const head = older.pop() ?? { start: moved(now, -OVERLAP), end: now };
  run.cursor = {
    ...run.cursor,
    covered: { from, to: moved(head.start, OVERLAP) },
    gaps: [...run.cursor.gaps, ...older],
  };
  yield* readHead(io, run, head);
}

/** Reads the past windows: after a long stop, or back to a file older than the others. */
export async function* readGaps(io: SourceIo, run: Run): AsyncGenerator<NvdPage> {
  const { covered, oldestFile, gaps } = run.cursor;
  if (covered && oldestFile && oldestFile < covered.from) {
    yield run.page({
      covered: { ...covered, from: oldestFile },
      gaps: [...windowsOver(oldestFile, covered.from), ...gaps],
    });
  }
  for (const gap of run.cursor.gaps.toReversed()) {
    const others = run.cursor.gaps.filter((other) => other !== gap);
    yield* readWindow(io, run, gap, (window, done) => {
      if (!done) return { gaps: [...others, window] };
      const emptyReads = (gap.emptyReads ?? 0) + 1;
      const settled = window.total !== 0 || emptyReads >= EMPTY_READS_TO_BELIEVE;
      return { gaps: settled ? others : [{ ...window, emptyReads }, ...others] };
    });
  }
}
