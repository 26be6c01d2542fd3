import path from 'node:path';
import { DAY, shift } from '@/lib/domain/time';
import type { Severity } from '@/lib/domain/vocabulary';
import { seeded } from '../random';
import {
  firstSeenAt,
  hexId,
  recorded,
  requireCve,
  sampleCves,
  severityOfCve,
  type TenantConnection,
} from '../vendors';
import type { InventedCve, World } from '../world';

export type SnykSpec = { region: string; repositories: string[]; issues: number };
type Attributes = Record<string, unknown>;
export type Resource = { id: string; type: string; attributes: Attributes; relationships: object };

export type NewIssue = {
  repository?: string;
  cveId?: string;
  title?: string;
  severity?: Severity | 'info';
  exploit?: InventedCve['exploit'];
};

const LEVELS = {
  mature: ['High', 'Attacked'],
  poc: ['Proof of Concept', 'Proof of Concept'],
  none: ['Not Defined', 'Not Defined'],
};
const PROJECT_TYPES = [
  ['npm', 'package.json'],
  ['maven', 'pom.xml'],
  ['pip', 'requirements.txt'],
];

const uuid = (...keys: number[]) =>
  hexId(32, ...keys).replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-a$4-');

/** One Snyk organization. Each `patch` is in the names of an issue's `attributes`. */
export class SnykTenant {
  readonly connection: TenantConnection;
  readonly denied = new Set<'projects' | 'issues'>();
  readonly projects: Resource[] = [];
  readonly issues = new Map<string, Resource>();
  private made = 0;

  constructor(
    private readonly world: World,
    private readonly index: number,
    private readonly spec: SnykSpec,
    corpus?: string,
  ) {
    const orgId = `00000000-0000-4000-a000-${String(index + 1).padStart(12, '0')}`;
    const credentials = { token: `stand-in-snyk-token-${index + 1}`, orgId };
    this.connection = { region: spec.region, credentials };
    if (corpus) this.load(path.join(corpus, 'snyk'));
    else this.generate();
  }

  /** Returns its id. Severity and exploit default to the CVE's. */
  addIssue({ cveId, ...issue }: NewIssue): string {
    return this.add(issue, cveId ? requireCve(this.world, cveId) : undefined, this.world.now());
  }

  changeIssue(id: string, patch: Attributes): void {
    const issue = this.issues.get(id);
    if (!issue) throw new Error(`The organization has no issue ${id}`);
    Object.assign(issue.attributes, { updated_at: this.world.now().toISOString() }, patch);
  }

  closeIssue(id: string): void {
    this.changeIssue(id, { status: 'resolved', resolution: { type: 'fixed' } });
  }

  suppressIssue(id: string): void {
    this.changeIssue(id, { ignored: true });
  }

  dropIssue(id: string): void {
    this.issues.delete(id);
  }

  private load(dir: string): void {
    this.projects.push(...recorded<Resource>(dir, 'projects', 'data'));
    for (const issue of recorded<Resource>(dir, 'issues', 'data')) this.issues.set(issue.id, issue);
  }

  private generate(): void {
    const { world, spec } = this;
    if (spec.issues === 0) return;
    const random = seeded(world.seed, this.index, -2);
    const lastWeek = shift(world.startedAt, -7 * DAY);
    const fixed: NewIssue[] = [
      { title: 'Regular expression denial of service', severity: 'medium', exploit: null },
      { title: 'Prototype pollution', severity: 'medium', exploit: 'mature' },
    ];
    for (const issue of fixed) this.add(issue, undefined, lastWeek);
    const cves = sampleCves(world, random, Math.max(spec.issues - fixed.length, 0));
    for (let number = fixed.length; number < spec.issues && cves.length; number++) {
      const cve = cves[number % cves.length] as InventedCve;
      this.add(
        { repository: random.pick(spec.repositories) },
        cve,
        firstSeenAt(world, random, cve),
      );
    }
  }

  private nextId(): string {
    return uuid(this.world.seed, this.index, this.made++, 2);
  }

  private projectOf(repository: string): Resource {
    const known = this.projects.find(({ attributes }) =>
      String(attributes.name).startsWith(`${repository}:`),
    );
    if (known) return known;
    const [type, file] = PROJECT_TYPES[this.projects.length % PROJECT_TYPES.length] ?? [];
    const target = { id: this.nextId(), type: 'target', attributes: { display_name: repository } };
    const project = {
      id: this.nextId(),
      type: 'project',
      attributes: { name: `${repository}:${file}`, type, target_file: file, status: 'active' },
      relationships: { target: { data: target } },
    };
    this.projects.push(project);
    return project;
  }

  private add(issue: NewIssue, cve: InventedCve | undefined, at: Date): string {
    const project = this.projectOf(issue.repository ?? this.spec.repositories[0] ?? 'repository');
    const id = this.nextId();
    const { exploit = cve?.kevAddedAt ? 'mature' : cve?.exploit } = issue;
    const [v3, v4] = LEVELS[exploit ?? 'none'];
    const name = cve?.product.toLowerCase().replaceAll(' ', '-') ?? 'tidy-options';
    const key = `SNYK-${name.toUpperCase()}-${this.made}`;
    const dependency = { package_name: name, package_version: '1.4.2' };
    this.issues.set(id, {
      id,
      type: 'issue',
      attributes: {
        key,
        title: issue.title ?? cve?.weakness ?? 'Improper input validation',
        type: 'package_vulnerability',
        status: 'open',
        ignored: false,
        effective_severity_level: issue.severity ?? (cve && severityOfCve(cve)) ?? 'high',
        created_at: at.toISOString(),
        updated_at: at.toISOString(),
        problems: [{ id: key, source: 'SNYK' }, ...(cve ? [{ id: cve.id, source: 'NVD' }] : [])],
        severities: cve?.cvss ? [{ source: 'Snyk', score: cve.cvss, version: '3.1' }] : [],
        coordinates: [{ is_upgradeable: true, representations: [{ dependency }] }],
        exploit_details: {
          maturity_levels: [
            { format: 'CVSSv3', level: v3 },
            { format: 'CVSSv4', level: v4 },
          ],
        },
      },
      relationships: { scan_item: { data: { id: project.id, type: 'project' } } },
    });
    return id;
  }
}
