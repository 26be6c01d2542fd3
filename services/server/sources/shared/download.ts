import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import type { HttpRequest } from '../../net/http-client';
import type { HttpResponse } from '../../net/http-response';
import type { Io } from '../../net/io';
import { UpstreamError } from '../../net/upstream-error';

export const MB = 2 ** 20;

/** What tells whether a file has changed. Keep it in the cursor once the file is stored. */
export type FileVersion = { url: string; digest: string; etag?: string; lastModified?: string };

export type DownloadRequest = Omit<HttpRequest, 'signal'> & { gunzip?: boolean };
export type Download = { text: string; version: FileVersion };

/** A GET that may be answered with 304 when `known` is of the same address. */
export function requestIfChanged(
  io: Io,
  request: DownloadRequest,
  known?: FileVersion,
): Promise<HttpResponse> {
  const { etag, lastModified } = known?.url === request.url ? known : ({} as Partial<FileVersion>);
  return io.http.request({
    ...request,
    signal: io.signal,
    headers: {
      ...request.headers,
      ...(etag && { 'if-none-match': etag }),
      ...(lastModified && { 'if-modified-since': lastModified }),
    },
  });
}

/** The body of a reply to `requestIfChanged`; null when it is the known one. */
export async function readIfChanged(
  response: HttpResponse,
  { url, gunzip }: DownloadRequest,
  known?: FileVersion,
): Promise<Download | null> {
  if (response.status === 304 && known?.url === url) {
    await response.discard();
    return null;
  }
  const bytes = await buffer((await response.ok()).chunks({ gunzip }));
  if (bytes.length === 0) {
    throw new UpstreamError('bad-response', `The reply from ${new URL(url).host} is empty`);
  }
  const version: FileVersion = {
    url,
    digest: createHash('sha256').update(bytes).digest('base64url'),
    etag: response.header('etag'),
    lastModified: response.header('last-modified'),
  };
  // The same bytes under a new ETag count as changed, so that the new ETag gets stored.
  const same = known?.url === url && known.digest === version.digest && known.etag === version.etag;
  return same ? null : { text: new TextDecoder().decode(bytes), version };
}

/** A whole file as text; null when it is still the known one, by its validators or its bytes. */
export async function downloadIfChanged(
  io: Io,
  request: DownloadRequest,
  known?: FileVersion,
): Promise<Download | null> {
  return readIfChanged(await requestIfChanged(io, request, known), request, known);
}
