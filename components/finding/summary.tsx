import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Marks, StatusBadge } from '@/components/findings/finding-row';
import { Banner, Card, formatDate, ScoreBadge, Text, TIER_TONES, useTheme } from '@/components/ui';
import type { FindingDetail } from '@/lib/contract/findings';
import { utcDay } from '@/lib/domain/time';
import { TOOL_LABELS } from '@/lib/domain/vocabulary';

function Closure({ finding }: { finding: FindingDetail }): ReactNode {
  const { vendor } = TOOL_LABELS[finding.tool];
  const when = finding.resolvedAt ? ` on ${formatDate(finding.resolvedAt)}` : '';
  if (finding.resolution === 'fixed')
    return <Banner tone="ok" title={`Fixed${when}`} text={`${vendor} no longer finds it.`} />;
  if (finding.resolution !== 'out_of_scope') return null;
  return (
    <Banner
      title={`Left the scope${when}`}
      text={`${vendor} is no longer read for it. It may still be there.`}
    />
  );
}

/** What it is, and why it has its tier. */
export function Summary({ finding }: { finding: FindingDetail }): ReactNode {
  const { tw } = useTheme();
  const tone = TIER_TONES[finding.tier];
  const { kevDueDate, status } = finding;
  const overdue = kevDueDate && status !== 'resolved' && kevDueDate < utcDay(new Date());
  return (
    <Card>
      <View style={tw('flex-row items-start gap-3')}>
        <ScoreBadge score={finding.score} />
        <View style={tw('flex-1 gap-0.5')}>
          <Text selectable variant="heading" level={2}>
            {finding.title}
          </Text>
          <Text selectable color="muted">
            {finding.assetName}
          </Text>
        </View>
      </View>
      <View style={tw('flex-row flex-wrap gap-1.5')}>
        <StatusBadge {...finding} />
        <Marks rated={finding} />
      </View>
      <View style={tw('gap-0.5 rounded-lg px-3 py-2.5', `bg-${tone}-soft`)}>
        <Text variant="strong" color={tone}>
          {finding.reason}
        </Text>
        {kevDueDate && (
          <Text variant="small">
            {`KEV due date: ${formatDate(kevDueDate)}${overdue ? ', overdue' : ''}`}
          </Text>
        )}
      </View>
      <Closure finding={finding} />
    </Card>
  );
}
