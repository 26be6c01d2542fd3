import { MINUTE } from '@/lib/domain/time';
import { UpstreamError } from '../../net/upstream-error';
import { downloadIfChanged, MB, type FileVersion } from '../shared/download';
import type { Source } from '../source';
import { queueChanges, type Backlog } from './log';
import { CVE_LIST, fetchRecord, fetchRecords, MAX_FAILURES } from './records';

const LOG = { url: `${CVE_LIST}/deltaLog.json`, maxBytes: 128 * MB };
const PAGE_SIZE = 100;
/** How long new CVEs may wait behind a long queue of edits. */
const LOG_EVERY = 5 * MINUTE;

type Cursor = Backlog & { log?: FileVersion };

export const cvelist: Source<Cursor> = {
  id: 'cvelist',
  name: 'CVE Program',
  homepage: 'https://www.cve.org',
  credit:
    'CVE records are copyright The MITRE Corporation and used under the CVE Terms of Use: https://www.cve.org/Legal/TermsOfUse',
  revision: 1,

  async *pull(io, from) {
    let cursor: Cursor = from ?? { queue: [] };
    let logReadAt = -Infinity;
    let fetchedCount = 0;
    const failed = new Map<string, UpstreamError>();
    while (failed.size < MAX_FAILURES) {
      if (io.now().getTime() - logReadAt >= LOG_EVERY) {
        const file = await downloadIfChanged(io, LOG, cursor.log);
        logReadAt = io.now().getTime();
        if (file) {
          const { newestAt, ...backlog } = queueChanges(file.text, cursor, io.now());
          cursor = { ...backlog, log: file.version };
          yield { next: cursor, newestAt };
        }
      }
      const ids = cursor.queue.filter((id) => !failed.has(id)).slice(0, PAGE_SIZE);
      if (ids.length === 0) break;
      const { claims, rejected, settled, failures } = await fetchRecords(io, ids);
      for (const [id, failure] of failures) failed.set(id, failure);
      // What failed is tried again by the next poll, behind the rest.
      const rest = cursor.queue.filter((id) => !settled.has(id) && !failures.has(id));
      cursor = { ...cursor, queue: [...rest, ...failures.keys()] };
      fetchedCount += settled.size;
      const done = fetchedCount / (fetchedCount + cursor.queue.length);
      yield { claims, rejected, next: cursor, progress: { label: 'Changed records', done } };
    }
    const [failure] = failed.values();
    if (failure) throw failure;
  },

  async lookup(io, cveId) {
    const { items, rejected } = await fetchRecord(io, cveId);
    // An unreadable record is not an absent one, which would count as a sign of a zero-day.
    if (rejected[0]) throw new UpstreamError('bad-response', `${cveId}: ${rejected[0].reason}`);
    return items[0] ?? null;
  },
};
