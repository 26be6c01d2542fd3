import { MINUTE } from '@/lib/domain/time';
import { UpstreamError } from '../../net/upstream-error';
import type { Source, SourceIo } from '../source';
import { readGaps, readNewChanges } from './changes';
import { firstCursor, Run, type NvdCursor, type NvdPage } from './cursor';
import { loadFile, requestFile } from './files';

/** How long new CVEs may wait behind history. */
const CHANGES_EVERY = 5 * MINUTE;
/** After this many files with no reply at all, the host is down and the rest can wait. */
const SILENT_TRIES = 3;

/** Runs a step, and returns its failure so that the other steps still run. */
async function* attempt(
  pages: AsyncIterable<NvdPage>,
): AsyncGenerator<NvdPage, UpstreamError | undefined> {
  try {
    yield* pages;
    return undefined;
  } catch (error) {
    if (error instanceof UpstreamError) return error;
    throw error;
  }
}

/** Loads the files that remain, and returns the first failure. */
async function* loadHistory(
  io: SourceIo,
  run: Run,
): AsyncGenerator<NvdPage, UpstreamError | undefined> {
  let firstFailure: UpstreamError | undefined;
  let answered = false;
  let changesAt = io.now().getTime();
  async function* load(name: string) {
    const response = await requestFile(io, name);
    answered = true;
    yield* loadFile(io, run, name, response);
  }
  for (const [tries, name] of run.cursor.files.entries()) {
    if (!answered && tries >= SILENT_TRIES) break;
    if (io.now().getTime() - changesAt >= CHANGES_EVERY) {
      yield* attempt(readNewChanges(io, run));
      changesAt = io.now().getTime();
    }
    const failure = yield* attempt(load(name));
    firstFailure ??= failure;
  }
  return firstFailure;
}

export const nvd: Source<NvdCursor> = {
  id: 'nvd',
  name: 'National Vulnerability Database',
  homepage: 'https://nvd.nist.gov',
  credit: 'This product uses data from the NVD API but is not endorsed or certified by the NVD.',
  revision: 1,
  async *pull(io, from) {
    const run = new Run(from ?? firstCursor(io.now()));
    const fileFailure = yield* loadHistory(io, run);
    const apiFailure =
      (yield* attempt(readNewChanges(io, run))) ?? (yield* attempt(readGaps(io, run)));
    if (fileFailure) {
      const { files, fileCount } = run.cursor;
      const names = files.slice(0, 4).join(', ') + (files.length > 4 ? ', …' : '');
      const missing = `${files.length} of ${fileCount} history files are not loaded yet (${names})`;
      const causes = [fileFailure.message, apiFailure?.message].filter(Boolean).join('. ');
      throw new UpstreamError(fileFailure.kind, `${missing}: ${causes}`);
    }
    if (apiFailure) throw apiFailure;
  },
};
