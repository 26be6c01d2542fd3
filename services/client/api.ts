import type { Parsed, Route, Sent } from '@/lib/contract/route';
import { watchRead } from './connection';
import { badReply, exchange, readJson, type HttpRequest, type Reader } from './http';
import { withAccessToken } from './tokens';

/** `{ [Name]: Value }`, which may be left out when nothing in it is required. */
export type Part<Name extends string, Value> = [Value] extends [undefined]
  ? { [Key in Name]?: undefined }
  : object extends Value
    ? { [Key in Name]?: Value }
    : { [Key in Name]: Value };

export type CallOptions = Pick<HttpRequest, 'signal' | 'timeoutMs'>;

export type CallInput<R extends Route> = Part<'params', Sent<R, 'params'>> &
  Part<'query', Sent<R, 'query'>> &
  Part<'body', Sent<R, 'body'>> &
  CallOptions;

export type Reply<R extends Route> = Parsed<R, 'reply'>;

type AnyInput = CallOptions & {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
};

const FILE_TIMEOUT_MS = 120_000;

function pathOf(route: Route, { params = {}, query = {} }: AnyInput): string {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const search = new URLSearchParams(
    Object.entries(query)
      .filter(([, value]) => value !== undefined && value !== null && value !== '')
      .map(([name, value]) => [name, String(value)]),
  ).toString();
  return search ? `${path}?${search}` : path;
}

function send<Result>(route: Route, input: AnyInput, read: Reader<Result>): Promise<Result> {
  const { body, signal, timeoutMs } = input;
  const request = { method: route.method, path: pathOf(route, input), body, signal, timeoutMs };
  return route.access === 'public'
    ? exchange(request, null, read)
    : withAccessToken((token) => exchange(request, token, read));
}

/** Calls a route of the contract and checks its reply. Throws an `ApiFailure`. */
export async function call<R extends Route>(route: R, input: CallInput<R>): Promise<Reply<R>> {
  const sent = send(route, input as AnyInput, readJson);
  const json = await (route.method === 'GET' && !input.timeoutMs ? watchRead(sent) : sent);
  const reply = route.reply?.safeParse(json);
  if (reply && !reply.success) throw badReply();
  return reply?.data as Reply<R>;
}

/** The response as soon as it begins, for a stream. From then on only `signal` ends it. */
export function callRaw<R extends Route>(route: R, input: CallInput<R>): Promise<Response> {
  return send(route, input as AnyInput, async (response) => response);
}

export type Download = { name: string; mediaType: string; bytes: Uint8Array<ArrayBuffer> };

const readFile: Reader<Download> = async (response) => ({
  name:
    /filename="?([^";/\\]+)/.exec(response.headers.get('content-disposition') ?? '')?.[1] ??
    'download',
  mediaType: response.headers.get('content-type')?.split(';')[0] ?? 'application/octet-stream',
  bytes: new Uint8Array(await response.arrayBuffer()),
});

/** A whole file, named as the server names it. */
export function download<R extends Route>(route: R, input: CallInput<R>): Promise<Download> {
  return send(route, { timeoutMs: FILE_TIMEOUT_MS, ...(input as AnyInput) }, readFile);
}

/** An organization's image as a data URI, since an image view cannot send the access token. */
export async function fetchImage(path: string, signal?: AbortSignal): Promise<string> {
  if (!path.startsWith('/orgs/')) throw badReply();
  const { mediaType, bytes } = await withAccessToken((token) =>
    exchange({ method: 'GET', path, signal }, token, readFile),
  );
  const binary = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
  return `data:${mediaType};base64,${btoa(binary)}`;
}
