import { sql } from 'kysely';
import type { Tool } from '@/lib/domain/vocabulary';
import type { Context } from '../../context';
import type { OrgTx } from '../../db/database';
import { isCurrent, isWatched } from '../impact/evidence';
import { readProgress } from '../impact/progress';
import { orgProfile } from '../orgs/directory';
import { sendCveAlerts } from './cve-alerts';
import { readExposure, readGaps } from './exposure';
import { firstSyncMessage } from './messages';
import { claim, sendToMembers } from './send';

// What is worth an alert. Each is derived from stored facts, so that a crash cannot lose one.

/** Alerts to the zero-days and KEV additions announced after `revision`, in the organization's time. */
export async function alertAnnouncements(ctx: Context, tx: OrgTx, revision: number): Promise<void> {
  const announced = await tx.db
    .selectFrom('cve_announcements as news')
    .innerJoin('cves', 'cves.id', 'news.cve_id')
    .select(['news.cve_id', 'news.kind', 'news.at'])
    .where('news.revision', '>', revision)
    .where(isWatched)
    .execute();
  if (announced.length === 0) return;
  const { createdAt } = await orgProfile(tx);
  for (const kind of ['kev_added', 'zero_day'] as const) {
    const ids = announced
      .filter((one) => one.kind === kind && one.at >= createdAt)
      .map(({ cve_id }) => cve_id);
    await sendCveAlerts(ctx, tx, kind, ids);
  }
}

/** A tool in its first sync has no `subject`; one that has ended it still lacks its summary. */
type FirstSync = { tool: Tool; subject: string | null; since: Date };

async function firstSyncs({ db, orgId }: OrgTx): Promise<FirstSync[]> {
  const { rows } = await sql<FirstSync>`
    select tool, subject, coalesce(first_synced_at, running_since) as since
    from integrations, lateral (select tool || ' ' || first_synced_at::text as subject) named
    where org_id = ${orgId} and status <> 'unconfigured' and coalesce(first_synced_at, running_since) is not null
      and not exists(select from sent_alerts
        where org_id = ${orgId} and kind = 'first_sync' and sent_alerts.subject = named.subject)`.execute(
    db,
  );
  return rows;
}

/**
 * `history`: it became a match only because a source loaded its past, which alerts nobody. One that
 * a new finding or a changed inventory may have caused is never history.
 */
type Unalerted = { id: string; announcedAt: Date | null; history: boolean };

async function unalertedMatches({ db, orgId }: OrgTx, now: Date): Promise<Unalerted[]> {
  const { rows } = await sql<Unalerted>`
    select cves.id, news.at as "announcedAt",
      coalesce(news.at is null and cves.revision > seen.revision and cves.live_revision <= seen.revision
        and (matches.confirmed_at < seen.checked_at or (matches.confidence <> 'confirmed'
          and seen.checked_inventory = (select revision from inventory_revisions where org_id = ${orgId}))
        ), false) as history
    from cves
    join org_cve_matches matches on matches.org_id = ${orgId} and matches.cve_id = cves.id
    left join cve_announcements news on news.cve_id = cves.id and news.kind = 'zero_day'
    left join impact_cursors seen on seen.org_id = ${orgId}
    where ${isWatched} and ${isCurrent(now)} and not exists(select from sent_alerts
      where org_id = ${orgId} and kind = 'zero_day_match' and subject = cves.id)`.execute(db);
  return rows;
}

export async function hasAlertsWaiting(tx: OrgTx, now: Date): Promise<boolean> {
  const first = await firstSyncs(tx);
  if (first.length > 0) return first.some(({ subject }) => subject);
  return (await unalertedMatches(tx, now)).length > 0;
}

/** Sends the summaries of first syncs whose matches are all worked out. Gives the first syncs left. */
async function summarizeFirstSyncs(ctx: Context, tx: OrgTx): Promise<FirstSync[]> {
  const first = await firstSyncs(tx);
  if (!first.some(({ subject }) => subject)) return first;
  const { hasNewSoftware, inventoryChanged, hasRecounts } = await readProgress(tx);
  if (hasNewSoftware || inventoryChanged || hasRecounts) return first;
  const exposure = await readExposure(tx, ctx.now());
  await claim(tx, 'zero_day_match', exposure.currentZeroDays, ctx.now());
  for (const { tool, subject } of first) {
    if (subject && (await claim(tx, 'first_sync', [subject], ctx.now())).length > 0)
      await sendToMembers(ctx, tx, firstSyncMessage(tool, exposure, await readGaps(tx, ctx.now())));
  }
  return first.filter(({ subject }) => !subject);
}

/** Alerts to current zero-days that newly match, by software or by a finding. */
export async function alertMatches(ctx: Context, tx: OrgTx): Promise<void> {
  const first = await summarizeFirstSyncs(ctx, tx);
  const matches = await unalertedMatches(tx, ctx.now());
  await claim(
    tx,
    'zero_day_match',
    matches.filter(({ history }) => history).map(({ id }) => id),
    ctx.now(),
  );
  // A first sync's matches wait for its summary, but a zero-day that breaks meanwhile does not.
  const due = matches.filter(({ announcedAt }) =>
    first.every(({ since }) => announcedAt && announcedAt >= since),
  );
  await sendCveAlerts(
    ctx,
    tx,
    'zero_day_match',
    due.map(({ id }) => id),
  );
}
