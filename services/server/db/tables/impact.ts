import type { Generated } from 'kysely';
import type { InboxKind } from '@/lib/contract/notifications';
import type { Confidence, Tool } from '@/lib/domain/vocabulary';

type SoftwareConfidence = Exclude<Confidence, 'confirmed'>;

type Addressed = {
  org_id: string;
  id: Generated<string>;
  user_id: string;
  kind: InboxKind;
  title: string;
  body: string;
  cve_ids: string[];
  created_at: Date;
};

export type ImpactTables = {
  org_cve_matches: {
    org_id: string;
    cve_id: string;
    confidence: Exclude<Confidence, 'possible'>;
    asset_count: number;
    confirmed_at: Date;
  };
  /** How far the organization has been compared with the CVEs. No row is the same as zeros. */
  impact_cursors: {
    org_id: string;
    /** Of `cves`. */
    revision: Generated<number>;
    /** The matcher's rules and aliases that made the keys and matches. */
    rules: Generated<string>;
    /** The last software row that was resolved. */
    software_id: Generated<number>;
    inventory_revision: Generated<number>;
    /** `inventory_revision` as it was at `checked_at`. */
    checked_inventory: Generated<number>;
    /** Assets with a list of installed programs, as of `inventory_revision`. */
    inventoried_assets: Generated<number>;
    checked_at: Date | null;
  };
  software_keys: { org_id: string; key: string; software_id: number };
  software_matches: {
    org_id: string;
    cve_id: string;
    software_id: number;
    confidence: SoftwareConfidence;
    reason: string;
  };
  /** Assets that match by software alone, each under its strongest confidence. */
  software_totals: {
    org_id: string;
    cve_id: string;
    tool: Tool;
    confidence: SoftwareConfidence;
    asset_count: number;
  };
  /** CVEs whose `software_totals` are out of date. */
  pending_recounts: { org_id: string; cve_id: string };
  /** `subject` is a CVE id, a tool's first sync or a digest's Monday. */
  sent_alerts: { org_id: string; kind: InboxKind; subject: string; at: Date };
  notification_prefs: { org_id: string; user_id: string } & Record<
    'zero_day' | 'kev_added' | 'weekly_digest',
    Generated<boolean>
  >;
  inbox_items: Addressed & { read_at: Date | null };
  mail_outbox: Addressed & { due_at: Date; attempts: Generated<number> };
};
