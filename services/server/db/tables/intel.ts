import type { Maturity } from '@/lib/domain/vocabulary';

export type IntelTables = {
  intel_revision: { revision: number };
  cves: {
    id: string;
    cvss: number | null;
    epss: number | null;
    kev: boolean;
    kev_due_date: string | null;
    /** The highest of the public sources'; KEV is mature. */
    maturity: Maturity;
    is_zero_day: boolean;
    /** The earliest evidence of exploitation. */
    exploited_at: Date | null;
    rejected: boolean;
    /** Without the environment's 10 points. */
    score: number;
    activity_at: Date;
    /** The `intel_revision` at which its score, flags, maturity or affected products last changed. */
    revision: number;
  };
  /** What is worth an alert. History loaded for the first time adds no row. */
  cve_announcements: { revision: number; cve_id: string; kind: 'zero_day' | 'kev_added'; at: Date };
};

/** Tables of CVE data, the same for every organization. */
export const PUBLIC_TABLES = ['intel_revision', 'cves', 'cve_announcements'];
