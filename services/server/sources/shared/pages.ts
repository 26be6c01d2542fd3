import { UpstreamError } from '../../net/upstream-error';

/** Ends a listing that would otherwise never end. */
export const MAX_PAGES = 500;

export function tooManyPages(source: string): UpstreamError {
  return new UpstreamError('bad-response', `${source} listed over ${MAX_PAGES} pages in one poll`);
}

/** A list in pieces of at most `size`. */
export function* inPieces<T>(list: readonly T[], size: number): Generator<T[]> {
  for (let start = 0; start < list.length; start += size) yield list.slice(start, start + size);
}
