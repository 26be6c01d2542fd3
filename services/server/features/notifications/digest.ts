import { sql } from 'kysely';
import type { Context } from '../../context';
import type { OrgTx } from '../../db/database';
import { isCurrent, isWatched } from '../impact/evidence';
import { connectedTools } from '../integrations/state';
import { orgProfile } from '../orgs/directory';
import { lastDigestWeek, type DigestWeek } from './digest-time';
import { readExposure, readGaps } from './exposure';
import { digestMessage, type Week } from './messages';
import { claim, sendToMembers } from './send';

const CVES_NAMED = 5;

/** The latest week, when its digest has not gone out. After a long stop, earlier ones are skipped. */
export async function digestDue(tx: OrgTx, now: Date): Promise<DigestWeek | null> {
  const { timeZone, createdAt } = await orgProfile(tx);
  const week = lastDigestWeek(now, timeZone);
  if (week.to < createdAt) return null;
  const sent = await tx.db
    .selectFrom('sent_alerts')
    .select('subject')
    .where('org_id', '=', tx.orgId)
    .where('kind', '=', 'digest')
    .where('subject', '>=', week.monday)
    .executeTakeFirst();
  return sent ? null : week;
}

async function environmentOf(
  tx: OrgTx,
  { from, to }: DigestWeek,
  now: Date,
): Promise<Week['environment']> {
  if ((await connectedTools(tx)).size === 0) return null;
  const { orgId } = tx;
  const { rows } = await sql<{ newMatches: number; p0: number; p1: number; first: string[] }>`
    select coalesce(sum(open + in_progress) filter (where tier = 'P0'), 0) as p0,
      coalesce(sum(open + in_progress) filter (where tier = 'P1'), 0) as p1,
      (select count(*) from org_cve_matches
        where org_id = ${orgId} and confirmed_at >= ${from} and confirmed_at < ${to}) as "newMatches",
      array(select cves.id from org_cve_matches join cves on cves.id = cve_id where org_id = ${orgId}
        order by ${isCurrent(now)} desc, score desc, cves.id limit ${CVES_NAMED}) as first
    from flaws where org_id = ${orgId}`.execute(tx.db);
  return rows[0]
    ? { ...rows[0], ...(await readExposure(tx, now)), gaps: await readGaps(tx, now) }
    : null;
}

export async function sendDigest(ctx: Context, orgId: string): Promise<void> {
  await ctx.db.withOrg(orgId, async (tx) => {
    const now = ctx.now();
    const week = await digestDue(tx, now);
    if (!week || (await claim(tx, 'digest', [week.monday], now)).length === 0) return;
    // KEV gives only dates, and adds on working days: the seven before this Monday are the week's.
    const { rows } = await sql<Pick<Week, 'zeroDays' | 'kevAdded'>>`
      select count(*) filter (where is_zero_day and exploited_at >= ${week.from} and exploited_at < ${week.to}) as "zeroDays",
        count(*) filter (where ${week.monday}::date - kev_date_added between 1 and 7) as "kevAdded"
      from cves join cve_cards using (id) where ${isWatched}`.execute(tx.db);
    const { zeroDays = 0, kevAdded = 0 } = rows[0] ?? {};
    const environment = await environmentOf(tx, week, now);
    await sendToMembers(
      ctx,
      tx,
      digestMessage({ endedOn: week.endedOn, zeroDays, kevAdded, environment }),
    );
  });
  if (ctx.mailer) await ctx.queue.wake('deliver', [orgId]);
}
