import type { FastifyInstance } from 'fastify';
import type { World } from '../world';

export type NewsOptions = { corpus?: string };
export type NewsControls = Record<never, never>;

export function registerNews(
  _app: FastifyInstance,
  _world: World,
  _options: NewsOptions,
): NewsControls {
  return {};
}
