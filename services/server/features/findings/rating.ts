import type { Selectable } from 'kysely';
import { rankOf, rateFinding, type CveFacts } from '@/lib/domain/tiers';
import type { OrgTx, TenantTables } from '../../db/database';
import { anyOf } from './sql';
import { derivedId } from './ids';

type Flaw = Selectable<TenantTables['flaws']>;

export const REPORTED_COLUMNS = [
  'id',
  'tool',
  'kind',
  'title',
  'cve_ids',
  'tool_severity',
  'tool_cvss',
  'tool_maturity',
  'confirmed',
] as const;
export const RATING_COLUMNS = [
  'subject',
  'severity',
  'maturity',
  'kev',
  'tier',
  'score',
  'rank',
] as const;

export type ReportedFlaw = Pick<Flaw, (typeof REPORTED_COLUMNS)[number]>;
type FlawRating = Pick<Flaw, (typeof RATING_COLUMNS)[number]>;

const UNKNOWN_CVE = { cvss: null, epss: null, kev: false, maturity: 'unknown' } as const;

/** Reads what is public about these flaws' CVEs now, and gives the function that rates them. */
export async function raterOf(
  tx: OrgTx,
  flaws: ReportedFlaw[],
): Promise<(flaw: ReportedFlaw) => FlawRating> {
  const rows = await tx.db
    .selectFrom('cves')
    .select(['id', 'cvss', 'epss', 'kev', 'maturity'])
    .where('id', '=', anyOf(flaws.flatMap((flaw) => flaw.cve_ids)))
    .execute();
  const known = new Map<string, CveFacts>(rows.map((cve) => [cve.id, cve]));

  return (flaw) => {
    const { cveId, ...rating } = rateFinding(
      {
        kind: flaw.kind,
        severity: flaw.tool_severity,
        cvss: flaw.tool_cvss,
        maturity: flaw.tool_maturity,
        confirmed: flaw.confirmed,
      },
      flaw.cve_ids.map((id) => known.get(id) ?? { id, ...UNKNOWN_CVE }),
    );
    const subject = cveId ?? derivedId(tx.orgId, flaw.tool, flaw.kind, flaw.title);
    return { ...rating, subject, rank: rankOf(rating) };
  };
}
