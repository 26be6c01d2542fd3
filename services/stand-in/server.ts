import Fastify from 'fastify';
import { registerFalcon, type FalconControls, type FalconOptions } from './falcon';
import { registerFaults, type Faults } from './faults';
import { registerFeeds, type FeedsControls, type FeedsOptions } from './feeds';
import { registerInspector, type InspectorControls, type InspectorOptions } from './inspector';
import { registerModel, type ModelControls, type ModelOptions } from './model';
import { registerNews, type NewsControls, type NewsOptions } from './news';
import { registerSnyk, type SnykControls, type SnykOptions } from './snyk';
import { createWorld, type World, type WorldOptions } from './world';

export type StandInOptions = WorldOptions & {
  port?: number;
  /** A folder of recorded files, served in place of the invented data. */
  corpus?: string;
  feeds?: FeedsOptions;
  news?: NewsOptions;
  falcon?: FalconOptions;
  snyk?: SnykOptions;
  inspector?: InspectorOptions;
  model?: ModelOptions;
};

export type StandIn = Faults & {
  /** The value for UPSTREAM_MIRROR. */
  url: string;
  world: World;
  feeds: FeedsControls;
  news: NewsControls;
  falcon: FalconControls;
  snyk: SnykControls;
  inspector: InspectorControls;
  model: ModelControls;
  close(): Promise<void>;
};

/** One loopback server that answers `/<host>/<path>` as each source, vendor and model would. */
export async function startStandIn(options: StandInOptions): Promise<StandIn> {
  const { corpus, port = 0 } = options;
  const app = Fastify({ forceCloseConnections: true, bodyLimit: 2 ** 24 });
  const world = createWorld(options);
  const parts = {
    ...registerFaults(app),
    feeds: registerFeeds(app, world, { corpus, ...options.feeds }),
    news: registerNews(app, world, { corpus, ...options.news }),
    falcon: registerFalcon(app, world, { corpus, ...options.falcon }),
    snyk: registerSnyk(app, world, { corpus, ...options.snyk }),
    inspector: registerInspector(app, world, { corpus, ...options.inspector }),
    model: registerModel(app, world, { ...options.model }),
  };
  const url = await app.listen({ host: '127.0.0.1', port });
  return { ...parts, url, world, close: () => app.close() };
}
