import { createHash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import type { Claim } from '@/lib/domain/claim';
import { classifyArticle } from '@/lib/domain/news-text/classify';
import { messageOf } from '../../errors';
import type { Rejected } from '../../net/io';
import type { UnnamedReport } from '../source';
import { isSponsored, toArticle, type NewsArticle } from './article';
import type { Entry } from './entries';

/** What was last taken from an article, so that an edit can take it back. */
export type Seen = {
  key: string;
  digest: string;
  url: string;
  publishedAt: string;
  cveIds: string[];
  report?: UnnamedReport;
};

type Said = { claims: Claim[]; reports: UnnamedReport[] };
type Changes = Said & { rejected: Rejected[]; seen: Seen[] };

/** Articles are remembered for a while after they leave the feed, since an update brings one back. */
const REMEMBERED_AFTER_LEAVING = 200;
const MAX_CVES_PER_ARTICLE = 3000;

const digestOf = (value: unknown): string =>
  createHash('sha256').update(JSON.stringify(value)).digest('base64url').slice(0, 16);

function saidBy(article: NewsArticle): Said {
  const { url, title } = article;
  const at = article.publishedAt.toISOString();
  const { cves, unnamedZeroDay } = classifyArticle(article);
  if (cves.length > MAX_CVES_PER_ARTICLE)
    throw new Error(`The item is over the limit of ${MAX_CVES_PER_ARTICLE} CVEs`);
  return {
    claims: cves.map(({ cveId, kind, sentence, retrospective }) => ({
      cveId,
      ref: url,
      url,
      // RSS has no version of an item: the latest reading stands.
      updatedAt: null,
      report: { kind, at, title, sentence, ...(retrospective && { retrospective }) },
    })),
    reports: unnamedZeroDay ? [{ url, title, publishedAt: at, sentence: unnamedZeroDay }] : [],
  };
}

function takenBack({ url, cveIds, report }: Seen, after: Seen): Said {
  const kept = after.url === url ? after : undefined;
  const keptIds = new Set(kept?.cveIds);
  return {
    claims: cveIds
      .filter((cveId) => !keptIds.has(cveId))
      .map((cveId) => ({ cveId, ref: url, url, updatedAt: null, withdrawn: true })),
    reports: report && !kept?.report ? [{ ...report, withdrawn: true }] : [],
  };
}

/** What the new and edited entries say, and what the edited ones no longer say. */
export async function changesIn(
  entries: Entry[],
  earlier: Seen[],
  { base, now }: { base: string; now: Date },
): Promise<Changes> {
  const known = new Map(earlier.map((seen) => [seen.key, seen]));
  const current = new Map<string, Seen>();
  const said: Said[] = [];
  const rejected: Rejected[] = [];

  for (const entry of entries) {
    // A guid outlives the link, which some sites change with the headline.
    const key = digestOf(entry.guid ?? entry.link ?? '');
    if (current.has(key) || isSponsored(entry)) continue;
    const digest = digestOf(entry);
    const before = known.get(key);
    if (before) current.set(key, before);
    if (before?.digest === digest) continue;
    try {
      const article = toArticle(
        entry,
        base,
        before && !entry.date ? new Date(before.publishedAt) : now,
      );
      const fresh = saidBy(article);
      const after: Seen = {
        key,
        digest,
        url: article.url,
        publishedAt: article.publishedAt.toISOString(),
        cveIds: fresh.claims.map(({ cveId }) => cveId),
        report: fresh.reports[0],
      };
      if (before) said.push(takenBack(before, after));
      said.push(fresh);
      current.set(key, after);
    } catch (error) {
      rejected.push({ ref: (entry.link ?? entry.title).slice(0, 200), reason: messageOf(error) });
    }
    // Full-text articles take a while, and the same process answers requests.
    await setImmediate();
  }

  const left = earlier.filter(({ key }) => !current.has(key)).slice(0, REMEMBERED_AFTER_LEAVING);
  return {
    claims: lastOfEach(
      said.flatMap(({ claims }) => claims),
      ({ cveId, ref }) => `${cveId} ${ref}`,
    ),
    reports: lastOfEach(
      said.flatMap(({ reports }) => reports),
      ({ url }) => url,
    ),
    rejected,
    seen: [...current.values(), ...left],
  };
}

/** Two items can share a link, and a page may hold each claim only once. */
function lastOfEach<T>(items: T[], keyOf: (item: T) => string): T[] {
  return [...new Map(items.map((item) => [keyOf(item), item])).values()];
}
