import type { FastifyInstance } from 'fastify';
import type { World } from '../world';

export type FeedsOptions = { corpus?: string };
export type FeedsControls = Record<never, never>;

export function registerFeeds(
  _app: FastifyInstance,
  _world: World,
  _options: FeedsOptions,
): FeedsControls {
  return {};
}
