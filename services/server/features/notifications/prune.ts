import { sql } from 'kysely';
import { DAY, shift } from '@/lib/domain/time';
import type { Context } from '../../context';
import { inEachOrg } from '../orgs/each-org';

const INBOX_DAYS = 180;
const UNSENT_MAIL_DAYS = 3;

/** Removes old inbox items, and e-mail that could not be sent while it was still news. */
export async function pruneNotifications(ctx: Context): Promise<void> {
  const daysAgo = (days: number) => shift(ctx.now(), -days * DAY);
  await inEachOrg(ctx, async ({ db, orgId }) => {
    await sql`
      with inbox as (delete from inbox_items where org_id = ${orgId} and created_at < ${daysAgo(INBOX_DAYS)}),
        digests as (delete from sent_alerts where org_id = ${orgId} and kind = 'digest' and at < ${daysAgo(INBOX_DAYS)})
      delete from mail_outbox where org_id = ${orgId} and created_at < ${daysAgo(UNSENT_MAIL_DAYS)}`.execute(
      db,
    );
    return [];
  });
}
