import { DateTime } from 'luxon';
import { shift } from '@/lib/domain/time';
import { UpstreamError } from '../../net/upstream-error';
import { ADVISORY_HISTORY, latest } from '../shared/dates';
import {
  downloadIfChanged,
  MB,
  readIfChanged,
  requestIfChanged,
  type Download,
  type DownloadRequest,
  type FileVersion,
} from '../shared/download';
import type { Source, SourceIo } from '../source';
import { readIndex, readMonth } from './schema';

type Cursor = {
  /** Months last released before this are left unread. */
  since: string;
  index?: FileVersion;
  /** What the index says: each month's latest release. */
  listed: Record<string, string>;
  stored: Record<string, { releasedAt?: string; version: FileVersion }>;
};

const requestFor = (path: string): DownloadRequest => ({
  url: `https://api.msrc.microsoft.com/cvrf/v3.0/${path}`,
  // The default is XML.
  headers: { accept: 'application/json' },
  pace: { key: 'msrc', intervalMs: 250 },
  maxBytes: 128 * MB,
});

/** The months to ask for, newest first. The index sometimes leaves out one of the last three. */
function monthsDue({ since, listed, stored }: Cursor, now: Date): string[] {
  const today = DateTime.fromJSDate(now, { zone: 'utc' }).setLocale('en-US');
  const recent = [0, 1, 2].map((months) => today.minus({ months }).toFormat('yyyy-LLL'));
  const revised = Object.entries(listed)
    .filter(([id, releasedAt]) => releasedAt >= since && releasedAt !== stored[id]?.releasedAt)
    .sort(([, a], [, b]) => b.localeCompare(a));
  return [...recent.filter((id) => !listed[id]), ...revised.map(([id]) => id)];
}

async function fetchMonth(io: SourceIo, id: string, cursor: Cursor): Promise<Download | null> {
  const request = requestFor(`cvrf/${id}`);
  const isListed = Boolean(cursor.listed[id]);
  const known = isListed ? undefined : cursor.stored[id]?.version;
  const response = await requestIfChanged(io, request, known);
  if (response.status !== 404 || isListed) return readIfChanged(response, request, known);
  await response.discard();
  return null;
}

export const msrc: Source<Cursor> = {
  id: 'msrc',
  name: 'Microsoft Security Response Center',
  homepage: 'https://msrc.microsoft.com/update-guide',
  credit: "From Microsoft's Security Update Guide.",
  revision: 1,
  async *pull(io, from) {
    const since = shift(io.now(), -ADVISORY_HISTORY).toISOString();
    let cursor: Cursor = from ?? { since, listed: {}, stored: {} };
    const index = await downloadIfChanged(io, requestFor('updates'), cursor.index);
    if (index) {
      cursor = { ...cursor, index: index.version, listed: readIndex(index.text) };
      yield { next: cursor };
    }
    let failure: UpstreamError | undefined;
    for (const id of monthsDue(cursor, io.now())) {
      try {
        const file = await fetchMonth(io, id, cursor);
        if (!file) continue;
        const { items: claims, rejected } = readMonth(file.text);
        const month = { releasedAt: cursor.listed[id], version: file.version };
        cursor = { ...cursor, stored: { ...cursor.stored, [id]: month } };
        yield { claims, rejected, next: cursor, newestAt: latest(claims.map((c) => c.updatedAt)) };
      } catch (error) {
        // One bad month must not hide the others.
        if (!(error instanceof UpstreamError) || error.kind !== 'bad-response') throw error;
        failure ??= new UpstreamError(error.kind, `${id}: ${error.message}`);
      }
    }
    if (failure) throw failure;
  },
};
