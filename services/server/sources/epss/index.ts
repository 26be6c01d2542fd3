import { downloadIfChanged, MB, type FileVersion } from '../shared/download';
import { inPieces } from '../shared/pages';
import { readRecords } from '../shared/records';
import type { Source } from '../source';
import { readEpssFile, readEpssRow } from './schema';

const REQUEST = {
  url: 'https://epss.empiricalsecurity.com/epss_scores-current.csv.gz',
  gunzip: true,
  maxBytes: 64 * MB,
};
const PAGE_SIZE = 10_000;

type Cursor = { version?: FileVersion; scoredAt?: string | null };

export const epss: Source<Cursor> = {
  id: 'epss',
  name: 'FIRST EPSS',
  homepage: 'https://www.first.org/epss',
  credit: 'Exploit Prediction Scoring System (EPSS) scores from FIRST: https://www.first.org/epss',
  revision: 1,
  async *pull(io, from) {
    // Read whole before any page is given, so that a damaged file changes no score.
    const file = await downloadIfChanged(io, REQUEST, from?.version);
    if (!file) return;
    const { scoredAt, rows } = readEpssFile(file.text);
    if (scoredAt && from?.scoredAt && scoredAt < from.scoredAt) return;
    const next = { version: file.version, scoredAt };
    if (file.version.digest === from?.version?.digest) return yield { next };

    let read = 0;
    for (const piece of inPieces(rows, PAGE_SIZE)) {
      const { items, rejected } = readRecords(piece, readEpssRow);
      read += piece.length;
      yield {
        epss: items,
        rejected,
        progress: { label: 'EPSS scores', done: read / rows.length },
        ...(read < rows.length ? { next: from ?? {} } : { next, newestAt: scoredAt ?? undefined }),
      };
    }
  },
};
