import type { Confidence } from '@/lib/domain/vocabulary';

export type ImpactTables = {
  org_cve_matches: {
    org_id: string;
    cve_id: string;
    confidence: Exclude<Confidence, 'possible'>;
    asset_count: number;
    confirmed_at: Date;
  };
};
