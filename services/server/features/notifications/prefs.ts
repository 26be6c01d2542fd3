import type { InboxKind, NotificationToggles } from '@/lib/contract/notifications';
import type { OrgTx } from '../../db/database';
import { membersOf } from '../orgs/directory';

const COLUMNS = [
  'zero_day as zeroDay',
  'kev_added as kevAdded',
  'weekly_digest as weeklyDigest',
] as const;
const ALL_ON: NotificationToggles = { zeroDay: true, kevAdded: true, weeklyDigest: true };

/** A first sync's summary stands in for the zero-day alerts that it holds back. */
const TOGGLE_OF: Record<InboxKind, keyof NotificationToggles> = {
  zero_day: 'zeroDay',
  zero_day_match: 'zeroDay',
  first_sync: 'zeroDay',
  kev_added: 'kevAdded',
  digest: 'weeklyDigest',
};

export async function readToggles(tx: OrgTx, userId: string): Promise<NotificationToggles> {
  const row = await tx.db
    .selectFrom('notification_prefs')
    .select(COLUMNS)
    .where('org_id', '=', tx.orgId)
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return row ?? ALL_ON;
}

export function setToggles(
  tx: OrgTx,
  userId: string,
  { zeroDay, kevAdded, weeklyDigest }: Partial<NotificationToggles>,
): Promise<NotificationToggles> {
  const change = {
    user_id: userId,
    zero_day: zeroDay,
    kev_added: kevAdded,
    weekly_digest: weeklyDigest,
  };
  return tx.db
    .insertInto('notification_prefs')
    .values({ org_id: tx.orgId, ...change })
    .onConflict((conflict) => conflict.columns(['org_id', 'user_id']).doUpdateSet(change))
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
}

/** The ids of the members who want this kind. */
export async function recipientsOf(tx: OrgTx, kind: InboxKind): Promise<string[]> {
  const prefs = await tx.db
    .selectFrom('notification_prefs')
    .select(['user_id', ...COLUMNS])
    .where('org_id', '=', tx.orgId)
    .execute();
  const declined = new Set(
    prefs.filter((row) => !row[TOGGLE_OF[kind]]).map(({ user_id }) => user_id),
  );
  return (await membersOf(tx)).map(({ userId }) => userId).filter((id) => !declined.has(id));
}
