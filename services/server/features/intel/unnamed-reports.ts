import { sql } from 'kysely';
import type { FeedSummary } from '@/lib/contract/cves';
import type { SourceId } from '@/lib/domain/vocabulary';
import { currentSince } from '@/lib/domain/zero-day';
import type { Context } from '../../context';
import type { PublicDb } from '../../db/database';
import { sourceOf } from './source-of';
import type { UnnamedReport } from '../../sources/source';
import { executeTogether, rowsOf, type Write } from './write';

const MOST_LISTED = 20;

export function storeReports(
  write: Write,
  source: SourceId,
  reports: UnnamedReport[],
): Promise<void> {
  const last = [...new Map(reports.map((report) => [report.url, report])).values()];
  const rows = (withdrawn: boolean) =>
    rowsOf(
      'unnamed_reports',
      last
        .filter((report) => Boolean(report.withdrawn) === withdrawn)
        .map(({ url, title, sentence, publishedAt }) => ({
          url,
          source,
          title,
          sentence,
          published_at: publishedAt,
        })),
    );
  return executeTogether(write, [
    sql`delete from unnamed_reports where source = ${source} and url in (select url from ${rows(true)})`,
    sql`
      insert into unnamed_reports select * from ${rows(false)}
      on conflict (url) do update set title = excluded.title, sentence = excluded.sentence
      where unnamed_reports.source = excluded.source`,
  ]);
}

export async function recentReports(
  db: PublicDb,
  now: Date,
): Promise<FeedSummary['reportedWithoutCve']> {
  const rows = await db
    .selectFrom('unnamed_reports')
    .selectAll()
    .where('published_at', '>=', currentSince(now))
    .orderBy('published_at', 'desc')
    .orderBy('url')
    .limit(MOST_LISTED)
    .execute();
  return rows.map(({ published_at, ...row }) => ({
    ...row,
    sourceName: sourceOf(row.source).name,
    publishedAt: published_at.toISOString(),
  }));
}

/** Stories that name no CVE are kept for the 30 days in which they are listed. */
export async function pruneUnnamedReports(ctx: Context): Promise<void> {
  await ctx.db.public
    .deleteFrom('unnamed_reports')
    .where('published_at', '<', currentSince(ctx.now()))
    .execute();
}
