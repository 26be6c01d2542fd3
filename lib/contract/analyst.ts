import { z } from 'zod';
import { CHAT_CONTEXTS, MAX_QUESTION_LENGTH } from '../domain/analyst';
import { cveId, id, instant, orgParams, pageOf, pageQuery } from './common';
import { route } from './route';

const contextType = z.enum(CHAT_CONTEXTS, `must be one of ${CHAT_CONTEXTS.join(', ')}`);
const chatParams = orgParams.extend({ chatId: id });

/** `rules` composes its replies on the server; `model` is the operator's self-hosted one. */
const analystKind = z.enum(['rules', 'model']);
export type AnalystKind = z.infer<typeof analystKind>;

export const questionText = z
  .string('must be text')
  .overwrite((text) => text.replaceAll('\0', '').trim())
  .min(1, 'must not be empty')
  .max(MAX_QUESTION_LENGTH, `must have at most ${MAX_QUESTION_LENGTH} characters`);

const CONTEXT_IDS = { cve: cveId, finding: id.toLowerCase(), none: z.any().transform(() => null) };

const question = z
  .object({
    contextType,
    /** A CVE's or a finding's id. A saved chat keeps the context that it began with. */
    contextId: z.string().max(60).nullish(),
    chatId: id.nullish(),
    message: questionText,
  })
  .transform((body, context) => {
    const { data = null, error } = CONTEXT_IDS[body.contextType].safeParse(body.contextId ?? '');
    if (error && !body.chatId)
      context.addIssue({ code: 'custom', path: ['contextId'], message: error.issues[0]?.message });
    return { ...body, contextId: data };
  });
export type Question = z.output<typeof question>;

/** The `data` of each server-sent event. A stream ends with `done` or `error`. */
export const chatEvent = z.discriminatedUnion('type', [
  z.object({ type: z.literal('start'), chatId: id, turn: z.number(), analyst: analystKind }),
  z.object({ type: z.literal('delta'), text: z.string() }),
  z.object({ type: z.literal('done') }),
  z.object({ type: z.literal('error'), message: z.string() }),
]);
export type ChatEvent = z.infer<typeof chatEvent>;

export const askAnalyst = route({
  method: 'POST',
  path: '/orgs/:id/ai/chat',
  summary: 'Ask the analyst. The events are start, any number of delta, then done or error',
  access: 'member',
  params: orgParams,
  body: question,
  produces: 'text/event-stream; charset=utf-8',
});

const chatSummary = z.object({
  id,
  contextType,
  contextId: z.string().nullable(),
  /** The start of the first question. */
  title: z.string(),
  updatedAt: instant,
});
export type ChatSummary = z.infer<typeof chatSummary>;

const chatMessage = z.object({
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  at: instant,
  /** Shared by a question and its reply. A question whose reply failed stands alone. */
  turn: z.number(),
  analyst: analystKind,
});
export type ChatMessage = z.infer<typeof chatMessage>;

const chat = chatSummary.extend({ messages: z.array(chatMessage) });
export type Chat = z.infer<typeof chat>;

export const listChats = route({
  method: 'GET',
  path: '/orgs/:id/ai/chats',
  summary: 'Your own chats, latest first',
  access: 'member',
  params: orgParams,
  query: pageQuery,
  reply: pageOf(chatSummary),
});

export const getChat = route({
  method: 'GET',
  path: '/orgs/:id/ai/chats/:chatId',
  summary: 'One of your chats, with its messages',
  access: 'member',
  params: chatParams,
  reply: chat,
});

export const deleteChat = route({
  method: 'DELETE',
  path: '/orgs/:id/ai/chats/:chatId',
  summary: 'Delete one of your chats',
  access: 'member',
  params: chatParams,
});

const sentMessage = z.object({
  role: z.enum(['system', 'user', 'assistant']),
  content: z.string(),
});
export type SentMessage = z.infer<typeof sentMessage>;

const sent = z.object({ analyst: analystKind, messages: z.array(sentMessage) });
export type WhatWasSent = z.infer<typeof sent>;

export const getSent = route({
  method: 'GET',
  path: '/orgs/:id/ai/chats/:chatId/sent/:turn',
  summary: 'Everything that the analyst was given for one question',
  access: 'member',
  params: chatParams.extend({ turn: z.coerce.number<number>().int().min(1).max(1000) }),
  reply: sent,
});
