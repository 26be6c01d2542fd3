import type { Fleet } from './fleet';
import type { Fields, Wire } from './fql';
import type { Host } from './hosts';
import type { Row, Table } from './table';

export type Scope = 'Hosts' | 'Sensor update policies' | 'Alerts' | 'Vulnerabilities' | 'Assets';

/** What each `after`-paged endpoint accepts, and how it writes a row. */
export type List = {
  method: 'GET' | 'POST';
  path: string;
  scope: Scope;
  maxLimit: number;
  needsFilter: boolean;
  fields: Fields;
  /** The first is the default. */
  sorts: [string, ...string[]];
  facets: string[];
  table(fleet: Fleet): Table;
  /** A recorded row has no `host`. */
  write(row: Row, host: Host['record'] | undefined, facets: string[]): Wire;
};

const plain = (...names: string[]): Fields => Object.fromEntries(names.map((name) => [name, name]));

export function rowId(host: Host['record'], key: string): string {
  return `${host.device_id}_${key}`;
}

const vulnerabilities: List = {
  method: 'GET',
  path: '/spotlight/combined/vulnerabilities/v1',
  scope: 'Vulnerabilities',
  maxLimit: 5000,
  needsFilter: true,
  fields: {
    ...plain('status', 'created_timestamp', 'updated_timestamp', 'cve.id', 'cve.severity'),
    'cve.is_cisa_kev': 'cve.cisa_info.is_cisa_kev',
  },
  sorts: ['created_timestamp', 'updated_timestamp'],
  facets: ['cve', 'host_info', 'remediation', 'evaluation_logic'],
  table: (fleet) => fleet.vulnerabilities,
  write({ key, record, host: number }, host, facets) {
    const wire: Wire = host
      ? {
          id: rowId(host, key),
          cid: host.cid,
          aid: host.device_id,
          host_info: {
            hostname: host.hostname,
            platform: host.platform_name,
            os_version: host.os_version,
            product_type_desc: host.product_type_desc,
            internet_exposure: number % 11 === 1 ? 'Yes' : 'No',
            asset_criticality: host.product_type_desc === 'Server' ? 'Critical' : 'Noncritical',
          },
          ...record,
        }
      : { ...record };
    if (!facets.includes('cve')) wire.cve = { id: (record.cve as Wire).id };
    if (!facets.includes('host_info')) wire.host_info = undefined;
    if (!facets.includes('remediation')) wire.remediation = undefined;
    return wire;
  },
};

const applications: List = {
  method: 'GET',
  path: '/discover/combined/applications/v1',
  scope: 'Assets',
  maxLimit: 1000,
  needsFilter: true,
  fields: plain('name', 'vendor', 'version', 'first_seen_timestamp', 'last_updated_timestamp'),
  sorts: ['first_seen_timestamp', 'last_updated_timestamp'],
  facets: ['host_info', 'install_usage', 'browser_extension'],
  table: (fleet) => fleet.applications,
  write({ key, record }, host, facets) {
    const wire: Wire = host
      ? {
          id: rowId(host, key),
          cid: host.cid,
          host: {
            aid: host.device_id,
            hostname: host.hostname,
            platform_name: host.platform_name,
            os_version: host.os_version,
          },
          ...record,
        }
      : { ...record };
    if (!facets.includes('host_info')) wire.host = undefined;
    return wire;
  },
};

const alerts: List = {
  method: 'POST',
  path: '/alerts/combined/alerts/v1',
  scope: 'Alerts',
  maxLimit: 1000,
  needsFilter: false,
  fields: plain('product', 'status', 'created_timestamp', 'updated_timestamp'),
  sorts: ['created_timestamp', 'updated_timestamp'],
  facets: [],
  table: (fleet) => fleet.alerts,
  write({ key, record }, host) {
    if (!host) return record;
    const id = rowId(host, key);
    return {
      composite_id: id,
      cid: host.cid,
      agent_id: host.device_id,
      device: { device_id: host.device_id, hostname: host.hostname },
      falcon_host_link: `https://falcon.example/activity-v2/detections/${id}`,
      ...record,
    };
  },
};

export const LISTS = [vulnerabilities, applications, alerts];
