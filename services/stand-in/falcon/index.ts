import type { FastifyInstance } from 'fastify';
import type { World } from '../world';

export type FalconOptions = { corpus?: string };
export type FalconControls = Record<never, never>;

export function registerFalcon(
  _app: FastifyInstance,
  _world: World,
  _options: FalconOptions,
): FalconControls {
  return {};
}
