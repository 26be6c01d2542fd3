import { sql, type Selectable } from 'kysely';
import { HOUR, MINUTE, shift } from '@/lib/domain/time';
import type { Context } from '../../context';
import type { OrgTx, TenantTables } from '../../db/database';
import { messageOf } from '../../errors';
import type { Mail } from '../../net/mailer';
import { anyOf } from '../findings/sql';
import { membersOf, orgProfile } from '../orgs/directory';

type Waiting = Selectable<TenantTables['mail_outbox']>;

const LONGEST_RETRY = HOUR;

export function waitingMail(tx: OrgTx, now: Date): Promise<Waiting[]> {
  return tx.db
    .selectFrom('mail_outbox')
    .selectAll()
    .where('org_id', '=', tx.orgId)
    .where('due_at', '<=', now)
    .orderBy(sql`kind = 'zero_day_match'`, 'desc')
    .orderBy('created_at', 'desc')
    .execute();
}

/** Everything that waits for one person, as one e-mail under its most urgent heading. */
function compose({ config }: Context, orgName: string, to: string, items: Waiting[]): Mail {
  const more = items.length > 1 ? ` (and ${items.length - 1} more)` : '';
  const parts = items.map(({ title, body }) => `${title}\n${body}`);
  const footer = `Open ${config.PUBLIC_URL}/inbox for the details.\nYou can turn these off in Settings.`;
  return {
    to,
    subject: `[${orgName}] ${items[0]?.title}${more}`,
    text: [...parts, footer].join('\n\n'),
  };
}

async function postpone(ctx: Context, orgId: string, items: Waiting[]): Promise<void> {
  const attempts = Math.min(...items.map((item) => item.attempts)) + 1;
  const due_at = shift(ctx.now(), Math.min(LONGEST_RETRY, 2 ** (attempts - 1) * MINUTE));
  await ctx.db.withOrg(orgId, (tx) =>
    tx.db
      .updateTable('mail_outbox')
      .set({ attempts, due_at })
      .where('org_id', '=', orgId)
      .where('id', '=', anyOf(items.map(({ id }) => id)))
      .execute(),
  );
}

/** Sends an organization's waiting e-mail. A crash just after a send repeats that one e-mail. */
export async function deliverMail(ctx: Context, orgId: string, signal: AbortSignal): Promise<void> {
  const { mailer } = ctx;
  if (!mailer) return;
  const waiting = await ctx.db.withOrg(orgId, (tx) => waitingMail(tx, ctx.now()));
  if (waiting.length === 0) return;
  const { name, members } = await ctx.db.withOrg(orgId, async (tx) => ({
    name: (await orgProfile(tx)).name,
    members: await membersOf(tx),
  }));
  const byUser = new Map<string, Waiting[]>();
  for (const item of waiting)
    if (!byUser.get(item.user_id)?.push(item)) byUser.set(item.user_id, [item]);

  for (const { userId, email } of members) {
    const items = byUser.get(userId);
    if (!items) continue;
    signal.throwIfAborted();
    try {
      await mailer.send(compose(ctx, name, email, items));
    } catch (error) {
      ctx.log.warn(
        { orgId, reason: messageOf(error) },
        'An alert could not be e-mailed, and will be retried',
      );
      // A refused address holds up nobody else; a server that is down would only time out again.
      const refusedAddress = (error as { command?: string }).command === 'RCPT TO';
      await postpone(ctx, orgId, refusedAddress ? items : [...byUser.values()].flat());
      if (refusedAddress) continue;
      return;
    }
    byUser.delete(userId);
    await ctx.db.withOrg(orgId, (tx) =>
      tx.db
        .deleteFrom('mail_outbox')
        .where('org_id', '=', orgId)
        .where('id', '=', anyOf(items.map(({ id }) => id)))
        .execute(),
    );
  }
}
