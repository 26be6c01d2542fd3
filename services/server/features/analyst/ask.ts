import type { ChatEvent, Question } from '@/lib/contract/analyst';
import { ANALYST_UNAVAILABLE, REPLY_TIME_LIMIT } from '@/lib/domain/analyst';
import { MINUTE } from '@/lib/domain/time';
import type { Context } from '../../context';
import { messageOf } from '../../errors';
import { spend, type Limit } from '../auth/rate-limit';
import type { Actor } from '../orgs/change';
import type { Analyst } from './analyst';
import { modelAnalyst } from './model';
import { ruleAnalyst } from './rules';
import { openTurn, saveReply, type OpenTurn } from './turn';

const QUESTIONS: Limit = {
  name: 'questions',
  max: 100,
  windowMs: 10 * MINUTE,
  refusal: 'Too many questions',
};

function analystOf({ config, http }: Context): Analyst {
  const { AI_BASE_URL: baseUrl, AI_MODEL: model, AI_API_KEY: apiKey } = config;
  return baseUrl && model ? modelAnalyst(http, { baseUrl, model, apiKey }) : ruleAnalyst;
}

async function* eventsOf(
  ctx: Context,
  orgId: string,
  analyst: Analyst,
  open: OpenTurn,
  left: AbortSignal,
): AsyncGenerator<ChatEvent> {
  yield { type: 'start', chatId: open.chatId, turn: open.turn, analyst: analyst.kind };
  const overdue = new AbortController();
  const timer = setTimeout(() => overdue.abort(new Error('Out of time')), REPLY_TIME_LIMIT);
  try {
    let reply = '';
    for await (const text of analyst.answer(open.input, AbortSignal.any([left, overdue.signal]))) {
      reply += text;
      if (text) yield { type: 'delta', text };
    }
    if (!reply.trim()) throw new Error('The reply was empty');
    await ctx.db.withOrg(orgId, (tx) => saveReply(tx, open, reply, ctx.now()));
    yield { type: 'done' };
  } catch (error) {
    if (!left.aborted) ctx.log.warn({ reason: messageOf(error) }, 'The analyst did not answer');
    yield { type: 'error', message: ANALYST_UNAVAILABLE };
  } finally {
    clearTimeout(timer);
  }
}

/** Refuses a bad question before any event. `left` ends the reply when the user goes away. */
export async function ask(
  ctx: Context,
  { user, org }: Actor,
  question: Question,
  left: AbortSignal,
): Promise<AsyncIterable<ChatEvent>> {
  await spend(ctx, [QUESTIONS, user.id]);
  const analyst = analystOf(ctx);
  const asking = { userId: user.id, analyst: analyst.kind, at: ctx.now() };
  const open = await ctx.db.withOrg(org.id, (tx) => openTurn(tx, question, asking));
  return eventsOf(ctx, org.id, analyst, open, left);
}
