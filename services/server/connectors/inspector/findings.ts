import type { Finding, Resource, VulnerablePackage } from '@aws-sdk/client-inspector2';
import type { Maturity } from '@/lib/domain/vocabulary';
import type { Software } from '@/lib/matching/software';
import type { AssetRef, ObservedFinding, ObservedPage } from '../connector';
import { cveIdsAmong, cvssScore, distributionFormat, severityOf, webUrl } from '../records';

const MANAGERS_BY_FORMAT = {
  npm: ['NPM', 'NODEPKG', 'YARN'],
  pypi: ['PIP', 'PIPENV', 'POETRY', 'PYTHON', 'PYTHONPKG'],
  maven: ['JAR', 'POM'],
  nuget: ['NUGET', 'DOTNET_CORE'],
  gem: ['BUNDLER', 'GEMSPEC'],
  go: ['GO', 'GOBINARY', 'GOMOD'],
  cargo: ['CARGO'],
  composer: ['COMPOSER'],
};
const STATES: Record<string, ObservedFinding['state']> = {
  CLOSED: 'fixed',
  SUPPRESSED: 'suppressed',
};
/** Inspector says that an exploit exists, not how good it is. */
const MATURITIES: Record<string, Maturity> = { YES: 'poc', NO: 'none' };

function assetOf(id: string, { type: kind, details, tags }: Resource): AssetRef {
  const type = kind ?? '';
  const image = details?.awsEcrContainerImage;
  if (image?.repositoryName) {
    const tag = image.imageTags?.[0];
    const suffix = tag ? `:${tag}` : `@${image.imageHash?.slice(0, 19) ?? 'untagged'}`;
    return { externalId: id, name: image.repositoryName + suffix, type: 'image' };
  }
  const name = details?.awsLambdaFunction?.functionName || tags?.Name || id;
  if (/LAMBDA|Web\/sites/.test(type)) return { externalId: id, name, type: 'function' };
  if (/ECR|containerImage/.test(type)) return { externalId: id, name, type: 'image' };
  return { externalId: id, name, type: type === 'CODE_REPOSITORY' ? 'repo' : 'vm' };
}

function softwareOf(item: VulnerablePackage, { details }: Resource): Software | [] {
  const { name, version, epoch, release, packageManager = '' } = item;
  if (!name || !version) return [];
  const system = (details?.awsEc2Instance ?? details?.awsEcrContainerImage)?.platform;
  if (packageManager === 'OS' && !system?.startsWith('WINDOWS')) {
    const whole = `${epoch ? `${epoch}:` : ''}${version}${release ? `-${release}` : ''}`;
    const format = distributionFormat(system);
    return { vendor: '', name, version: whole, platform: 'linux', format };
  }
  const format = Object.entries(MANAGERS_BY_FORMAT).find(([, managers]) =>
    managers.includes(packageManager),
  )?.[0];
  return format ? { vendor: '', name, version, platform: '', format } : [];
}

function fixOf({ remediation }: Finding, packages: VulnerablePackage[]): string | undefined {
  const fixed = packages.find(({ fixedInVersion: to }) => to && to !== 'NotAvailable');
  if (fixed) return `Update ${fixed.name} to ${fixed.fixedInVersion}`;
  const advice = remediation?.recommendation?.text;
  return advice === 'None Provided' ? undefined : advice;
}

function toFinding(finding: Finding): ObservedFinding | undefined {
  const { findingArn, firstObservedAt, packageVulnerabilityDetails: flaw } = finding;
  const resource = finding.resources?.[0];
  if (!findingArn || !resource?.id || !firstObservedAt) return undefined;
  const packages = flaw?.vulnerablePackages ?? [];
  return {
    externalId: findingArn,
    asset: assetOf(resource.id, resource),
    kind: finding.type === 'NETWORK_REACHABILITY' ? 'other' : 'vulnerability',
    title: finding.title || flaw?.vulnerabilityId || 'Finding',
    // The id is often an advisory's, with its CVEs among the related ones.
    cveIds: cveIdsAmong([flaw?.vulnerabilityId, ...(flaw?.relatedVulnerabilities ?? [])]),
    severity: severityOf(finding.severity),
    cvss: cvssScore.parse(finding.inspectorScore ?? flaw?.cvss?.at(-1)?.baseScore) || null,
    maturity: MATURITIES[finding.exploitAvailable ?? ''] ?? 'unknown',
    confirmed: true,
    state: STATES[finding.status ?? ''] ?? 'open',
    firstSeen: firstObservedAt.toISOString(),
    updatedAt: (finding.updatedAt ?? firstObservedAt).toISOString(),
    details: {
      description: finding.description?.trim(),
      product: packages.map(({ name, version }) => `${name} ${version}`).join(', ') || undefined,
      fix: fixOf(finding, packages),
      fixUrl: webUrl(finding.remediation?.recommendation?.Url ?? flaw?.sourceUrl),
    },
    packages: packages.flatMap((item) => softwareOf(item, resource)),
  };
}

export function toPage(records: Finding[]): ObservedPage {
  const findings = new Map<string, ObservedFinding>();
  const rejected = [];
  for (const record of records) {
    const finding = toFinding(record);
    if (finding) findings.set(finding.externalId, finding);
    else rejected.push({ ref: record.findingArn ?? '', reason: 'no id, resource or first date' });
  }
  return { findings: [...findings.values()], rejected };
}
