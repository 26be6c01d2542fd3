import { setTimeout as sleep } from 'node:timers/promises';

export type Reply = { status: number; headers: Headers; body: any };

/** Calls the API over HTTP. JSON comes back parsed, text as a string and the rest as a Buffer. */
export function apiClient(url: string, accessToken?: string) {
  async function call(method: string, path: string, body?: unknown, headers = {}): Promise<Reply> {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const type = response.headers.get('content-type') ?? 'text/';
    const bytes = Buffer.from(await response.arrayBuffer());
    const content = type.startsWith('text/') ? bytes.toString() : bytes;
    return {
      status: response.status,
      headers: response.headers,
      body: type.includes('json') ? JSON.parse(bytes.toString()) : content,
    };
  }

  /** The body of a call that must succeed. */
  async function ok(method: string, path: string, body?: unknown) {
    const reply = await call(method, path, body);
    if (reply.status >= 300)
      throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  return {
    call,
    get: (path: string) => ok('GET', path),
    post: (path: string, body?: unknown) => ok('POST', path, body),
    put: (path: string, body?: unknown) => ok('PUT', path, body),
    patch: (path: string, body?: unknown) => ok('PATCH', path, body),
    delete: (path: string, body?: unknown) => ok('DELETE', path, body),
    /** Every item of a list, page after page. */
    async all(path: string) {
      const items: any[] = [];
      for (let cursor = ''; cursor !== null;) {
        const page = await ok(
          'GET',
          `${path}${path.includes('?') ? '&' : '?'}limit=200${cursor && `&cursor=${cursor}`}`,
        );
        items.push(...page.items);
        cursor = page.nextCursor;
      }
      return items;
    },
  };
}

export type ApiClient = ReturnType<typeof apiClient>;

/** The latest code that the server printed for this address. */
export function printedCode(printed: string[], email: string) {
  return printed.findLast((line) => line.startsWith(`Sign-in code for ${email}: `))?.slice(-6);
}

/** Signs in with the code that the server prints next for this address. */
export async function signInWith(url: string, printed: string[], email: string) {
  const anonymous = apiClient(url);
  const before = printed.length;
  await anonymous.post('/auth/code', { email });
  const code = () => printedCode(printed.slice(before), email);
  // Another process's output can arrive after its reply.
  for (let tries = 0; !code() && tries < 500; tries++) await sleep(10);
  const tokens = await anonymous.post('/auth/verify', { email, code: code() });
  return { ...apiClient(url, tokens.accessToken), url, email, tokens };
}
