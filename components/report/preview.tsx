import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OrgLogo } from '@/components/orgs/org-logo';
import {
  Badge,
  BarChart,
  Divider,
  ScoreBadge,
  Section,
  Text,
  TIER_TONES,
  useTheme,
} from '@/components/ui';
import { useOrg } from '@/hooks/org';
import type { ReportFigures } from '@/lib/contract/reports';
import type { ReportSection } from '@/lib/domain/report';
import {
  blockOf,
  freshnessOf,
  rangeText,
  summaryOf,
  type ReportBlock,
  type ReportRow,
} from '@/lib/domain/report-text';

function CveRow({ row }: { row: ReportRow }): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw('flex-row items-start gap-3')}>
      <ScoreBadge size="small" score={row.score} />
      <View style={tw('flex-1')}>
        <Text variant="label">{row.id}</Text>
        <Text variant="small" numberOfLines={2}>
          {row.title}
        </Text>
        <Text variant="small" color="muted">
          {[row.facts, row.exposure].filter(Boolean).join('\n')}
        </Text>
      </View>
    </View>
  );
}

function Block({ block: { title, text, bars, rows } }: { block: ReportBlock }): ReactNode {
  return (
    <>
      <Divider />
      <Text variant="heading" level={3}>
        {title}
      </Text>
      <Text variant="small" color="muted">
        {text}
      </Text>
      {bars && (
        <BarChart
          label={title}
          height={72}
          bars={bars.map(({ label, value, tier }) => ({
            label,
            value,
            color: tier && TIER_TONES[tier],
          }))}
        />
      )}
      {rows?.map((row) => (
        <CveRow key={row.id} row={row} />
      ))}
    </>
  );
}

type Props = { figures: ReportFigures; sections: ReportSection[] };

/** The PDF's words and figures, laid out for a screen. */
export function Preview({ figures, sections }: Props): ReactNode {
  const { tw } = useTheme();
  const org = useOrg();
  return (
    <Section padded title="Preview">
      <View style={tw('flex-row items-center gap-3')}>
        <View style={tw('flex-1')}>
          <Text variant="title">Security report</Text>
          <Text variant="small" color="muted">{`${figures.orgName} · ${rangeText(figures)}`}</Text>
        </View>
        <OrgLogo org={org} size={44} />
      </View>
      {summaryOf(figures).map((sentence) => (
        <Text key={sentence}>{sentence}</Text>
      ))}
      <Divider />
      <Text variant="heading" level={3}>
        How fresh the data is
      </Text>
      {freshnessOf(figures).map(({ name, state, lastSync, isCurrent }) => (
        <View key={name} style={tw('flex-row items-center gap-3')}>
          <Text variant="small" style={tw('flex-1')}>
            {name}
            {lastSync ? <Text variant="small" color="muted">{`\n${lastSync}`}</Text> : null}
          </Text>
          <Badge label={state} tone={isCurrent ? 'ok' : 'danger'} />
        </View>
      ))}
      {figures.gaps.length > 0 && (
        <Text variant="small" color="muted">
          {figures.gaps.join(' ')}
        </Text>
      )}
      {sections.map((section) => (
        <Block key={section} block={blockOf(section, figures)} />
      ))}
    </Section>
  );
}
