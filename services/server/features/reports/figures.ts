import type { Integration } from '@/lib/contract/integrations';
import type { ReportFigures, ReportRange } from '@/lib/contract/reports';
import type { OrgTx } from '../../db/database';
import { readFleet } from '../fleet/read';
import { readCards } from '../integrations/cards';
import { orgProfile } from '../orgs/directory';
import { readOverdueKev, readTopCves, readZeroDays } from './cves';
import { readMovement } from './movement';
import { readOverview } from './overview';
import { periodOf } from './period';

type IntegrationState = ReportFigures['integrations'][number]['state'];

function stateOf({ status, lastSyncAt, stale }: Integration): IntegrationState {
  if (status === 'unconfigured') return 'not_connected';
  if (status !== 'ok') return status;
  if (!lastSyncAt) return 'not_synced';
  return stale ? 'stale' : 'current';
}

/** Read from totals and top lists, by the functions that serve the app's other screens. */
export async function readFigures(
  tx: OrgTx,
  range: ReportRange,
  now: Date,
): Promise<ReportFigures> {
  const { name, timeZone } = await orgProfile(tx);
  const period = periodOf(range, timeZone, now);
  const cards = await readCards(tx, now);
  return {
    orgName: name,
    timeZone,
    rangeFrom: period.rangeFrom,
    rangeTo: period.rangeTo,
    generatedAt: now.toISOString(),
    ...(await readOverview(tx, now)),
    integrations: cards.map((card) => ({
      tool: card.tool,
      state: stateOf(card),
      lastSyncAt: card.lastSyncAt,
    })),
    topCves: await readTopCves(tx, now),
    movement: await readMovement(tx, period.start, period.end),
    overdueKev: await readOverdueKev(tx, period, now),
    zeroDays: await readZeroDays(tx, period, now),
    fleet: await readFleet(tx, now),
  };
}
