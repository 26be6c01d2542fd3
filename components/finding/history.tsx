import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LABELS } from '@/components/findings/labels';
import { formatWhen, Section, Text, useTheme } from '@/components/ui';
import type { FindingDetail } from '@/lib/contract/findings';
import { CAUSE_LABELS } from '@/lib/domain/finding-lifecycle';

type EntryProps = { what: string; at: string; who?: string; note?: string | null };

function Entry({ what, at, who, note }: EntryProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw('gap-0.5 px-4 py-3')}>
      <View style={tw('flex-row flex-wrap items-baseline justify-between gap-x-3')}>
        <Text variant="strong">{what}</Text>
        <Text variant="small" color="muted">
          {formatWhen(at)}
        </Text>
      </View>
      {who ? (
        <Text variant="small" color="muted">
          {who}
        </Text>
      ) : null}
      {note ? (
        <Text selectable style={tw('mt-1 border-l-2 border-line pl-3')}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

export function History({ finding }: { finding: FindingDetail }): ReactNode {
  return (
    <Section title="History">
      {finding.history.map(({ at, status, cause, by, note }, index) => (
        <Entry
          key={index}
          what={cause === 'out_of_scope' ? 'Out of scope' : LABELS[status]}
          who={by ?? CAUSE_LABELS[cause]}
          {...{ at, note }}
        />
      ))}
      <Entry what="First seen" at={finding.firstSeen} />
    </Section>
  );
}
