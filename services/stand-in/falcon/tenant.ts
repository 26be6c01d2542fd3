import { requireCve, type TenantConnection } from '../vendors';
import type { World } from '../world';
import { generateFleet, recordedFleet, type Fleet, type FleetSpec } from './fleet';
import type { Wire } from './fql';
import { generateHost, type Host } from './hosts';
import { rowId, type Scope } from './lists';
import {
  alertRecord,
  applicationRecord,
  stamp,
  vulnerabilityRecord,
  type Program,
} from './records';
import type { Table } from './table';

/**
 * One customer of Falcon, with what a test can do to it. Hosts go by name, and each `patch` is in
 * Falcon's own field names. A change is stamped with the world's time; a drop leaves no trace.
 */
export class FalconTenant {
  readonly connection: TenantConnection;
  /** Scopes that the API client lacks, each with the status that refuses it. */
  readonly denied = new Map<Scope, 401 | 403>();
  private built?: Fleet;
  private alertsRaised = 0;

  constructor(
    private readonly world: World,
    private readonly index: number,
    private readonly spec: FleetSpec,
    private readonly corpus?: string,
  ) {
    const credentials = {
      clientId: `stand-in-falcon-client-${index + 1}`,
      clientSecret: `stand-in-falcon-secret-${index + 1}`,
    };
    this.connection = { region: spec.region, credentials };
  }

  get fleet(): Fleet {
    this.built ??= this.corpus
      ? recordedFleet(this.corpus, this.index)
      : generateFleet(this.world, this.index, this.spec);
    return this.built;
  }

  deny(scope: Scope, status: 401 | 403 = 403): void {
    this.denied.set(scope, status);
  }

  allow(scope: Scope): void {
    this.denied.delete(scope);
  }

  hostnames(): string[] {
    return this.fleet.hosts.flatMap((host) => host?.record.hostname ?? []);
  }

  /** Adds a Windows workstation with nothing on it, and returns its device id. */
  addHost(hostname: string, patch: Wire = {}): string {
    const { keys, hosts } = this.fleet;
    const { record } = generateHost(keys, hosts.length);
    const healthy = { status: 'normal', reduced_functionality_mode: 'no' };
    const current = { agent_version: '7.32.20407.0' };
    hosts.push({ silentMs: 0, record: { ...record, ...healthy, ...current, hostname, ...patch } });
    return record.device_id;
  }

  changeHost(hostname: string, patch: Wire): void {
    Object.assign(this.find(hostname).host.record, patch);
  }

  /** Its findings, detections and programs go with it. */
  dropHost(hostname: string): void {
    const { number } = this.find(hostname);
    const { hosts, vulnerabilities, applications, alerts } = this.fleet;
    for (const table of [vulnerabilities, applications, alerts]) {
      for (const { key } of table.rowsOf(number)) table.take(key, number);
    }
    hosts[number] = undefined;
  }

  /** The CVEs that Spotlight has a record for on this host, in any status. */
  findingsOf(hostname: string): string[] {
    return this.fleet.vulnerabilities.rowsOf(this.find(hostname).number).map(({ key }) => key);
  }

  /** Reports a CVE of the world on a host, and returns the record's id. */
  addFinding(hostname: string, cveId: string, patch: Wire = {}): string {
    const record = vulnerabilityRecord(requireCve(this.world, cveId), this.world.now());
    return this.put(this.fleet.vulnerabilities, hostname, cveId, { ...record, ...patch });
  }

  changeFinding(hostname: string, cveId: string, patch: Wire): string {
    return this.change(this.fleet.vulnerabilities, hostname, cveId, patch);
  }

  closeFinding(hostname: string, cveId: string): string {
    const closed = { status: 'closed', closed_timestamp: stamp(this.world.now()) };
    return this.changeFinding(hostname, cveId, closed);
  }

  suppressFinding(hostname: string, cveId: string): string {
    const suppression_info = { is_suppressed: true, reason: 'ACCEPT_RISK' };
    return this.changeFinding(hostname, cveId, { suppression_info });
  }

  dropFinding(hostname: string, cveId: string): void {
    this.take(this.fleet.vulnerabilities, hostname, cveId);
  }

  /** Returns the key by which to change it. */
  addDetection(hostname: string, patch: Wire = {}): string {
    const key = `raised-${++this.alertsRaised}`;
    this.put(this.fleet.alerts, hostname, key, { ...alertRecord(0, this.world.now()), ...patch });
    return key;
  }

  changeDetection(hostname: string, key: string, patch: Wire): string {
    return this.change(this.fleet.alerts, hostname, key, patch);
  }

  /** Replaces the host's program of the same name. */
  install(hostname: string, program: Program): void {
    this.uninstall(hostname, program.name);
    const record = applicationRecord(program, this.world.now());
    this.put(this.fleet.applications, hostname, program.name, record);
  }

  uninstall(hostname: string, name: string): void {
    const { number } = this.find(hostname);
    for (const { key, record } of this.fleet.applications.rowsOf(number)) {
      if (record.name === name) this.fleet.applications.take(key, number);
    }
  }

  hostsRunning(name: string): string[] {
    const { applications, hosts } = this.fleet;
    const filter = (record: Wire) => record.name === name;
    const { rows } = applications.select({
      filter,
      sortBy: 'first_seen_timestamp',
      limit: Infinity,
    });
    return rows.flatMap(({ host }) => hosts[host]?.record.hostname ?? []);
  }

  private find(hostname: string): { number: number; host: Host } {
    const number = this.fleet.hosts.findIndex((host) => host?.record.hostname === hostname);
    const host = this.fleet.hosts[number];
    if (!host) throw new Error(`The tenant has no host named ${hostname}`);
    return { number, host };
  }

  private take(table: Table, hostname: string, key: string): Wire {
    const record = table.take(key, this.find(hostname).number);
    if (!record) throw new Error(`${hostname} has no ${key}`);
    return record;
  }

  private put(table: Table, hostname: string, key: string, record: Wire): string {
    const { number, host } = this.find(hostname);
    table.take(key, number);
    table.add(key, record, number);
    return rowId(host.record, key);
  }

  private change(table: Table, hostname: string, key: string, patch: Wire): string {
    const record = this.take(table, hostname, key);
    const updated_timestamp = stamp(this.world.now());
    return this.put(table, hostname, key, { ...record, updated_timestamp, ...patch });
  }
}
