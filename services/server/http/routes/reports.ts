import type { Context } from '../../context';
import type { Serve } from '../api';

export function reportsRoutes(_serve: Serve, _ctx: Context): void {}
