import type { Software } from '@/lib/matching/software';
import { isPresent, type ToolState } from '@/lib/domain/finding-lifecycle';
import type { AssetType, Tool } from '@/lib/domain/vocabulary';
import type { ObservedAsset, ObservedFinding, ObservedPage } from '../../connectors/connector';
import { derivedId, fingerprint } from '../findings/ids';
import type { ReportedFlaw } from '../findings/rating';

/** Whose records these are. `origin` is the vendor's account and region. */
export type Owner = {
  orgId: string;
  tool: Tool;
  module: string;
  origin: string;
  isFirstRead: boolean;
};

/** `name` is null when only its software names it. */
export type BatchAsset = Omit<ObservedAsset, 'name'> & { name: string | null; listed: boolean };

export type BatchFinding = {
  id: string;
  assetId: string;
  digest: number;
  state: ToolState;
  observed: ObservedFinding;
};

export type Link = { assetId: string; hash: string; software: Software };

/** Records with the ids that they have in the database. Made before the transaction begins. */
export type Batch = { assets: Map<string, BatchAsset>; findings: BatchFinding[]; links: Link[] };

/** Vendor text that is longer is cut. */
const MAX_NAME = 500;
const MAX_DETAIL = 8000;
const SOFTWARE_ASSET: AssetType = 'host';

export function recordId({ orgId, tool }: Owner, kind: 'asset' | 'finding', id: string): string {
  return derivedId(orgId, tool, kind, id);
}

function memoized(compute: (key: string) => string): (key: string) => string {
  const known = new Map<string, string>();
  return (key) => {
    const value = known.get(key) ?? compute(key);
    known.set(key, value);
    return value;
  };
}

function prepare(owner: Owner, page: ObservedPage): Batch {
  const batch: Batch = { assets: new Map(), findings: [], links: [] };
  const assetIdOf = memoized((externalId) => recordId(owner, 'asset', externalId));
  const hashOf = memoized(derivedId);
  const link = (assetId: string, { vendor, name, version, platform, format }: Software) => {
    const software = { vendor, name, version, platform, format };
    batch.links.push({ assetId, hash: hashOf(JSON.stringify(software)), software });
  };
  const name = ({ externalId, name, type, host }: ObservedAsset, listed: boolean) => {
    const id = assetIdOf(externalId);
    batch.assets.set(id, { externalId, name: name.slice(0, MAX_NAME), type, host, listed });
    return id;
  };

  for (const { assetExternalId: externalId, software } of page.software ?? []) {
    const id = assetIdOf(externalId);
    batch.assets.set(id, { externalId, name: null, type: SOFTWARE_ASSET, listed: false });
    link(id, software);
  }
  for (const observed of page.findings ?? []) {
    const assetId = name(observed.asset, false);
    const id = recordId(owner, 'finding', observed.externalId);
    const { state } = observed;
    batch.findings.push({ id, assetId, digest: fingerprint(observed), state, observed });
    if (isPresent(state)) observed.packages?.forEach((software) => link(assetId, software));
  }
  for (const asset of page.assets ?? []) {
    const id = name(asset, true);
    if (asset.software) link(id, asset.software);
  }
  return batch;
}

export function* batchesOf(owner: Owner, page: ObservedPage, size: number): Generator<Batch> {
  for (const kind of ['assets', 'findings', 'software'] as const) {
    const records = page[kind] ?? [];
    for (let start = 0; start < records.length; start += size)
      yield prepare(owner, { [kind]: records.slice(start, start + size) });
  }
}

export function flawOf(owner: Owner, observed: ObservedFinding): ReportedFlaw & { module: string } {
  const flaw = {
    tool: owner.tool,
    module: owner.module,
    kind: observed.kind,
    title: observed.title.slice(0, MAX_NAME),
    cve_ids: [...new Set(observed.cveIds)].sort(),
    tool_severity: observed.severity,
    tool_cvss: observed.cvss,
    tool_maturity: observed.maturity,
    confirmed: observed.confirmed,
  };
  return { id: derivedId(owner.orgId, Object.values(flaw)), ...flaw };
}

function kept(details: Record<string, string | undefined>): Record<string, string> {
  const texts: Record<string, string> = {};
  for (const [name, text] of Object.entries(details))
    if (text) texts[name] = text.slice(0, MAX_DETAIL);
  return texts;
}

/** The details that many findings share, and those that are this one's own. */
export function detailsOf(
  { orgId }: Owner,
  { details: { consoleUrl, outcome, exposure, criticality, ...rest } }: ObservedFinding,
): { text: { id: string; details: object }; own: object } {
  const details = kept(rest);
  return {
    text: { id: derivedId(orgId, details), details },
    own: kept({ consoleUrl, outcome, exposure, criticality }),
  };
}
