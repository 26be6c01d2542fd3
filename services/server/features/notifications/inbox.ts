import { sql, type Selectable } from 'kysely';
import { z } from 'zod';
import type { Page } from '@/lib/contract/common';
import type { InboxItem } from '@/lib/contract/notifications';
import { readCursor, toPage } from '../../db/cursor';
import type { OrgTx, TenantTables } from '../../db/database';
import { anyOf } from '../findings/sql';

const cursorKey = z.tuple([z.iso.datetime().refine((at) => at >= '1970'), z.uuid()]);

function itemOf(row: Selectable<TenantTables['inbox_items']>): InboxItem {
  return {
    id: row.id,
    kind: row.kind,
    title: row.title,
    body: row.body,
    cveId: row.cve_ids[0] ?? null,
    cveIds: row.cve_ids,
    createdAt: row.created_at.toISOString(),
    read: row.read_at !== null,
  };
}

function newestFirst(tx: OrgTx, userId: string) {
  return tx.db
    .selectFrom('inbox_items')
    .selectAll()
    .where('org_id', '=', tx.orgId)
    .where('user_id', '=', userId)
    .orderBy('created_at', 'desc')
    .orderBy('id', 'desc');
}

export async function readInbox(
  tx: OrgTx,
  userId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<InboxItem>> {
  const after = readCursor(cursor, cursorKey);
  let query = newestFirst(tx, userId).limit(limit + 1);
  if (after) query = query.where(sql<boolean>`(created_at, id) < (${after[0]}, ${after[1]})`);
  return toPage(await query.execute(), limit, (row) => [row.created_at, row.id], itemOf);
}

export async function readUnread(
  tx: OrgTx,
  userId: string,
): Promise<{ unread: number; newest: InboxItem | null }> {
  const row = await newestFirst(tx, userId)
    .select(sql<number>`count(*) over ()`.as('unread'))
    .where('read_at', 'is', null)
    .limit(1)
    .executeTakeFirst();
  return { unread: row?.unread ?? 0, newest: row ? itemOf(row) : null };
}

/** Marks the items with these ids, or all when there are none. Other people's ids change nothing. */
export async function markAsRead(
  tx: OrgTx,
  userId: string,
  ids: string[] | null,
  now: Date,
): Promise<void> {
  await tx.db
    .updateTable('inbox_items')
    .set({ read_at: now })
    .where('org_id', '=', tx.orgId)
    .where('user_id', '=', userId)
    .where('read_at', 'is', null)
    .$if(ids !== null, (query) => query.where('id', '=', anyOf(ids ?? [])))
    .execute();
}
