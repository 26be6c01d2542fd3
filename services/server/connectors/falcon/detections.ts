import { z } from 'zod';
import type { Severity } from '@/lib/domain/vocabulary';
import type { ObservedFinding } from '../connector';
import { identifier, instant, lenient, readRecords, severityOf, text, webUrl } from '../records';
import type { FalconApi, FalconModule } from './api';
import { changedSince, probeList, readList, type List } from './paging';

const ALERTS: List = {
  orderedBy: 'created_timestamp',
  resumable: true,
  changesComeLast: false,
  pageSize: 1000,
  call: (body) => ({ scope: 'Alerts', path: '/alerts/combined/alerts/v1', body }),
};
const ENDPOINT_ONLY = "product:'epp'";

const alert = z.object({
  composite_id: identifier,
  agent_id: text,
  device: lenient(z.object({ device_id: text, hostname: text })),
  display_name: text,
  name: text,
  description: text,
  severity: lenient(z.number()),
  severity_name: text,
  status: text,
  show_in_ui: lenient(z.boolean()),
  created_timestamp: instant,
  updated_timestamp: lenient(instant),
  tactic: text,
  technique: text,
  pattern_disposition_description: text,
  falcon_host_link: text,
});

function severityOfLevel(level: number | undefined): Severity | null {
  if (level === undefined) return null;
  if (level >= 80) return 'critical';
  if (level >= 60) return 'high';
  return level >= 40 ? 'medium' : 'low';
}

function stateOf({ status, show_in_ui }: z.output<typeof alert>): ObservedFinding['state'] {
  if (status === 'closed') return 'fixed';
  return show_in_ui === false ? 'suppressed' : 'open';
}

function toFinding(record: z.output<typeof alert>): ObservedFinding {
  const hostId = record.agent_id || record.device?.device_id;
  const hostname = record.device?.hostname;
  return {
    externalId: record.composite_id,
    asset: {
      externalId: hostId || (hostname ? `hostname:${hostname}` : 'unknown-host'),
      name: hostname || hostId || 'Unknown host',
      type: 'host',
    },
    kind: 'detection',
    title: record.display_name || record.name || 'Endpoint detection',
    cveIds: [],
    severity: severityOf(record.severity_name) ?? severityOfLevel(record.severity),
    cvss: null,
    maturity: 'mature',
    confirmed: true,
    state: stateOf(record),
    firstSeen: record.created_timestamp,
    updatedAt: record.updated_timestamp ?? record.created_timestamp,
    details: {
      description: record.description,
      tactic: record.tactic,
      technique: record.technique,
      outcome: record.pattern_disposition_description,
      consoleUrl: webUrl(record.falcon_host_link),
    },
  };
}

export function detections(api: FalconApi): FalconModule {
  return {
    id: 'detections',
    label: 'Detections',
    provides: 'findings',
    incremental: true,
    probe: () => probeList(api, ALERTS, [ENDPOINT_ONLY]),
    async *read({ since }) {
      const which = since ? changedSince('updated_timestamp', since) : "status:!'closed'";
      for await (const { records, total, missing } of readList(api, ALERTS, [
        ENDPOINT_ONLY,
        which,
      ])) {
        const { items, rejected } = readRecords(records, alert, 'composite_id');
        yield { findings: items.map(toFinding), rejected: [...rejected, ...missing], total };
      }
    },
  };
}
