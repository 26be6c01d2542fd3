import { ERROR_STATUS, type ErrorCode } from '@/lib/contract/common';
import type { Route } from '@/lib/contract/route';

export type SentRequest = {
  route: Route;
  url: URL;
  token?: string;
  params: any;
  query: any;
  body: any;
};

const handlers = new Map<Route, (request: SentRequest) => unknown>();
const requests: SentRequest[] = [];

function reply(status: number, text: string, headers: Record<string, string> = {}) {
  return {
    status,
    ok: status < 300,
    headers: { get: (name: string) => headers[name] ?? null },
    text: async () => text,
    arrayBuffer: async () => Uint8Array.from(Buffer.from(text, 'latin1')).buffer,
  };
}

async function answer(address: string, init: any) {
  if (fakeApi.offline) throw new TypeError('Network request failed');
  const url = new URL(address, 'http://127.0.0.1');
  for (const [route, handler] of handlers) {
    const pattern = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    const match = route.method === init.method && pattern.exec(url.pathname);
    if (!match) continue;
    const request = {
      route,
      url,
      token: init.headers.authorization?.replace('Bearer ', ''),
      params: { ...match.groups },
      query: Object.fromEntries(url.searchParams),
      body: init.body && JSON.parse(init.body),
    };
    requests.push(request);
    const result: any = await handler(request);
    if (result?.arrayBuffer) return result;
    return result === undefined ? reply(204, '') : reply(200, JSON.stringify(result));
  }
  return fakeApi.refuse('not_found', `No handler for ${init.method} ${url.pathname}`);
}

/**
 * The network of the component tests, which have no sockets. The app's own transport runs above
 * it, so a reply must fit the contract. The browser tests use the real server.
 */
export const fakeApi = {
  offline: false,
  /** The handler returns the JSON reply, `refuse(…)` or `raw(…)`, at once or as a promise. */
  serve: (route: Route, handler: (request: SentRequest) => unknown) => handlers.set(route, handler),
  refuse: (code: ErrorCode, message: string = code) =>
    reply(ERROR_STATUS[code], JSON.stringify({ error: { code, message } })),
  raw: reply,
  sent: (route: Route) => requests.filter((request) => request.route === route),
  fetch: (address: string, init: any) =>
    new Promise((resolve, reject) => {
      init.signal.addEventListener('abort', () => reject(new Error('Aborted')));
      answer(address, init).then(resolve, reject);
    }),
  reset() {
    handlers.clear();
    requests.length = 0;
    fakeApi.offline = false;
  },
};
