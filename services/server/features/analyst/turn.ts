import type { AnalystKind, ChatSummary, Question } from '@/lib/contract/analyst';
import type { OrgTx } from '../../db/database';
import { toJson } from '../../db/json';
import { ApiError } from '../../errors';
import { requireKnownCve } from '../impact/assets';
import type { AnalystInput } from './analyst';
import { ownChat, readTurns, type Turn } from './chats';
import { readFacts } from './facts';
import { cveNamedIn } from './named-cve';
import { promptOf } from './prompt';
import { createScrubber } from './scrub';
import { readSecrets } from './secrets';

const MAX_TURNS = 100;
const TURNS_REMEMBERED = 4;
const TITLE_LENGTH = 80;

export type Asking = { userId: string; analyst: AnalystKind; at: Date };
export type OpenTurn = { chatId: string; turn: number; input: AnalystInput };

/** Writing the chat's row also makes two questions to one chat take turns. */
async function openChat(tx: OrgTx, asked: Question, { userId, at }: Asking): Promise<ChatSummary> {
  if (asked.chatId) {
    await tx.db
      .updateTable('chats')
      .set({ updated_at: at })
      .where((eb) => eb.and({ org_id: tx.orgId, user_id: userId, id: asked.chatId ?? '' }))
      .execute();
    return ownChat(tx, { userId, chatId: asked.chatId });
  }
  if (asked.contextType === 'cve') await requireKnownCve(tx, asked.contextId ?? '');
  const { id: chatId } = await tx.db
    .insertInto('chats')
    .values({
      org_id: tx.orgId,
      user_id: userId,
      context_type: asked.contextType,
      context_id: asked.contextId,
      title: [...asked.message.replace(/\s+/g, ' ')].slice(0, TITLE_LENGTH).join(''),
      updated_at: at,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return ownChat(tx, { userId, chatId });
}

/** Asking again what got no reply takes that question's place. */
function numberFor(message: string, last: Turn | undefined): number {
  if (last?.reply === null && last.question === message) return last.number;
  if (!last || last.number < MAX_TURNS) return (last?.number ?? 0) + 1;
  throw new ApiError('invalid_request', `A chat holds ${MAX_TURNS} questions; start a new one`);
}

/** Saves the question, so that a failure cannot lose it, and prepares the analyst's input. */
export async function openTurn(tx: OrgTx, asked: Question, asking: Asking): Promise<OpenTurn> {
  const chat = await openChat(tx, asked, asking);
  const turns = await readTurns(tx, chat);
  const number = numberFor(asked.message, turns.at(-1));

  const scrub = createScrubber(await readSecrets(tx, asked.message));
  const question = scrub(asked.message);
  const earlier = turns
    .filter(({ reply }) => reply !== null)
    .slice(-TURNS_REMEMBERED)
    .map((turn) => ({ question: scrub(turn.scrubbed_question), reply: scrub(turn.reply ?? '') }));

  // A chat with no context of its own stays with the CVE that was named last.
  const said = chat.contextType === 'none' ? turns.map((turn) => turn.question) : [];
  const named = [...said, asked.message].map(cveNamedIn).findLast(Boolean) ?? null;
  const input = { facts: await readFacts(tx, chat, named, asking.at), earlier, question };

  const columns = {
    question: asked.message,
    scrubbed_question: question,
    asked_at: asking.at,
    analyst: asking.analyst,
    sent: toJson(promptOf(input)),
  };
  await tx.db
    .insertInto('chat_turns')
    .values({ org_id: tx.orgId, chat_id: chat.id, number, ...columns })
    .onConflict((conflict) =>
      conflict.columns(['org_id', 'chat_id', 'number']).doUpdateSet(columns),
    )
    .execute();
  return { chatId: chat.id, turn: number, input };
}

export async function saveReply(tx: OrgTx, open: OpenTurn, reply: string, at: Date): Promise<void> {
  await tx.db
    .updateTable('chat_turns')
    .set({ reply: reply.replaceAll('\0', ''), replied_at: at })
    .where((eb) => eb.and({ org_id: tx.orgId, chat_id: open.chatId, number: open.turn }))
    .execute();
}
