import type { FastifyInstance } from 'fastify';
import type { World } from '../world';
import { inventedData } from './invented';
import { recordedData, type RecordedChoice } from './recorded';
import { serveEuvd, serveGithub, serveMsrc, serveRedHat } from './routes/apis';
import { serveFiles } from './routes/files';
import { serveNvd } from './routes/nvd';

export type FeedsOptions = RecordedChoice & { corpus?: string };

export type FeedsControls = {
  /** Builds and compresses every file now, so that a benchmark does not time the stand-in. */
  warm(): Promise<void>;
  /** Moves on to the next day's EPSS file, in which every generated CVE's score differs. */
  nextEpssDay(): void;
  /** Serves another of the corpus's KEV catalogs, such as 2026.07.24. */
  useKevCatalog(version: string): void;
};

/** The eleven structured sources, at their real paths. */
export function registerFeeds(
  app: FastifyInstance,
  world: World,
  { corpus, ...choice }: FeedsOptions,
): FeedsControls {
  let epssDay = 0;
  const data = corpus ? recordedData(corpus, choice) : inventedData(world, () => epssDay);
  const buildNvd = serveNvd(app, data, world.now);
  const buildFiles = serveFiles(app, data);
  for (const serve of [serveGithub, serveMsrc, serveRedHat, serveEuvd]) serve(app, data);
  return {
    async warm() {
      buildFiles();
      await buildNvd();
    },
    nextEpssDay: () => void epssDay++,
    useKevCatalog: (version) => void (choice.kevCatalog = version),
  };
}
