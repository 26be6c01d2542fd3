import { sql } from 'kysely';
import type { InboxKind } from '@/lib/contract/notifications';
import type { Context } from '../../context';
import type { OrgTx } from '../../db/database';
import { insertRows } from '../findings/sql';
import type { Message } from './messages';
import { recipientsOf } from './prefs';

/**
 * Takes the right to notify of these subjects, and gives those that nobody took before. Sending in
 * the same transaction is what makes each message go out exactly once.
 */
export async function claim(
  tx: OrgTx,
  kind: InboxKind,
  subjects: string[],
  now: Date,
): Promise<string[]> {
  if (subjects.length === 0) return [];
  const { rows } = await sql<{ subject: string }>`
    insert into sent_alerts (org_id, kind, subject, at)
    select ${tx.orgId}, ${kind}, unnest(${subjects}::text[]), ${now}
    on conflict do nothing returning subject`.execute(tx.db);
  return rows.map(({ subject }) => subject);
}

function addressed(userIds: string[], messages: Message[], now: Date): object[] {
  return messages.flatMap(({ cveIds, ...words }) =>
    userIds.map((user_id) => ({ user_id, ...words, cve_ids: cveIds, created_at: now })),
  );
}

export async function putInInbox(
  ctx: Context,
  tx: OrgTx,
  userIds: string[],
  messages: Message[],
): Promise<void> {
  await insertRows(tx, 'inbox_items', addressed(userIds, messages, ctx.now()));
}

export async function queueMail(
  ctx: Context,
  tx: OrgTx,
  userIds: string[],
  messages: Message[],
): Promise<void> {
  if (!ctx.mailer) return;
  const now = ctx.now();
  const rows = addressed(userIds, messages, now).map((row) => ({ ...row, due_at: now }));
  await insertRows(tx, 'mail_outbox', rows);
}

/** Sends to every member who wants its kind. Wake `deliver` after the commit. */
export async function sendToMembers(ctx: Context, tx: OrgTx, message: Message): Promise<void> {
  const userIds = await recipientsOf(tx, message.kind);
  await putInInbox(ctx, tx, userIds, [message]);
  await queueMail(ctx, tx, userIds, [message]);
}
