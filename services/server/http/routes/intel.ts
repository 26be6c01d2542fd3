import type { Context } from '../../context';
import type { Serve } from '../api';

export function intelRoutes(_serve: Serve, _ctx: Context): void {}
