import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Chip,
  ChipRow,
  formatCount,
  IconButton,
  SearchField,
  Text,
  Touchable,
  useTheme,
} from '@/components/ui';
import { FACET_NAMES } from '@/hooks/finding-filter';
import { FilterSheet } from './filter-sheet';
import { countText } from './finding-row';
import { describeView, LABELS } from './labels';
import type { Listing } from './listing';
import { TierCounts } from './tier-counts';

function ActiveFilters({ listing: { filtering, counts } }: { listing: Listing }): ReactNode {
  const { filter, toggle, change } = filtering;
  // The tiers show their own state.
  const chips = FACET_NAMES.filter((facet) => facet !== 'tier').flatMap((facet) =>
    filter[facet].map((value) => (
      <Chip removable key={value} label={LABELS[value]} onPress={() => toggle(facet, value)} />
    )),
  );
  if (chips.length === 0 && !counts?.defaultView) return null;
  return (
    <ChipRow wrap label="Active filters">
      {counts?.defaultView && (
        <Chip
          removable
          label={`Default: ${describeView(counts.defaultView)}`}
          onPress={() => change({ defaults: false })}
        />
      )}
      {chips}
    </ChipRow>
  );
}

function Tally({ listing: { counts, isFiltered, filtering } }: { listing: Listing }): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw('min-h-11 shrink flex-row flex-wrap content-center items-center')}>
      {counts && (
        <Text role="status" variant="small" color="muted">
          <Text variant="label">{countText(counts.total, counts.exact, 'finding')}</Text>
          {isFiltered && counts.exact && ` · ${formatCount(counts.hidden)} hidden`}
        </Text>
      )}
      {isFiltered && (
        <Touchable
          aria-label="Clear filters"
          onPress={filtering.clear}
          style={tw('min-w-11 justify-center rounded-lg px-2')}
        >
          <Text variant="label" color="link">
            Clear
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** Search, tiers, the active filters and what they hide. `aside` ends the last line. */
export function FilterBar({ listing, aside }: { listing: Listing; aside?: ReactNode }): ReactNode {
  const { tw } = useTheme();
  const { filtering, counts, view } = listing;
  const [open, setOpen] = useState(false);
  return (
    <View>
      <View style={tw('mb-2 flex-row gap-2')}>
        <View style={tw('flex-1')}>
          <SearchField
            label="Search findings"
            placeholder={filtering.subject.assetId ? 'Title or CVE' : 'Asset, title or CVE'}
            value={filtering.filter.q}
            onChange={(q) => filtering.change({ q })}
          />
        </View>
        <IconButton
          icon="filter"
          label="Filters"
          onPress={() => setOpen(true)}
          style={tw('border border-line')}
        />
      </View>
      <TierCounts filtering={filtering} counts={counts} />
      <ActiveFilters listing={listing} />
      <View style={tw('flex-row flex-wrap items-center justify-between gap-x-2')}>
        <Tally listing={listing} />
        {aside}
      </View>
      {open && <FilterSheet {...{ filtering, counts, view }} onClose={() => setOpen(false)} />}
    </View>
  );
}
