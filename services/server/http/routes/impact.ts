import { getImpactSummary, getVerdict, listCveAssets, listImpact } from '@/lib/contract/impact';
import type { Context } from '../../context';
import { listMatchedAssets } from '../../features/impact/assets';
import { listImpactItems, summarizeImpact } from '../../features/impact/dashboard';
import { readVerdict } from '../../features/impact/verdict';
import type { Serve } from '../api';

export function impactRoutes(serve: Serve, { now }: Context): void {
  serve(listCveAssets, ({ org, params, query }) =>
    org.run((tx) => listMatchedAssets(tx, params.cveId, query)),
  );
  serve(getVerdict, ({ org, params }) => org.run((tx) => readVerdict(tx, params.cveId, now())));
  serve(listImpact, ({ org, query }) => org.run((tx) => listImpactItems(tx, query, now())));
  serve(getImpactSummary, ({ org }) => org.run((tx) => summarizeImpact(tx, now())));
}
