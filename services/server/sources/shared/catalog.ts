import type { Claim } from '@/lib/domain/claim';
import type { Rejected } from '../../net/io';
import { UpstreamError } from '../../net/upstream-error';
import type { Source, SourcePage } from '../source';
import { downloadIfChanged, type DownloadRequest, type FileVersion } from './download';
import { inPieces } from './pages';

const PAGE_SIZE = 2000;

/** All that a source holds. */
export type Catalog = { items: Claim[]; rejected: Rejected[]; newestAt: string | undefined };

/**
 * A catalog that has been read whole, as pages of which only the last moves the cursor. A rejected
 * record may be one that is already stored, so a catalog with any withdraws nothing.
 */
export function* catalogPages<Cursor>(
  { items, rejected, newestAt }: Catalog,
  { from, next, whole }: { from: Cursor; next: Cursor; whole: boolean },
): Generator<SourcePage<Cursor>> {
  const pieces = [...inPieces(items, PAGE_SIZE)];
  const last = pieces.pop() ?? [];
  for (const claims of pieces) yield { claims, next: from };
  const listedEverything = whole && items.length > 0 && rejected.length === 0;
  yield { claims: last, rejected, newestAt, next, ...(listedEverything && { listedEverything }) };
}

/** `records` counts the readable entries, also those that name no CVE. */
export type Index = Catalog & { records: number };

export type IndexCursor = { version?: FileVersion };

/** Pulls a source that is one file of records. */
export function pullIndex(
  request: DownloadRequest,
  read: (text: string, now: Date) => Index,
): Source<IndexCursor>['pull'] {
  return async function* (io, from) {
    const file = await downloadIfChanged(io, request, from?.version);
    if (!file) return;
    const catalog = read(file.text, io.now());
    if (catalog.records === 0) throw new UpstreamError('bad-response', 'The index has no records');
    yield* catalogPages(catalog, {
      from: from ?? {},
      next: { version: file.version },
      whole: true,
    });
  };
}
