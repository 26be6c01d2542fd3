import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Chip, ChipRow, Sheet, SwitchRow, Text, useTheme } from '@/components/ui';
import { FACET_NAMES, FACETS, type Filtering } from '@/hooks/finding-filter';
import type { FindingCounts } from '@/lib/contract/findings';
import { countText } from './finding-row';
import { describeView, FACET_LABELS, LABELS } from './labels';

type Props = {
  filtering: Filtering;
  counts: FindingCounts | undefined;
  /** The tool's default view, whether it applies or not. */
  view: FindingCounts['defaultView'];
  onClose: () => void;
};

/** Each choice applies at once. */
export function FilterSheet({ filtering, counts, view, onClose }: Props): ReactNode {
  const { tw } = useTheme();
  const { filter, change, toggle, clear } = filtering;
  return (
    <Sheet title="Filters" onClose={onClose}>
      {view && (
        <View style={tw('-mx-4 -my-3')}>
          <SwitchRow
            label="Default view"
            detail={describeView(view)}
            value={Boolean(counts?.defaultView)}
            onChange={(on) =>
              change({ defaults: on, ...(on && { tier: [], severity: [], maturity: [] }) })
            }
          />
        </View>
      )}
      <View style={tw('gap-2')}>
        {FACET_NAMES.map((facet) => (
          <View key={facet}>
            <Text variant="label" color="muted">
              {FACET_LABELS[facet]}
              {facet === 'status' && filter.status.length === 0 && ': all but resolved'}
            </Text>
            <ChipRow wrap label={FACET_LABELS[facet]}>
              {FACETS[facet].map((value) => (
                <Chip
                  key={value}
                  label={LABELS[value]}
                  selected={filter[facet].includes(value)}
                  onPress={() => toggle(facet, value)}
                />
              ))}
            </ChipRow>
          </View>
        ))}
      </View>
      <View style={tw('flex-row flex-wrap gap-3')}>
        <Button label="Clear all" onPress={clear} />
        <Button
          variant="primary"
          label={counts ? `Show ${countText(counts.total, counts.exact, 'finding')}` : 'Show'}
          onPress={onClose}
          style={tw('grow')}
        />
      </View>
    </Sheet>
  );
}
