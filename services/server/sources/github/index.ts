import { z } from 'zod';
import { DAY, HOUR, shift, utcDay } from '@/lib/domain/time';
import type { HttpResponse } from '../../net/http-response';
import { UpstreamError } from '../../net/upstream-error';
import { ADVISORY_HISTORY, latest } from '../shared/dates';
import { MB, readIfChanged, requestIfChanged, type FileVersion } from '../shared/download';
import { MAX_PAGES, tooManyPages } from '../shared/pages';
import { readEnvelope, readRecords } from '../shared/records';
import type { Source, SourceIo } from '../source';
import { readAdvisory } from './schema';

const API = 'https://api.github.com';
const OVERLAP = HOUR;

type Cursor = {
  /** The newest change of the last whole run. */
  since: string;
  /** The newest change stored by a run that was interrupted. Pages come oldest first. */
  reached?: string;
  /** Of a window that fitted one page. */
  version?: FileVersion;
};

/** The end is a whole day ahead, so that the address and its ETag last between polls. */
function firstPageUrl({ since, reached }: Cursor, now: Date): string {
  const start = reached ?? shift(new Date(since), -OVERLAP).toISOString();
  const query = new URLSearchParams({
    modified: `${start.slice(0, 19)}Z..${utcDay(shift(now, DAY))}T23:59:59Z`,
    sort: 'updated',
    direction: 'asc',
    per_page: '100',
  });
  return `${API}/advisories?${query}`;
}

function nextPageUrl(response: HttpResponse): string | undefined {
  const url = /<([^>]+)>\s*;\s*rel="next"/.exec(response.header('link') ?? '')?.[1];
  // The token goes with the request, so the link must stay with GitHub.
  if (url && URL.parse(url)?.origin !== API) {
    throw new UpstreamError('bad-response', "GitHub's next page is at another host");
  }
  return url;
}

async function fetchPage(io: SourceIo, url: string, known: FileVersion | undefined) {
  const request = {
    url,
    headers: { accept: 'application/vnd.github+json', 'x-github-api-version': '2022-11-28' },
    secretHeaders: io.keys.github ? { authorization: `Bearer ${io.keys.github}` } : undefined,
    pace: { key: 'github', intervalMs: 250 },
    maxBytes: 32 * MB,
  };
  const response = await requestIfChanged(io, request, known);
  const spent = response.header('x-ratelimit-remaining') === '0' || response.header('retry-after');
  if (response.status === 403 && spent) {
    await response.discard();
    const remedy = io.keys.github ? '' : '; set GITHUB_TOKEN to raise it';
    throw new UpstreamError('rate-limited', `GitHub's request limit is used up${remedy}`);
  }
  const file = await readIfChanged(response, request, known);
  return file && { ...file, nextUrl: nextPageUrl(response) };
}

export const github: Source<Cursor> = {
  id: 'github',
  name: 'GitHub Advisory Database',
  homepage: 'https://github.com/advisories',
  credit: 'GitHub Advisory Database, under CC BY 4.0.',
  revision: 1,
  async *pull(io, from) {
    const cursor = from ?? { since: shift(io.now(), -ADVISORY_HISTORY).toISOString() };
    let url = firstPageUrl(cursor, io.now());
    let { reached } = cursor;
    for (let pages = 0; pages < MAX_PAGES; pages++) {
      const page = await fetchPage(io, url, cursor.version);
      if (!page) return;
      const records = readEnvelope(z.array(z.unknown()), page.text, "GitHub's reply");
      const { items, rejected } = readRecords(records, readAdvisory);
      reached = latest([reached, ...items.map((item) => item.updatedAt)]);
      const content = { claims: items.flatMap((item) => item.claims), rejected, newestAt: reached };
      if (!page.nextUrl) {
        const since = latest([cursor.since, reached]) ?? cursor.since;
        return yield { ...content, next: { since, version: pages ? undefined : page.version } };
      }
      yield { ...content, next: { since: cursor.since, reached } };
      url = page.nextUrl;
    }
    throw tooManyPages('GitHub');
  },
};
