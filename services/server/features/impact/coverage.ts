import type { CoverageGap } from '@/lib/contract/impact';
import { counted } from '@/lib/domain/counted';
import { TOOL_LABELS, type Severity, type Tool } from '@/lib/domain/vocabulary';
import { CONNECTORS } from '../../connectors/registry';
import type { ModuleCoverage, ToolCoverage } from '../integrations/coverage';

// Which assets were really checked. Silence from a tool that never looked is not an all clear.

/** What each tool's assets are called, and its module that reports vulnerabilities. */
const SCANNERS: Record<Tool, { assets: string; module: string }> = {
  code_scanner: { assets: 'Repositories', module: 'issues' },
  endpoint: { assets: 'Endpoints', module: 'spotlight' },
  cloud: { assets: 'Cloud resources', module: 'findings' },
};

export type CheckedCve = {
  severity: Severity | null;
  /** On KEV or a current zero-day, so a tool that reads only those is asked for it. */
  onWatchlist: boolean;
  /** Matched against installed software, which takes a record that names a product. */
  bySoftware: boolean;
  publishedAt: Date | null;
};

export type Checked = { assets: number; at: Date | null; gap: CoverageGap | null };
type Obstacle = { kind: CoverageGap['kind']; because: string };

/** Why a module's data cannot be relied on; null when it can. */
function obstacleOf(
  { tool, status }: ToolCoverage,
  module: ModuleCoverage | undefined,
): Obstacle | null {
  const { vendor } = TOOL_LABELS[tool];
  if (status === 'unconfigured')
    return { kind: 'not_connected', because: `${vendor} is not connected` };
  if (status === 'disabled') return { kind: 'not_connected', because: `${vendor} is disabled` };
  if (module?.status === 'unavailable')
    return { kind: 'denied', because: `${vendor} denied access to ${module.label}` };
  if (!module?.readAt) return { kind: 'not_synced', because: `${vendor} has not finished a sync` };
  return module.stale ? { kind: 'stale', because: `the data from ${vendor} is stale` } : null;
}

const scannerOf = ({ tool, modules }: ToolCoverage) =>
  modules.find(({ id }) => id === SCANNERS[tool].module);
const inventoryOf = ({ modules }: ToolCoverage) =>
  modules.find(({ provides }) => provides === 'software');

function scannerObstacle(coverage: ToolCoverage, cve: CheckedCve): Obstacle | null {
  const { tool, filters } = coverage;
  const { vendor } = TOOL_LABELS[tool];
  const module = scannerOf(coverage);
  const obstacle = obstacleOf(coverage, module);
  if (obstacle || !module?.readAt) return obstacle;
  const covers = (watched: boolean) =>
    CONNECTORS[tool].covers(filters, { severity: cve.severity, watched });
  if (!covers(cve.onWatchlist))
    return { kind: 'out_of_scope', because: `it is outside the scope set for ${vendor}` };
  if (!covers(module.watched) || (cve.publishedAt && module.readAt < cve.publishedAt))
    return { kind: 'not_synced', because: `${vendor} has not been asked about it yet` };
  return null;
}

/** How many of one tool's assets were checked for a CVE, and what is missing. */
export function checkedBy(
  coverage: ToolCoverage,
  cve: CheckedCve,
  inventoriedAssets: number,
): Checked {
  const { tool, assetCount, silentCount } = coverage;
  const { assets } = SCANNERS[tool];
  const obstacle = scannerObstacle(coverage, cve);
  if (!obstacle)
    return { assets: assetCount - silentCount, at: scannerOf(coverage)?.readAt ?? null, gap: null };

  const inventory = inventoryOf(coverage);
  const listed =
    cve.bySoftware && !obstacleOf(coverage, inventory)
      ? Math.min(inventoriedAssets, assetCount)
      : 0;
  if (listed === 0) {
    const message = `${assets} were not checked for this CVE: ${obstacle.because}.`;
    return { assets: 0, at: null, gap: { tool, kind: obstacle.kind, message } };
  }
  const rest =
    assetCount > listed
      ? ` Not checked, for lack of an inventory: ${counted(assetCount - listed, 'asset')}.`
      : '';
  const message = `${assets} were checked only by their installed software: ${obstacle.because}.${rest}`;
  return {
    // The fewest that it can be, since the silent hosts may all be among the listed.
    assets: Math.max(0, listed - silentCount),
    at: inventory?.readAt ?? null,
    gap: { tool, kind: obstacle.kind, message },
  };
}

/** What a tool that did answer could not see. */
export function blindSpots(coverage: ToolCoverage): CoverageGap[] {
  const { tool, silentCount } = coverage;
  const scanner = scannerOf(coverage);
  if (obstacleOf(coverage, scanner) && obstacleOf(coverage, inventoryOf(coverage))) return [];
  const messages = [
    silentCount > 0 &&
      `${counted(silentCount, 'host')} could not be checked: not seen for 7 days, or in reduced functionality.`,
    scanner &&
      scanner.rejected > 0 &&
      `${counted(scanner.rejected, 'record')} from ${TOOL_LABELS[tool].vendor} could not be read.`,
  ];
  return messages.flatMap((message) => (message ? { tool, kind: 'partial', message } : []));
}

/** What keeps a tool from answering for zero-days and KEV CVEs in general. */
export function generalGaps(coverage: ToolCoverage): CoverageGap[] {
  const { tool } = coverage;
  const { assets } = SCANNERS[tool];
  const inventory = inventoryOf(coverage);
  const scanner = obstacleOf(coverage, scannerOf(coverage));
  const listing = obstacleOf(coverage, inventory);
  if (scanner) {
    const how = listing ? 'not checked' : 'checked only by their installed software';
    return [{ tool, kind: scanner.kind, message: `${assets} are ${how}: ${scanner.because}.` }];
  }
  if (!inventory || !listing) return [];
  return [
    {
      tool,
      kind: 'no_inventory',
      message: `Installed software is not checked: ${listing.because}.`,
    },
  ];
}

/** The oldest of the times at which the data was read. */
export function oldest(times: (Date | null)[]): Date | null {
  return times.reduce((first, at) => (at && (!first || at < first) ? at : first), null);
}
