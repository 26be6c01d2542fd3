import type { AssetType, FindingKind, Maturity, Severity, Tool } from '@/lib/domain/vocabulary';
import type { Software } from '@/lib/matching/software';
import type { Io, Rejected } from '../net/io';
import type { UpstreamFailure } from '../net/upstream-error';

/** Instants are ISO 8601 in UTC, as `toISOString` writes them. */
export type AssetRef = { externalId: string; name: string; type: AssetType };

export type HostFacts = {
  platform: string | null;
  osVersion: string | null;
  /** Workstation, Server or Domain Controller. */
  role: string | null;
  lastSeen: string | null;
  sensorVersion: string | null;
  contained: boolean;
  reducedFunctionality: boolean;
};

/** `software` is the asset's operating system, where the tool names it. */
export type ObservedAsset = AssetRef & { host?: HostFacts; software?: Software };

export type ObservedSoftware = { assetExternalId: string; software: Software };

export type SensorBuild = { platform: string; version: string; tag: 'n' | 'n-1' | 'n-2' | 'lts' };

/** Vendor text, for Finding Detail only. */
export type FindingDetails = {
  description?: string;
  product?: string;
  fix?: string;
  fixUrl?: string;
  consoleUrl?: string;
  tactic?: string;
  technique?: string;
  outcome?: string;
  exposure?: string;
  criticality?: string;
};

export type ObservedFinding = {
  externalId: string;
  /** Creates the asset when no module listed it. */
  asset: AssetRef;
  kind: FindingKind;
  title: string;
  cveIds: string[];
  /** Null when the tool gave none that we know; the CVE's CVSS band then stands in. */
  severity: Severity | null;
  /** The tool's own CVSS score. */
  cvss: number | null;
  maturity: Maturity;
  /** False when the tool marks it as only potential. */
  confirmed: boolean;
  /** `out_of_scope`: the tool no longer evaluates it, which is not a fix. */
  state: 'open' | 'suppressed' | 'fixed' | 'out_of_scope';
  firstSeen: string;
  /** The tool's last change to it. */
  updatedAt: string;
  details: FindingDetails;
  /** The vulnerable packages, where the tool gives name and version. */
  packages?: Software[];
};

export type ObservedPage = {
  assets?: ObservedAsset[];
  findings?: ObservedFinding[];
  software?: ObservedSoftware[];
  sensorBuilds?: SensorBuild[];
  /** `ref` is the record's external id where it has one: that finding is not taken as gone. */
  rejected?: Rejected[];
  /** How many records the whole read holds, where the tool says. */
  total?: number;
};

export type ReadRequest = {
  /** Null asks for a complete read; otherwise what changed since then, closures included. */
  since: Date | null;
  /** KEV CVEs and current zero-days, for a tool that is read only for those. */
  watchlist: string[];
  /** The part of `watchlist` that no earlier read asked for; it is read whatever `since` is. */
  newlyWatched: string[];
};

/** A part of a tool that is licensed, read and can fail by itself. */
export interface Module {
  id: string;
  label: string;
  provides: 'assets' | 'findings' | 'software' | 'sensorBuilds';
  /** Whether `read` honours `since`. Otherwise every read is complete. */
  incremental: boolean;
  /** Ends normally only when it has read everything asked for; otherwise throws `UpstreamError`. */
  read(request: ReadRequest): AsyncIterable<ObservedPage>;
}

export type Connection = {
  region: string;
  credentials: Record<string, string>;
  filters: Record<string, unknown>;
};

export type Session = {
  /** The vendor's account or tenant. Findings of another account are out of scope, not fixed. */
  account: string;
  /** The region that answered, which can differ from the one asked. */
  region: string;
  /** In the order in which to read them. */
  modules: Module[];
};

export type TestResult = {
  region: string;
  checks: {
    module: string;
    label: string;
    /** Null when the module can be read. The message names the missing permission. */
    failure: { kind: UpstreamFailure; message: string } | null;
  }[];
};

export interface Connector {
  tool: Tool;
  /** Probes each module. Throws `UpstreamError` when the credentials or the service fail as a whole. */
  test(io: Io, connection: Connection): Promise<TestResult>;
  open(io: Io, connection: Connection): Promise<Session>;
  /** Whether a complete read under these filters would report such a vulnerability. */
  covers(
    filters: Connection['filters'],
    cve: { severity: Severity | null; watched: boolean },
  ): boolean;
}
