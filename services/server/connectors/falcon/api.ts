import { z } from 'zod';
import type { CredentialsOf, FalconRegion } from '@/lib/domain/integrations';
import { MINUTE } from '@/lib/domain/time';
import type { HttpResponse } from '../../net/http-response';
import type { Io } from '../../net/io';
import { failureOfStatus, UpstreamError } from '../../net/upstream-error';
import type { Module } from '../connector';
import { quote, type Probe } from '../failures';
import { lenient, text } from '../records';
import { HOSTS, isRedirect, rateLimitWait, redirectedRegion, requestToken } from './token';

const MAX_REPLY_BYTES = 64 * 2 ** 20;
const RETRIES = 5;
/** Further tries after a reply that was cut off, or a 200 that holds a server error. */
const REREADS = 2;

export type FalconModule = Module & Probe;

export type Call = {
  /** The API scope that it needs, as the Falcon console names it. */
  scope: string;
  path: string;
  query?: Record<string, string | number | string[] | undefined>;
  body?: object;
  /** Takes "not found" for some of the ids asked for as an answer. */
  allowMissing?: boolean;
  /** Findings do not need it, so where it is not offered the module is unavailable and not failing. */
  optional?: boolean;
};

const envelope = z.object({
  meta: lenient(
    z.object({
      trace_id: text,
      pagination: lenient(z.object({ total: lenient(z.number()), after: text, offset: text })),
    }),
  ),
  resources: z.array(z.unknown()).nullish(),
  errors: z.array(z.object({ code: lenient(z.number()), message: text })).nullish(),
});
type Envelope = z.infer<typeof envelope>;

export type Reply = { resources: unknown[]; total?: number; after?: string; offset?: string };

export class CursorExpired extends UpstreamError {
  constructor() {
    super('unavailable', "Falcon's paging cursor kept expiring before the list was read");
  }
}

export type FalconApi = { region(): FalconRegion; call(call: Call): Promise<Reply> };

function urlOf(region: FalconRegion, { path, query = {} }: Call): string {
  const url = new URL(path, `https://${HOSTS[region]}`);
  for (const [name, values] of Object.entries(query)) {
    for (const value of [values ?? []].flat()) url.searchParams.append(name, String(value));
  }
  return url.href;
}

async function readEnvelope(response: HttpResponse): Promise<Envelope> {
  if (response.status >= 300) {
    // A gateway's error page is not JSON, and the status says enough.
    return envelope.safeParse(await response.json().catch(() => null)).data ?? {};
  }
  const { data } = envelope.safeParse(await response.json());
  if (data?.meta || data?.resources || data?.errors?.length) return data;
  throw new UpstreamError('bad-response', 'Falcon sent a reply in a form that is not its own');
}

function failureOf(call: Call, status: number, body: Envelope, secrets: string[]) {
  const isMissingId = (code?: number) => call.allowMissing && body.resources && code === 404;
  const error = body.errors?.find(({ code }) => !isMissingId(code));
  if (!error && (status < 300 || isMissingId(status))) return undefined;
  const code = status >= 300 ? status : (error?.code ?? 500);
  // The token is fresh by now, and Falcon sometimes answers a missing scope with 401.
  if (code === 401 || code === 403) {
    return new UpstreamError(
      'permission',
      `The API client lacks the scope "${call.scope}: Read", or your subscription does not include it.`,
    );
  }
  if (code === 404 && (call.query?.after || call.query?.offset || 'after' in (call.body ?? {}))) {
    return new CursorExpired();
  }
  if (code === 404 && call.optional) {
    return new UpstreamError('permission', `Falcon does not offer ${call.scope} at this address.`);
  }
  const trace = body.meta?.trace_id ? ` (trace ${quote(body.meta.trace_id, secrets)})` : '';
  const words = error?.message ? `: ${quote(error.message, secrets)}` : '';
  return new UpstreamError(
    failureOfStatus(code),
    `Falcon answered ${code} for ${call.scope}${words}${trace}`,
  );
}

/** Signs in, and keeps the token and the region right for as long as calls are made. */
export async function connect(
  io: Io,
  credentials: CredentialsOf<'endpoint'>,
  region: FalconRegion,
): Promise<FalconApi> {
  let token = await requestToken(io, credentials, region);
  const renew = async (where = token.region) => {
    token = await requestToken(io, credentials, where);
  };

  const send = (call: Call) =>
    io.http.request({
      url: urlOf(token.region, call),
      method: call.body ? 'POST' : 'GET',
      headers: {
        accept: 'application/json',
        ...(call.body && { 'content-type': 'application/json' }),
      },
      secretHeaders: { authorization: `Bearer ${token.value}` },
      body: call.body && JSON.stringify(call.body),
      redirect: 'manual',
      maxBytes: MAX_REPLY_BYTES,
      timeoutMs: 2 * MINUTE,
      retries: RETRIES,
      retryDelayMs: (response) => rateLimitWait(io, response),
      signal: io.signal,
    });

  async function sendSignedIn(call: Call): Promise<HttpResponse> {
    if (io.now().getTime() >= token.renewAt) await renew();
    const response = await send(call);
    if (isRedirect(response)) {
      await renew(await redirectedRegion(response));
    } else if (response.status === 401) {
      await response.discard();
      await renew();
    } else {
      return response;
    }
    return send(call);
  }

  return {
    region: () => token.region,
    async call(call) {
      for (let attempt = 0; ; attempt++) {
        const response = await sendSignedIn(call);
        try {
          const body = await readEnvelope(response);
          const secrets = [...Object.values(credentials), token.value];
          const failure = failureOf(call, response.status, body, secrets);
          if (failure) throw failure;
          return { resources: body.resources ?? [], ...body.meta?.pagination };
        } catch (error) {
          const mayPass =
            response.status < 300 &&
            error instanceof UpstreamError &&
            !(error instanceof CursorExpired) &&
            (error.kind === 'bad-response' || error.kind === 'unavailable');
          if (!mayPass || attempt >= REREADS) throw error;
        }
      }
    },
  };
}
