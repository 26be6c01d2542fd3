import { describeCve, severityOfCve } from '../vendors';
import type { InventedCve } from '../world';
import type { Wire } from './fql';

export type Program = { vendor: string; name: string; version: string };

/** Falcon stamps most records to the second. */
export const stamp = (date: Date): string => `${date.toISOString().slice(0, 19)}Z`;

function exploitStatus({ kevAddedAt, exploit }: InventedCve): number {
  if (kevAddedAt) return 90;
  return exploit ? { mature: 60, poc: 30 }[exploit] : 0;
}

/** A Spotlight record, less what names its host. */
export function vulnerabilityRecord(cve: InventedCve, foundAt: Date, version = ''): Wire {
  const target = cve.fixedIn ? `version ${cve.fixedIn} or newer` : 'the latest version';
  return {
    vulnerability_id: cve.id,
    created_timestamp: stamp(foundAt),
    updated_timestamp: stamp(foundAt),
    status: 'open',
    confidence: 'confirmed',
    apps: [{ product_name_version: `${cve.product} ${version}`.trim(), sub_status: 'open' }],
    suppression_info: { is_suppressed: false },
    cve: {
      id: cve.id,
      base_score: cve.cvss ?? 0,
      severity: severityOfCve(cve)?.toUpperCase() ?? 'UNKNOWN',
      exploit_status: exploitStatus(cve),
      cisa_info: { is_cisa_kev: cve.kevAddedAt !== null },
      description: describeCve(cve),
      published_date: stamp(cve.publishedAt),
    },
    remediation: {
      entities: [
        {
          title: `Update ${cve.product}`,
          action: `Update ${cve.vendor} ${cve.product} to ${target}`,
          link: `https://advisories.example/${cve.id}`,
          recommendation_type: 'recommended',
        },
      ],
    },
  };
}

export function applicationRecord(program: Program, seenAt: Date): Wire {
  return { ...program, first_seen_timestamp: stamp(seenAt), last_updated_timestamp: stamp(seenAt) };
}

const BLOCKED = 'Prevention, process was blocked from execution.';
const DETECTED = 'Detection, standard detection.';
const BEHAVIOURS = [
  ['Credential dump from LSASS', 90, 'Credential Access', 'OS Credential Dumping', BLOCKED],
  ['Encoded PowerShell command', 70, 'Execution', 'PowerShell', DETECTED],
  ['Unwanted browser toolbar', 30, 'Malware', 'Adware', 'Prevention, file was quarantined.'],
  ['Unusual scheduled task', 50, 'Persistence', 'Scheduled Task', DETECTED],
  ['Shadow copies deleted', 70, 'Impact', 'Inhibit System Recovery', BLOCKED],
  ['Network share enumeration', 30, 'Discovery', 'Network Share Discovery', DETECTED],
] as const;
const SEVERITY_NAMES = { 30: 'Low', 50: 'Medium', 70: 'High', 90: 'Critical' };

export function alertRecord(number: number, raisedAt: Date): Wire {
  const [name, severity, tactic, technique, outcome] =
    BEHAVIOURS[number % BEHAVIOURS.length] ?? BEHAVIOURS[0];
  const time = raisedAt.toISOString().replace('Z', '000000Z');
  return {
    product: 'epp',
    display_name: name,
    description: `A process behaved in a way that matches the technique ${technique}.`,
    severity,
    severity_name: SEVERITY_NAMES[severity],
    status: 'new',
    show_in_ui: true,
    tactic,
    technique,
    pattern_disposition_description: outcome,
    created_timestamp: time,
    updated_timestamp: time,
  };
}
