import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount, Text, TIER_TONES, Touchable, useTheme } from '@/components/ui';
import { toggleState } from '@/components/ui/chip';
import type { Filtering } from '@/hooks/finding-filter';
import type { FindingCounts } from '@/lib/contract/findings';
import { TIERS } from '@/lib/domain/vocabulary';

type Props = { filtering: Filtering; counts: FindingCounts | undefined };

/** How many findings each tier has. A tap filters by it. */
export function TierCounts({ filtering, counts }: Props): ReactNode {
  const { tw } = useTheme();
  return (
    <View role="group" aria-label="Tiers" style={tw('flex-row flex-wrap gap-1.5')}>
      {TIERS.map((tier) => {
        const on = filtering.filter.tier.includes(tier);
        const count = counts && `${formatCount(counts.tiers[tier])}${counts.exact ? '' : '+'}`;
        return (
          <Touchable
            key={tier}
            {...toggleState(on)}
            aria-label={`${tier}: ${count ?? 'not counted'}`}
            onPress={() => filtering.toggle('tier', tier)}
            style={tw(
              'min-w-1/5 grow justify-center rounded-lg border px-2.5 py-1',
              on ? 'border-link bg-accent-soft' : 'border-line',
            )}
          >
            <Text variant="caption" color={TIER_TONES[tier]}>
              {tier}
            </Text>
            <Text variant="strong" color={counts?.tiers[tier] ? 'ink' : 'muted'}>
              {count ?? '–'}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
