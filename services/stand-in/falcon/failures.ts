import { randomUUID } from 'node:crypto';
import type { Fault } from '../faults';

export function envelope(rest: object, pagination?: object): object {
  const meta = { query_time: 0.01, powered_by: 'stand-in', trace_id: randomUUID(), pagination };
  return { meta, ...rest };
}

type Reply = Omit<Extract<Fault, { status: number }>, 'match'>;

function reply(status: number, code: number, message: string, headers = {}): Reply {
  return {
    status,
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(envelope({ resources: [], errors: [{ code, message }] })),
  };
}

/** Falcon's ways to fail, to spread into a fault: `inject({ match, ...FALCON_FAILURES.x() })`. */
export const FALCON_FAILURES = {
  rateLimited: (until: Date): Reply =>
    reply(429, 429, 'API rate limit exceeded.', {
      'x-ratelimit-remaining': '0',
      'x-ratelimit-retryafter': String(Math.ceil(until.getTime() / 1000)),
    }),
  serverError: (): Reply => reply(500, 500, 'Internal Server Error'),
  errorInSuccess: (): Reply => reply(200, 500, 'Search failed on some shards'),
  tokenExpired: (): Reply => reply(401, 401, 'access denied, invalid bearer token'),
  cursorExpired: (): Reply =>
    reply(404, 404, "Search context expired, 'after' key no longer valid"),
  /** For the token request: the caller is not on the tenant's IP allowlist. */
  addressRefused: (): Reply => reply(403, 403, 'access denied, authorization failed'),
};
