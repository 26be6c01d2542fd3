import type { Context } from '../../context';
import type { Serve } from '../api';

export function accountRoutes(_serve: Serve, _ctx: Context): void {}
