import { z } from 'zod';
import type { Maturity } from '@/lib/domain/vocabulary';
import type { ObservedFinding } from '../connector';
import {
  cveIdsAmong,
  cvssScore,
  identifier,
  instant,
  lenient,
  severityOf,
  text,
  webUrl,
} from '../records';

export const vulnerability = z.object({
  id: identifier,
  aid: identifier,
  vulnerability_id: text,
  status: text,
  confidence: text,
  created_timestamp: instant,
  updated_timestamp: lenient(instant),
  suppression_info: lenient(z.object({ is_suppressed: lenient(z.boolean()) })),
  cve: lenient(
    z.object({
      id: text,
      name: text,
      description: text,
      severity: text,
      base_score: cvssScore,
      exploit_status: lenient(z.number()),
    }),
  ),
  apps: lenient(z.array(z.object({ product_name_version: text, sub_status: text }))),
  host_info: lenient(
    z.object({ hostname: text, internet_exposure: text, asset_criticality: text }),
  ),
  remediation: lenient(
    z.object({
      entities: lenient(
        z.array(z.object({ title: text, action: text, link: text, recommendation_type: text })),
      ),
    }),
  ),
});
type Vulnerability = z.output<typeof vulnerability>;

function maturityOf(exploitStatus: number | undefined): Maturity {
  if (exploitStatus === undefined) return 'unknown';
  if (exploitStatus >= 60) return 'mature';
  return exploitStatus >= 30 ? 'poc' : 'none';
}

/** A status that we do not know counts as open: only Falcon's word closes a finding. */
function stateOf({ status, suppression_info }: Vulnerability): ObservedFinding['state'] {
  if (status === 'closed') return 'fixed';
  if (status === 'expired') return 'out_of_scope';
  return suppression_info?.is_suppressed ? 'suppressed' : 'open';
}

export function toFinding(record: Vulnerability): ObservedFinding {
  const { cve, host_info: host, apps = [] } = record;
  const cveIds = cveIdsAmong([record.vulnerability_id, cve?.id]);
  const id = cveIds[0] ?? (record.vulnerability_id || cve?.id || 'Vulnerability');
  const subject = cve?.name ? `${id} (${cve.name})` : id;
  const app = apps.find(({ sub_status }) => sub_status !== 'closed') ?? apps[0];
  const product = app?.product_name_version || undefined;
  const fixes = record.remediation?.entities ?? [];
  const fix = fixes.find((entry) => entry.recommendation_type === 'recommended') ?? fixes[0];
  return {
    externalId: record.id,
    asset: { externalId: record.aid, name: host?.hostname || record.aid, type: 'host' },
    kind: 'vulnerability',
    title: product ? `${subject} in ${product}` : subject,
    cveIds,
    severity: severityOf(cve?.severity),
    // Falcon writes 0 for a CVE that has no score yet.
    cvss: cve?.base_score || null,
    maturity: maturityOf(cve?.exploit_status),
    confirmed: record.confidence !== 'potential',
    state: stateOf(record),
    firstSeen: record.created_timestamp,
    updatedAt: record.updated_timestamp ?? record.created_timestamp,
    details: {
      // A CVE's description is stored once, with the CVE, and not for each of its hosts.
      description: cveIds.length ? undefined : cve?.description,
      product,
      fix: fix?.action || fix?.title,
      fixUrl: webUrl(fix?.link),
      exposure: host?.internet_exposure,
      criticality: host?.asset_criticality,
    },
  };
}
