import { fetch } from 'expo/fetch';
import { errorReply, type ErrorCode } from '@/lib/contract/common';
import { connection } from './connection';
import { ApiFailure } from './failure';
import { serverAddress } from './server-address';

export type HttpRequest = {
  method: string;
  /** With its query string. */
  path: string;
  body?: unknown;
  signal?: AbortSignal;
  timeoutMs?: number;
};

/** Takes what is wanted from a successful response, within the request's time-out. */
export type Reader<Result> = (response: Response) => Promise<Result>;

const TIMEOUT_MS = 15_000;
/** What a proxy answers while the server behind it is away. */
const GATEWAY_STATUSES = [502, 503, 504];

export function badReply(): ApiFailure {
  return new ApiFailure(
    'bad_reply',
    'The server’s reply was not understood. Check its address, or update the app.',
  );
}

export async function readJson(response: Response): Promise<unknown> {
  const text = await response.text();
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

async function refusal(response: Response): Promise<Error> {
  const reply = errorReply.safeParse(await readJson(response));
  if (!reply.success) {
    return GATEWAY_STATUSES.includes(response.status) ? new Error('No server') : badReply();
  }
  const { code, message } = reply.data.error;
  return new ApiFailure(
    code as ErrorCode,
    message,
    Number(response.headers.get('retry-after')) || null,
  );
}

/** One request to the server. Throws an `ApiFailure`, unless the caller's signal ended it. */
export async function exchange<Result>(
  { method, path, body, signal, timeoutMs = TIMEOUT_MS }: HttpRequest,
  accessToken: string | null,
  read: Reader<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, timeoutMs);
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort, { once: true });
  try {
    const response = (await fetch(serverAddress() + path, {
      method,
      headers: {
        accept: 'application/json, */*',
        ...(accessToken !== null && { authorization: `Bearer ${accessToken}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: body === undefined ? undefined : JSON.stringify(body),
      signal: controller.signal,
    })) as Response;
    if (!response.ok) throw await refusal(response);
    const result = await read(response);
    connection.setState({ reachable: true });
    return result;
  } catch (error) {
    if (signal?.aborted) throw error;
    connection.setState({ reachable: error instanceof ApiFailure });
    if (error instanceof ApiFailure) throw error;
    throw new ApiFailure(
      'offline',
      controller.signal.aborted
        ? 'The server took too long to answer.'
        : 'The server cannot be reached. Check your connection.',
    );
  } finally {
    clearTimeout(timer);
  }
}
