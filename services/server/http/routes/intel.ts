import { getCve } from '@/lib/contract/cve-detail';
import { getFeedSummary, listCves } from '@/lib/contract/cves';
import { listSources } from '@/lib/contract/sources';
import type { Context } from '../../context';
import { readOrgDetail } from '../../features/intel/detail';
import { listFeed } from '../../features/intel/feed';
import { sourceStatuses } from '../../features/intel/source-states';
import { summarizeFeed } from '../../features/intel/summary';
import type { Serve } from '../api';

export function intelRoutes(serve: Serve, ctx: Context): void {
  serve(listCves, ({ org, query }) => org.run((tx) => listFeed(tx, query, ctx.now())));
  serve(getFeedSummary, ({ org, query }) => org.run((tx) => summarizeFeed(tx, query, ctx.now())));
  serve(getCve, ({ org, params }) => org.run((tx) => readOrgDetail(tx, params.cveId, ctx.now())));
  serve(listSources, async () => ({
    items: await sourceStatuses(ctx.db.public, ctx.now()),
    nextCursor: null,
  }));
}
