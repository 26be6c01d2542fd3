import { getFleet, getHost, listHosts } from '@/lib/contract/fleet';
import type { Context } from '../../context';
import { notFound } from '../../errors';
import { readFleet, readHost, readHosts } from '../../features/fleet/read';
import type { Serve } from '../api';

export function fleetRoutes(serve: Serve, ctx: Context): void {
  serve(getFleet, ({ org }) => org.run((tx) => readFleet(tx, ctx.now())));
  serve(listHosts, ({ org, query }) => org.run((tx) => readHosts(tx, query)));
  serve(getHost, async ({ org, params }) => {
    const host = await org.run((tx) => readHost(tx, params.assetId));
    if (!host) throw notFound('Host');
    return host;
  });
}
