import type { FastifyInstance } from 'fastify';
import type { World } from '../world';

export type ModelOptions = { corpus?: string };
export type ModelControls = Record<never, never>;

export function registerModel(
  _app: FastifyInstance,
  _world: World,
  _options: ModelOptions,
): ModelControls {
  return {};
}
