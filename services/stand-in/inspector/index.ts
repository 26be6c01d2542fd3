import type { FastifyInstance } from 'fastify';
import type { World } from '../world';

export type InspectorOptions = { corpus?: string };
export type InspectorControls = Record<never, never>;

export function registerInspector(
  _app: FastifyInstance,
  _world: World,
  _options: InspectorOptions,
): InspectorControls {
  return {};
}
