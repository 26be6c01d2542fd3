import { createParser } from 'eventsource-parser';
import { z } from 'zod';
import { MINUTE } from '@/lib/domain/time';
import type { HttpClient } from '../../net/http-client';
import type { HttpResponse } from '../../net/http-response';
import { UpstreamError } from '../../net/upstream-error';
import { withoutAllClear } from './all-clear';
import type { Analyst } from './analyst';
import { promptOf } from './prompt';
import { standingOf } from './standing';

export type ModelSettings = { baseUrl: string; model: string; apiKey?: string };

const MAX_STREAM_BYTES = 8 * 2 ** 20;
const MAX_REPLY_LENGTH = 12_000;
const CUT_SHORT = '\n\n(The reply reached its length limit and was cut short.)';

const chunk = z.object({
  choices: z.array(
    z.object({
      delta: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }).nullish(),
      finish_reason: z.string().nullish(),
    }),
  ),
});

const failure = (what: string) => new UpstreamError('bad-response', `The model ${what}`);

async function* eventsOf(response: HttpResponse): AsyncGenerator<string> {
  const events: string[] = [];
  const parser = createParser({ onEvent: ({ data }) => events.push(data) });
  const decoder = new TextDecoder();
  for await (const bytes of response.chunks()) {
    parser.feed(decoder.decode(bytes, { stream: true }));
    yield* events.splice(0);
  }
}

async function* textOf(response: HttpResponse): AsyncGenerator<string> {
  let length = 0;
  for await (const data of eventsOf(response)) {
    if (data === '[DONE]') return;
    const { data: parsed } = chunk.safeParse(JSON.parse(data));
    if (!parsed) throw failure('sent an error, or an event that is not a chat completion');
    const { delta, finish_reason: finish } = parsed.choices[0] ?? {};
    if (delta?.refusal || finish === 'content_filter') throw failure('refused to answer');
    const text = delta?.content ?? '';
    yield text.slice(0, MAX_REPLY_LENGTH - length);
    length += text.length;
    if (finish === 'length' || length > MAX_REPLY_LENGTH) return yield CUT_SHORT;
    if (finish) return;
  }
  throw failure('ended its stream before the reply was whole');
}

/** A self-hosted model behind an OpenAI-compatible chat completions endpoint. */
export function modelAnalyst(http: HttpClient, { baseUrl, model, apiKey }: ModelSettings): Analyst {
  return {
    kind: 'model',
    async *answer(input, signal) {
      const response = await http.request({
        url: `${baseUrl}/chat/completions`,
        method: 'POST',
        direct: true,
        headers: {
          'content-type': 'application/json',
          accept: 'text/event-stream',
          // A proxy that compresses would hold the pieces back.
          'accept-encoding': 'identity',
        },
        secretHeaders: apiKey ? { authorization: `Bearer ${apiKey}` } : {},
        body: JSON.stringify({ model, stream: true, messages: promptOf(input) }),
        maxBytes: MAX_STREAM_BYTES,
        timeoutMs: MINUTE,
        retries: 0,
        signal,
      });
      yield* withoutAllClear(textOf(await response.ok()), standingOf(input.facts));
    },
  };
}
