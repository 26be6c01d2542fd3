import { UpstreamError } from '../../net/upstream-error';
import { catalogPages } from '../shared/catalog';
import { downloadIfChanged, MB, type FileVersion } from '../shared/download';
import type { Source, SourceIo, SourcePage } from '../source';
import { KEV_HOMEPAGE, readKevCatalog } from './schema';

const FILE = 'known_exploited_vulnerabilities.json';
const CISA = `https://www.cisa.gov/sites/default/files/feeds/${FILE}`;
/** CISA's own copy. The first address refuses many cloud networks. */
const MIRROR = `https://raw.githubusercontent.com/cisagov/kev-data/develop/${FILE}`;

type Cursor = { version?: FileVersion; releasedAt?: string | null };

async function pagesFrom(io: SourceIo, url: string, from: Cursor): Promise<SourcePage<Cursor>[]> {
  const file = await downloadIfChanged(io, { url, maxBytes: 32 * MB, retries: 1 }, from.version);
  if (!file) return [];
  const { releasedAt, ...catalog } = readKevCatalog(file.text);
  // The mirror or a cache can run behind, and must not take back what has just been added.
  if (releasedAt && from.releasedAt && releasedAt < from.releasedAt) return [];
  // A date in the future would shut out every catalog until then.
  const isPlausible = releasedAt && releasedAt <= io.now().toISOString();
  const next = { version: file.version, releasedAt: isPlausible ? releasedAt : from.releasedAt };
  return [...catalogPages<Cursor>(catalog, { from, next, whole: true })];
}

export const kev: Source<Cursor> = {
  id: 'kev',
  name: 'CISA Known Exploited Vulnerabilities',
  homepage: KEV_HOMEPAGE,
  credit: "CISA's Known Exploited Vulnerabilities Catalog, under CC0 1.0.",
  revision: 1,
  async *pull(io, from) {
    yield* await pagesFrom(io, CISA, from ?? {}).catch((first: unknown) => {
      if (!(first instanceof UpstreamError)) throw first;
      return pagesFrom(io, MIRROR, from ?? {}).catch((second: unknown) => {
        if (!(second instanceof UpstreamError)) throw second;
        throw new UpstreamError(first.kind, `${first.message}. Its mirror: ${second.message}`);
      });
    });
  },
};
