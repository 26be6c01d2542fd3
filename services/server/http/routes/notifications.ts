import type { Context } from '../../context';
import type { Serve } from '../api';

export function notificationsRoutes(_serve: Serve, _ctx: Context): void {}
