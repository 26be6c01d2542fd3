import type { Selectable } from 'kysely';
import type { Chat, ChatMessage, ChatSummary, WhatWasSent } from '@/lib/contract/analyst';
import type { Page } from '@/lib/contract/common';
import { DAY, shift } from '@/lib/domain/time';
import { toPage } from '../../db/cursor';
import type { OrgTx, TenantTables } from '../../db/database';
import { olderThan } from '../../db/time-cursor';
import { notFound } from '../../errors';

const RETENTION = 180 * DAY;

/** A chat is reached only through its owner: a colleague's is not found. */
export type ChatRef = { userId: string; chatId: string };

function chatsOf(tx: OrgTx, userId: string) {
  return tx.db
    .selectFrom('chats')
    .selectAll()
    .where('org_id', '=', tx.orgId)
    .where('user_id', '=', userId);
}

function summaryOf(row: Selectable<TenantTables['chats']>): ChatSummary {
  return {
    id: row.id,
    contextType: row.context_type,
    contextId: row.context_id,
    title: row.title,
    updatedAt: row.updated_at.toISOString(),
  };
}

export async function ownChat(tx: OrgTx, { userId, chatId }: ChatRef): Promise<ChatSummary> {
  const chat = chatsOf(tx, userId).where('id', '=', chatId);
  return summaryOf(await chat.executeTakeFirstOrThrow(() => notFound('Chat')));
}

export async function readChats(
  tx: OrgTx,
  userId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<ChatSummary>> {
  const rows = await chatsOf(tx, userId)
    .where(olderThan('updated_at', cursor))
    .orderBy('updated_at', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => [row.updated_at, row.id], summaryOf);
}

export type Turn = Omit<Selectable<TenantTables['chat_turns']>, 'org_id' | 'chat_id' | 'sent'>;

function turnsOf(tx: OrgTx, chatId: string) {
  return tx.db
    .selectFrom('chat_turns')
    .where('org_id', '=', tx.orgId)
    .where('chat_id', '=', chatId);
}

export function readTurns(tx: OrgTx, chat: ChatSummary): Promise<Turn[]> {
  return turnsOf(tx, chat.id)
    .select(['number', 'question', 'scrubbed_question', 'asked_at', 'analyst'])
    .select(['reply', 'replied_at'])
    .orderBy('number')
    .execute();
}

function messagesOf({ number: turn, analyst, reply, replied_at, ...asked }: Turn): ChatMessage[] {
  const message = (role: ChatMessage['role'], text: string, at: Date) =>
    ({ role, text, at: at.toISOString(), turn, analyst }) satisfies ChatMessage;
  const question = message('user', asked.question, asked.asked_at);
  return reply && replied_at ? [question, message('assistant', reply, replied_at)] : [question];
}

export async function readChat(tx: OrgTx, ref: ChatRef): Promise<Chat> {
  const chat = await ownChat(tx, ref);
  return { ...chat, messages: (await readTurns(tx, chat)).flatMap(messagesOf) };
}

export async function readSent(tx: OrgTx, ref: ChatRef, turn: number): Promise<WhatWasSent> {
  const chat = await ownChat(tx, ref);
  return turnsOf(tx, chat.id)
    .select(['analyst', 'sent as messages'])
    .where('number', '=', turn)
    .executeTakeFirstOrThrow(() => notFound('Question'));
}

export async function removeChat(tx: OrgTx, ref: ChatRef): Promise<void> {
  const chat = await ownChat(tx, ref);
  await tx.db
    .deleteFrom('chats')
    .where('org_id', '=', tx.orgId)
    .where('id', '=', chat.id)
    .execute();
}

/** Drops chats 180 days after their last question. */
export async function pruneChats(tx: OrgTx, now: Date): Promise<void> {
  await tx.db
    .deleteFrom('chats')
    .where('org_id', '=', tx.orgId)
    .where('updated_at', '<', shift(now, -RETENTION))
    .execute();
}
