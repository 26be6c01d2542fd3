import path from 'node:path';
import { seeded } from '../random';
import {
  describeCve,
  firstSeenAt,
  hexId,
  recorded,
  requireCve,
  sampleCves,
  severityOfCve,
  type TenantConnection,
} from '../vendors';
import type { InventedCve, World } from '../world';

/** A resource is written `vm:name`, `image:name` or `function:name`. */
export type InspectorSpec = { region: string; resources: string[]; findings: number };
export type Action = 'ListFindings' | 'BatchGetAccountStatus';
type Wire = Record<string, unknown>;
type Finding = Wire & { findingArn: string };

const epochSeconds = (date: Date) => date.getTime() / 1000;

/** One AWS account, with Inspector on in one region. Each `patch` is in a finding's own names. */
export class InspectorTenant {
  readonly connection: TenantConnection;
  readonly accountId: string;
  readonly denied = new Set<Action>();
  readonly findings = new Map<string, Finding>();
  /** Inspector's state in the account's own region. */
  status: 'ENABLED' | 'DISABLED' | 'SUSPENDED' = 'ENABLED';
  private made = 0;

  constructor(
    private readonly world: World,
    private readonly index: number,
    private readonly spec: InspectorSpec,
    corpus?: string,
  ) {
    const credentials = {
      accessKeyId: `STANDINACCESSKEY${String(index + 1).padStart(4, '0')}`,
      secretAccessKey: `stand-in-inspector-secret-${index + 1}`,
    };
    this.connection = { region: spec.region, credentials };
    this.accountId = String(111_122_223_333 + index);
    if (corpus) {
      const all = recorded<Finding>(path.join(corpus, 'inspector'), 'findings', 'findings');
      for (const finding of all) this.findings.set(finding.findingArn, finding);
      return;
    }
    const random = seeded(world.seed, index, -3);
    const cves = sampleCves(world, random, spec.findings);
    for (let number = 0; number < spec.findings && cves.length; number++) {
      const cve = cves[number % cves.length] as InventedCve;
      const resource = spec.resources[number % spec.resources.length] ?? '';
      this.add(resource, cve, firstSeenAt(world, random, cve));
    }
  }

  /** Reports a CVE of the world on a resource, and returns the finding's ARN. */
  addFinding(resource: string, cveId: string, patch: Wire = {}): string {
    const arn = this.add(resource, requireCve(this.world, cveId), this.world.now());
    this.changeFinding(arn, patch);
    return arn;
  }

  changeFinding(arn: string, patch: Wire): void {
    const finding = this.findings.get(arn);
    if (!finding) throw new Error(`The account has no finding ${arn}`);
    Object.assign(finding, { updatedAt: epochSeconds(this.world.now()) }, patch);
  }

  closeFinding(arn: string): void {
    this.changeFinding(arn, { status: 'CLOSED' });
  }

  suppressFinding(arn: string): void {
    this.changeFinding(arn, { status: 'SUPPRESSED' });
  }

  dropFinding(arn: string): void {
    this.findings.delete(arn);
  }

  private arn(service: string, rest: string): string {
    return `arn:aws:${service}:${this.spec.region}:${this.accountId}:${rest}`;
  }

  private resource(kind: string, name: string): Wire {
    const digest = hexId(64, this.index, ...Buffer.from(name));
    if (kind === 'function') {
      return {
        type: 'AWS_LAMBDA_FUNCTION',
        id: this.arn('lambda', `function:${name}:$LATEST`),
        details: { awsLambdaFunction: { functionName: name, runtime: 'NODEJS_20_X' } },
      };
    }
    if (kind === 'image') {
      const image = { repositoryName: name, imageTags: ['latest'], platform: 'DEBIAN_12' };
      return {
        type: 'AWS_ECR_CONTAINER_IMAGE',
        id: this.arn('ecr', `repository/${name}/sha256:${digest}`),
        details: { awsEcrContainerImage: { ...image, imageHash: `sha256:${digest}` } },
      };
    }
    return {
      type: 'AWS_EC2_INSTANCE',
      id: `i-${digest.slice(0, 17)}`,
      tags: { Name: name },
      details: { awsEc2Instance: { platform: 'AMAZON_LINUX_2023' } },
    };
  }

  private add(resource: string, cve: InventedCve, at: Date): string {
    const [kind = '', name = kind] = resource.split(':');
    const id = hexId(32, this.world.seed, this.index, this.made++, 3);
    const findingArn = this.arn('inspector2', `finding/${id}`);
    const vulnerable = {
      name: cve.product.toLowerCase().replaceAll(' ', '-'),
      version: '1.8.3',
      fixedInVersion: cve.fixedIn ?? 'NotAvailable',
      packageManager: kind === 'function' ? 'NODEPKG' : 'OS',
    };
    this.findings.set(findingArn, {
      findingArn,
      awsAccountId: this.accountId,
      type: 'PACKAGE_VULNERABILITY',
      title: `${cve.id} - ${vulnerable.name}`,
      description: describeCve(cve),
      severity: severityOfCve(cve)?.toUpperCase() ?? 'UNTRIAGED',
      inspectorScore: cve.cvss ?? undefined,
      exploitAvailable: cve.exploit || cve.kevAddedAt ? 'YES' : 'NO',
      status: 'ACTIVE',
      firstObservedAt: epochSeconds(at),
      lastObservedAt: epochSeconds(at),
      updatedAt: epochSeconds(at),
      remediation: { recommendation: { text: 'None Provided' } },
      resources: [this.resource(kind, name)],
      packageVulnerabilityDetails: {
        vulnerabilityId: cve.id,
        source: 'NVD',
        relatedVulnerabilities: [],
        vulnerablePackages: [vulnerable],
      },
    });
    return findingArn;
  }
}
