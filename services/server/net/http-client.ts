import { EnvHttpProxyAgent, request as send } from 'undici';
import { MINUTE, SECOND } from '@/lib/domain/time';
import { messageOf } from '../errors';
import { HttpResponse } from './http-response';
import { UpstreamError } from './upstream-error';

export type HttpRequest = {
  url: string;
  method?: 'GET' | 'POST';
  headers?: Record<string, string>;
  /** Headers that hold a secret. They never follow a redirect to another origin. */
  secretHeaders?: Record<string, string>;
  body?: string | Uint8Array;
  /** The largest reply to read, after unpacking. */
  maxBytes: number;
  signal: AbortSignal;
  /** The longest silence before the headers, and between two pieces of the body. */
  timeoutMs?: number;
  /** `manual` returns a 3xx to the caller. Only a GET is ever followed. */
  redirect?: 'follow' | 'manual';
  /** Further tries after a network error, a 408, a 429 or a 5xx. */
  retries?: number;
  /** The wait that a reply asks for, where a service does not use `Retry-After`. */
  retryDelayMs?(response: HttpResponse): number | undefined;
  /** Of the requests that share a key, at most `burst` (1 by default) start in any interval. */
  pace?: { key: string; intervalMs: number; burst?: number };
  /** Skips the mirror: for an address that the operator gave. */
  direct?: boolean;
};

/** The one way out. It returns a reply of any status, and throws `UpstreamError` when none came. */
export interface HttpClient {
  request(request: HttpRequest): Promise<HttpResponse>;
  close(): Promise<void>;
}

export type HttpClientOptions = {
  mirror: string | undefined;
  sleep(ms: number, signal: AbortSignal): Promise<void>;
};

const USER_AGENT = 'Mozilla/5.0 (compatible; vuln-intel/0.1)';
const MAX_REDIRECTS = 5;
const MAX_WAIT_MS = 2 * MINUTE;
const REDIRECTS = [301, 302, 303, 307, 308];

const isTransient = (status: number) => status === 408 || status === 429 || status >= 500;

function retryAfterMs(response: HttpResponse): number | undefined {
  const value = response.header('retry-after');
  if (!value) return undefined;
  const wait = /^\d+$/.test(value) ? Number(value) * SECOND : Date.parse(value) - Date.now();
  return Number.isNaN(wait) ? undefined : Math.max(wait, 0);
}

export function createHttpClient({ mirror, sleep }: HttpClientOptions): HttpClient {
  const dispatcher = new EnvHttpProxyAgent({
    // A proxy could not reach a mirror or a model on this machine.
    noProxy:
      process.env.NO_PROXY === '*'
        ? '*'
        : `localhost,127.0.0.1,[::1],${process.env.no_proxy ?? process.env.NO_PROXY ?? ''}`,
  });
  const recentStarts = new Map<string, number[]>();

  async function awaitTurn({ pace, signal }: HttpRequest): Promise<void> {
    if (!pace) return;
    const now = Date.now();
    const { key, intervalMs, burst = 1 } = pace;
    const starts = recentStarts.get(key) ?? [];
    const slot = Math.max(now, (starts.at(-burst) ?? -Infinity) + intervalMs);
    recentStarts.set(key, [...starts, slot].slice(-burst));
    if (slot > now) await sleep(slot - now, signal);
  }

  async function sendOnce(request: HttpRequest, url: URL): Promise<HttpResponse> {
    const timeout = request.timeoutMs ?? 30 * SECOND;
    const sameOrigin = url.origin === new URL(request.url).origin;
    const target =
      mirror && !request.direct ? `${mirror}/${url.host}${url.pathname}${url.search}` : url;
    try {
      const raw = await send(target, {
        dispatcher,
        method: request.method ?? 'GET',
        headers: {
          'user-agent': USER_AGENT,
          // A .gz file that is also labelled as encoded could not be told from one packed twice.
          ...(!url.pathname.endsWith('.gz') && { 'accept-encoding': 'gzip' }),
          ...request.headers,
          ...(sameOrigin && request.secretHeaders),
        },
        body: request.body,
        signal: request.signal,
        headersTimeout: timeout,
        bodyTimeout: timeout,
      });
      return new HttpResponse(url.href, raw, request.maxBytes, request.signal);
    } catch (error) {
      request.signal.throwIfAborted();
      throw new UpstreamError('unavailable', `Could not reach ${url.host}: ${messageOf(error)}`);
    }
  }

  async function follow(request: HttpRequest): Promise<HttpResponse> {
    const follows = request.redirect !== 'manual' && request.method !== 'POST';
    let url = new URL(request.url);
    for (let hop = 0; hop <= MAX_REDIRECTS; hop++) {
      const response = await sendOnce(request, url);
      const location = response.header('location');
      if (!follows || !location || !REDIRECTS.includes(response.status)) return response;
      await response.discard();
      const next = URL.parse(location, url.href);
      if (next?.protocol !== 'https:') {
        throw new UpstreamError(
          'bad-response',
          `${url.host} redirected to an address that is not https`,
        );
      }
      url = next;
    }
    throw new UpstreamError('bad-response', `${url.host} redirected too many times`);
  }

  return {
    async request(request) {
      for (let attempt = 0; ; attempt++) {
        const isLast = attempt >= (request.retries ?? 3);
        let wait = SECOND * 2 ** attempt;
        await awaitTurn(request);
        try {
          const response = await follow(request);
          if (isLast || !isTransient(response.status)) return response;
          wait = request.retryDelayMs?.(response) ?? retryAfterMs(response) ?? wait;
          if (wait > MAX_WAIT_MS) return response;
          await response.discard();
        } catch (error) {
          if (isLast || !(error instanceof UpstreamError) || error.kind !== 'unavailable')
            throw error;
        }
        await sleep(wait, request.signal);
      }
    },
    close: () => dispatcher.destroy(),
  };
}
