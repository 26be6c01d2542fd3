import type { FastifyInstance } from 'fastify';
import type { World } from '../world';

export type SnykOptions = { corpus?: string };
export type SnykControls = Record<never, never>;

export function registerSnyk(
  _app: FastifyInstance,
  _world: World,
  _options: SnykOptions,
): SnykControls {
  return {};
}
