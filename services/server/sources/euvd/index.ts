import { DAY, shift, utcDay } from '@/lib/domain/time';
import { UpstreamError } from '../../net/upstream-error';
import { catalogPages } from '../shared/catalog';
import { latest } from '../shared/dates';
import { downloadIfChanged, MB, type FileVersion } from '../shared/download';
import { MAX_PAGES, tooManyPages } from '../shared/pages';
import { readEnvelope, readRecords } from '../shared/records';
import type { Source, SourceIo } from '../source';
import { readEuvdItem, searchReply } from './schema';

const SEARCH = 'https://euvdservices.enisa.europa.eu/api/search?exploited=true&size=100';

type Cursor = {
  /** When the whole list was last read. Only that shows what was taken off it. */
  listedAt?: string;
  /** Of the recent changes, when they fitted one page. */
  version?: FileVersion;
};

/** Every page of a search; null when it is one page, and that is the known one. */
async function search(io: SourceIo, filter: string, known?: FileVersion) {
  const records: unknown[] = [];
  for (let page = 0; page < MAX_PAGES; page++) {
    const url = `${SEARCH}${filter}&page=${page}`;
    const pace = { key: 'euvd', intervalMs: 500 };
    const file = await downloadIfChanged(io, { url, pace, maxBytes: 16 * MB }, known);
    if (!file) return null;
    const { items, total } = readEnvelope(searchReply, file.text, "EUVD's reply");
    records.push(...items);
    if (records.length >= total) return { records, version: page ? undefined : file.version };
    if (items.length === 0) {
      throw new UpstreamError('bad-response', `EUVD sent ${records.length} of ${total} records`);
    }
  }
  throw tooManyPages('EUVD');
}

export const euvd: Source<Cursor> = {
  id: 'euvd',
  name: 'European Vulnerability Database',
  homepage: 'https://euvd.enisa.europa.eu',
  credit: 'European Vulnerability Database (EUVD), by ENISA.',
  revision: 1,
  async *pull(io, from) {
    const now = io.now();
    const last = new Date(from?.listedAt ?? 0);
    const listsAll = last <= shift(now, -DAY);
    const found = listsAll
      ? await search(io, '')
      : await search(io, `&fromUpdatedDate=${utcDay(shift(last, -DAY))}`, from?.version);
    if (!found) return;
    const { items, rejected } = readRecords(found.records, readEuvdItem);
    // A record seen twice means that the list shifted between pages, and another was passed over.
    const distinct = new Map(items.map(({ id, claims }) => [id, claims]));
    const claims = [...distinct.values()].flat();
    yield* catalogPages<Cursor>(
      { items: claims, rejected, newestAt: latest(claims.map((claim) => claim.report?.at)) },
      {
        from: from ?? {},
        next: listsAll ? { listedAt: now.toISOString() } : { ...from, version: found.version },
        whole: listsAll && distinct.size === items.length,
      },
    );
  },
};
