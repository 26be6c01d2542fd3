import { getHealth } from '@/lib/contract/health';
import type { Context } from '../../context';
import type { Serve } from '../api';

export function healthRoutes(serve: Serve, { config }: Context): void {
  serve(getHealth, async () => ({ status: 'ok' as const, notice: config.NOTICE ?? null }));
}
