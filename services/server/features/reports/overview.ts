import type { ReportFigures } from '@/lib/contract/reports';
import { INTEGRATIONS, type SpotlightScope } from '@/lib/domain/integrations';
import type { OrgTx } from '../../db/database';
import { tierTotals } from '../findings/totals';
import { summarizeImpact } from '../impact/dashboard';
import { connectedTools } from '../integrations/state';
import { readExposure } from '../notifications/exposure';

export type Overview = Pick<
  ReportFigures,
  'totalAssets' | 'matchedCves' | 'matchedKev' | 'tiers' | 'gaps'
> & { matchedCurrentZeroDays: number };

/** No gap for the Impact Dashboard, which every scope covers, but one for totals of all findings. */
const SCOPE_GAPS: Record<SpotlightScope, string[]> = {
  kev: ['Endpoint vulnerabilities are read only for KEV CVEs and zero-days.'],
  critical_high: [
    'Endpoint vulnerabilities below high severity are read only for KEV CVEs and zero-days.',
  ],
  all: [],
};

/** Where the organization stands now, and what those totals leave out. The analyst reads it too. */
export async function readOverview(tx: OrgTx, now: Date): Promise<Overview> {
  const { totalAssets, gaps, checking } = await summarizeImpact(tx, now);
  const { cves, kev, currentZeroDays } = await readExposure(tx, now);
  const endpoint = (await connectedTools(tx)).get('endpoint');
  return {
    totalAssets,
    matchedCves: cves,
    matchedKev: kev,
    matchedCurrentZeroDays: currentZeroDays.length,
    tiers: await tierTotals(tx),
    gaps: [
      ...gaps.map(({ message }) => message),
      ...(endpoint
        ? SCOPE_GAPS[INTEGRATIONS.endpoint.filters.parse(endpoint.filters).spotlight]
        : []),
      ...(checking ? ['New CVEs or software are still being checked.'] : []),
    ],
  };
}
