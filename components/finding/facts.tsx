import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ASSETS, LABELS } from '@/components/findings/labels';
import { cveFindingsHref } from '@/components/findings/links';
import { HostFacts } from '@/components/fleet/host-facts';
import {
  ExternalLink,
  Fact,
  formatWhen,
  Row,
  Section,
  Text,
  useFirstFew,
  useTheme,
} from '@/components/ui';
import type { FindingDetail } from '@/lib/contract/findings';
import { TOOL_LABELS } from '@/lib/domain/vocabulary';

type Props = { finding: FindingDetail };

const CVES_AT_FIRST = 3;

export function Remedy({ finding: { kind, details, tool } }: Props): ReactNode {
  const { vendor } = TOOL_LABELS[tool];
  const { tw } = useTheme();
  const detection = kind === 'detection';
  return (
    <Section padded title={detection ? 'Detection' : 'What to do'}>
      <Fact label="Tactic">{details.tactic}</Fact>
      <Fact label="Technique">{details.technique}</Fact>
      {detection && <Fact label="Outcome">{details.outcome ?? 'Not reported'}</Fact>}
      <Fact label="Product">{details.product}</Fact>
      {!detection && <Fact label="Fix">{details.fix ?? `${vendor} names no fix`}</Fact>}
      {details.fixUrl || details.consoleUrl ? (
        <View style={tw('-my-2')}>
          {details.fixUrl ? <ExternalLink url={details.fixUrl} label="Read the advisory" /> : null}
          {details.consoleUrl ? (
            <ExternalLink url={details.consoleUrl} label={`Open in ${vendor}`} />
          ) : null}
        </View>
      ) : null}
    </Section>
  );
}

export function Cves({ finding: { cveId, cveIds, tool } }: Props): ReactNode {
  const ids = [...new Set([cveId ?? [], cveIds].flat())];
  const [shown, showAll] = useFirstFew(ids, CVES_AT_FIRST);
  if (!cveId) return null;
  return (
    <Section title={ids.length > 1 ? 'CVEs, worst first' : 'CVE'}>
      {shown.map((id) => (
        <Row key={id} title={id} href={`/cve/${id}`} />
      ))}
      {showAll}
      <Row title="Every asset with this finding" href={cveFindingsHref(cveId, tool)} />
    </Section>
  );
}

export function Asset({ finding: { assetName, assetType, host, details } }: Props): ReactNode {
  const { tw } = useTheme();
  const { label, icon } = ASSETS[assetType];
  return (
    <Section title={label}>
      <Row icon={icon} title={assetName} href={host ? `/fleet/host/${host.id}` : undefined} />
      {host && (
        <View style={tw('gap-3 p-4')}>
          <HostFacts host={host} />
          <Fact label="Internet exposure">{details.exposure}</Fact>
          <Fact label="Criticality">{details.criticality}</Fact>
        </View>
      )}
    </Section>
  );
}

export function Reported({ finding }: Props): ReactNode {
  const { description } = finding.details;
  return (
    <Section padded title={`Reported by ${TOOL_LABELS[finding.tool].vendor}`}>
      {description ? <Text selectable>{description}</Text> : null}
      <Fact label="Severity">{LABELS[finding.severity]}</Fact>
      <Fact label="Exploit maturity">{LABELS[finding.exploitMaturity]}</Fact>
      <Fact label="Last seen">{formatWhen(finding.lastSeen)}</Fact>
      <Fact label="ID in the tool">
        <Text selectable variant="small">
          {finding.externalId}
        </Text>
      </Fact>
    </Section>
  );
}
