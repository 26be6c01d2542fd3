import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { World } from '../world';

const completionRequest = z.object({
  model: z.string(),
  stream: z.literal(true),
  messages: z
    .array(z.object({ role: z.enum(['system', 'user', 'assistant']), content: z.string() }))
    .min(1),
});

type Behaviour = {
  /** What to answer, in place of the stock reply. */
  text?: string;
  /** `break` ends the stream halfway, `error` sends an error there, and `stall` goes silent there. */
  fault?: 'refuse' | 'break' | 'error' | 'stall';
};

export type ModelOptions = { /** The wait after each word. */ pauseMs?: number };

export type ModelControls = {
  /** The AI log: the body of each request, oldest first. Also at `GET /ai-log`. */
  log: unknown[];
  /** Holds until the next call. */
  behave(behaviour: Behaviour): void;
};

const KEPT_REQUESTS = 1000;

const event = (data: object) => `data: ${JSON.stringify(data)}\n\n`;

async function* completion(
  model: string,
  text: string,
  fault: Behaviour['fault'],
  pauseMs: number,
) {
  const chunk = (delta: object, finish_reason: string | null = null) =>
    event({
      id: 'chatcmpl-stand-in',
      object: 'chat.completion.chunk',
      created: Math.floor(Date.now() / 1000),
      model,
      choices: [{ index: 0, delta, finish_reason }],
    });
  yield chunk({ role: 'assistant', content: '' });
  if (fault === 'refuse') yield chunk({ refusal: 'I cannot help with that.' });
  const words = fault === 'refuse' ? [] : text.split(/(?= )/);
  for (const content of fault ? words.slice(0, words.length / 2) : words) {
    yield chunk({ content });
    await sleep(pauseMs);
  }
  if (fault === 'break') return;
  if (fault === 'stall') await new Promise(() => {});
  yield fault === 'error'
    ? event({ error: { type: 'server_error', message: 'The model ran out of memory' } })
    : chunk({}, 'stop');
  yield 'data: [DONE]\n\n';
}

/** An OpenAI-compatible chat completions endpoint: AI_BASE_URL is the stand-in's address plus /v1. */
export function registerModel(
  app: FastifyInstance,
  _world: World,
  { pauseMs = 5 }: ModelOptions,
): ModelControls {
  const log: unknown[] = [];
  let behaviour: Behaviour = {};

  app.get('/ai-log', async () => log);
  app.post('/v1/chat/completions', async ({ body }, reply) => {
    if (log.push(body) > KEPT_REQUESTS) log.shift();
    const { data, error } = completionRequest.safeParse(body);
    if (!data)
      return reply
        .status(400)
        .send({ error: { type: 'invalid_request_error', message: error.message } });
    const subject = /CVE-\d{4}-\d+/.exec(data.messages[0]?.content ?? '')?.[0] ?? 'your question';
    const stock = `This is the stand-in model, which reads nothing. A real one would now write about ${subject}, from the facts that it was sent.`;
    return reply
      .type('text/event-stream')
      .send(
        Readable.from(completion(data.model, behaviour.text ?? stock, behaviour.fault, pauseMs)),
      );
  });
  return { log, behave: (next) => void (behaviour = next) };
}
