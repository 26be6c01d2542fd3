import type { ColumnType, Generated } from 'kysely';
import type { Fleet, FleetCounts } from '@/lib/contract/fleet';
import type { IntegrationStatus, ModuleStatus, SyncProgress } from '@/lib/contract/integrations';
import type { Cause, Resolution, ToolState } from '@/lib/domain/finding-lifecycle';
import type { Liveness, SensorBuild } from '@/lib/domain/fleet';
import type {
  AssetType,
  FindingKind,
  FindingStatus,
  Maturity,
  Severity,
  Tier,
  Tool,
} from '@/lib/domain/vocabulary';
import type { Software } from '@/lib/matching/software';

/** Written as JSON text, read back parsed. */
type Json<T> = ColumnType<T, string, string>;
type OptionalJson<T> = ColumnType<T | null, string | undefined, string | null>;

export type FindingsTables = {
  integrations: {
    org_id: string;
    tool: Tool;
    status: IntegrationStatus;
    sealed_credentials: string | null;
    last_four: Json<Record<string, string>>;
    region: string;
    filters: Json<Record<string, unknown>>;
    /** Rises with each change by an Admin, which stops a sync under way. */
    revision: Generated<number>;
    last_error: string | null;
    /** The end of the last sync without a failure. */
    last_sync_at: Date | null;
    /** The end of the first sync that read any module. */
    first_synced_at: Date | null;
    /** Stays set after a crash, which makes the sync due again. */
    running_since: Date | null;
    requested: Generated<boolean>;
    due_at: Date | null;
    sync_now_at: Date | null;
    watchlist_digest: string | null;
  };
  integration_modules: {
    org_id: string;
    tool: Tool;
    module: string;
    position: number;
    label: string;
    /** Null while only Test has named the module. */
    provides: 'assets' | 'findings' | 'software' | 'sensorBuilds' | null;
    status: ModuleStatus;
    error: string | null;
    /** The account, region and filters of the last complete read. */
    scope: string | null;
    /** When the last read that ended well began: the watermark. */
    read_at: Date | null;
    complete_at: Date | null;
    complete_wanted: Generated<boolean>;
    /** When complete reads began to return nothing at all. */
    empty_since: Date | null;
    /** The watchlist as the last read that ended well asked for it. */
    watched: Generated<string[]>;
    /** Records in the last complete read. */
    size: Generated<number>;
    rejected: Generated<number>;
    progress: OptionalJson<Pick<SyncProgress, 'read' | 'total'>>;
  };
  assets: {
    org_id: string;
    id: string;
    tool: Tool;
    type: AssetType;
    external_id: string;
    name: string;
    search: string;
    /** The vendor account and region that last reported it. */
    origin: string;
    /** False for one that only a finding names. */
    listed: boolean;
    retired_at: Date | null;
    platform: string | null;
    os_version: string | null;
    role: string | null;
    last_seen: Date | null;
    sensor_version: string | null;
    contained: Generated<boolean>;
    reduced_functionality: Generated<boolean>;
    /** As of the latest fleet snapshot; null for an asset that is not in it. */
    liveness: Liveness | null;
    outdated: Generated<boolean>;
  };
  flaws: {
    org_id: string;
    id: string;
    tool: Tool;
    module: string;
    kind: FindingKind;
    title: string;
    cve_ids: string[];
    search: string;
    tool_severity: Severity | null;
    tool_cvss: number | null;
    tool_maturity: Maturity;
    confirmed: boolean;
    /** What it is grouped by: its worst CVE or, with none, a key made from its title. */
    subject: string;
    severity: Severity;
    maturity: Maturity;
    kev: boolean;
    tier: Tier;
    score: number;
    /** Tier, then score, as one ascending number. */
    rank: number;
    /** Set while `subject_assets` lags behind its findings. */
    recount: Generated<boolean>;
  } & Record<FindingStatus, Generated<number>>;
  flaw_cves: { org_id: string; cve_id: string; flaw_id: string };
  /** Distinct assets with an unresolved finding, for each CVE that one names. No row for none. */
  subject_assets: { org_id: string; subject: string; tool: Tool; asset_count: number };
  finding_texts: { org_id: string; id: string; details: Json<Record<string, string>> };
  findings: {
    org_id: string;
    id: string;
    flaw_id: string;
    asset_id: string;
    text_id: string;
    /** Of the tool's record, so that an unchanged one is not written again. */
    digest: number;
    first_seen: Date;
    /** The last sighting that was written. Later ones are the module's `read_at`. */
    seen_at: Date;
    /** The tool's last change to it. */
    updated_at: Date;
    resolved_at: Date | null;
    chosen_at: Date | null;
    /** How many rows its history has. */
    changes: number;
    state: ToolState;
    status: FindingStatus;
    chosen: FindingStatus | null;
    resolution: Resolution | null;
    external_id: string;
    details: Json<Record<string, string>>;
  };
  finding_history: {
    org_id: string;
    finding_id: string;
    number: number;
    at: Date;
    status: FindingStatus;
    cause: Cause;
    actor_email: string | null;
    note: string | null;
  };
  /** By UTC day. A finding that reopens no longer counts as resolved. */
  finding_days: {
    org_id: string;
    day: string;
    tool: Tool;
    /** Unresolved findings after the day's last sync. */
    tiers: OptionalJson<Record<Tier, number>>;
  } & Record<'first_seen' | Resolution, Generated<number>>;
  /** The latest of each UTC day. */
  fleet_snapshots: {
    org_id: string;
    day: string;
    taken_at: Date;
    counts: Json<FleetCounts>;
    splits: Json<Pick<Fleet, 'byPlatform' | 'bySensorVersion' | 'outdatedIsEstimate'>>;
  };
  sensor_builds: { org_id: string; builds: Json<SensorBuild[]> };
  /** Distinct and never changed. Ids rise within an organization. */
  software: Software & { org_id: string; id: number; hash: string };
  /** One row for each module that reports it: hosts' systems, programs, findings' packages. */
  asset_software: { org_id: string; asset_id: string; software_id: number; module: string };
  /** Rises in every transaction that changes `asset_software`. */
  inventory_revisions: { org_id: string; revision: number };
};
