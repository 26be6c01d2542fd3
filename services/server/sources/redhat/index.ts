import { z } from 'zod';
import { HOUR, shift, utcDay } from '@/lib/domain/time';
import { ADVISORY_HISTORY, latest } from '../shared/dates';
import { downloadIfChanged, MB, type DownloadRequest, type FileVersion } from '../shared/download';
import { MAX_PAGES, tooManyPages } from '../shared/pages';
import { readEnvelope, readRecords } from '../shared/records';
import type { Source } from '../source';
import { readRedHatRow } from './schema';

/** The list cannot be asked for changes, so edits past its first page are found by reading it all. */
const RESCAN_EVERY = 6 * HOUR;

type Cursor = { firstPage?: FileVersion; scannedAt?: string };

const requestFor = (after: string, page: number): DownloadRequest => ({
  url: `https://access.redhat.com/hydra/rest/securitydata/cve.json?after=${after}&page=${page}&per_page=1000`,
  pace: { key: 'redhat', intervalMs: 500 },
  maxBytes: 64 * MB,
});

export const redhat: Source<Cursor> = {
  id: 'redhat',
  name: 'Red Hat Security Data',
  homepage: 'https://access.redhat.com/security/security-updates/cve',
  credit: 'Red Hat Security Data, under CC BY 4.0.',
  revision: 1,
  async *pull(io, from) {
    const now = io.now();
    const scannedAt = from?.scannedAt ? new Date(from.scannedAt) : undefined;
    const isRecent = scannedAt && scannedAt > shift(now, -RESCAN_EVERY);
    // Counted from the last scan, so that a long stop leaves no hole.
    const after = utcDay(shift(scannedAt ?? now, -ADVISORY_HISTORY));
    const versions: FileVersion[] = [];
    for (let page = 1; page <= MAX_PAGES; page++) {
      const known = isRecent ? from?.firstPage : undefined;
      const file = await downloadIfChanged(io, requestFor(after, page), known);
      if (!file) return;
      const rows = readEnvelope(z.array(z.unknown()), file.text, "Red Hat's list");
      // A mirror of plain files answers every page alike.
      if (rows.length === 0 || file.version.digest === versions.at(-1)?.digest) {
        const firstPage = versions[0] ?? file.version;
        return yield { next: { firstPage, scannedAt: now.toISOString() } };
      }
      versions.push(file.version);
      const { items: claims, rejected } = readRecords(rows, readRedHatRow);
      const newestAt = latest(claims.map((claim) => claim.publishedAt));
      yield { claims, rejected, newestAt, next: from ?? {} };
    }
    throw tooManyPages('Red Hat');
  },
};
