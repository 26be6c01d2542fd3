import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatWhen, Segments, Text, Touchable, useTheme } from '@/components/ui';
import { WINDOWS, type FeedFilter, type Window } from '@/hooks/feed-filter';
import type { FeedSummary } from '@/lib/contract/cves';

const OPTIONS = WINDOWS.map((value) => ({
  value,
  label: value === 'all' ? 'All time' : `${value} days`,
}));

type Props = {
  filter: FeedFilter;
  summary: FeedSummary | undefined;
  onChange: (window: Window) => void;
};

/** The activity window, or why there is none, and how fresh the feed is. */
export function WindowBar({ filter, summary, onChange }: Props): ReactNode {
  const { tw } = useTheme();
  const unbounded = filter.q.trim()
    ? 'Searching all time'
    : filter.group === 'environment' && 'Every match, of any age';
  return (
    <View style={tw('border-b border-line px-4')}>
      <View style={tw('flex-row flex-wrap items-center justify-between gap-x-2')}>
        {unbounded ? (
          <Text variant="small" color="muted">
            {unbounded}
          </Text>
        ) : (
          <Segments
            label="Activity window"
            options={OPTIONS}
            value={filter.window}
            onChange={onChange}
          />
        )}
        <Touchable
          dims
          href="/feed-sources"
          style={tw('-mr-2 min-w-18 flex-1 justify-center rounded-lg px-2')}
        >
          <Text variant="small" color="link" style={tw('text-right')}>
            {summary?.updatedAt ? `Updated ${formatWhen(summary.updatedAt)}` : 'Sources'}
          </Text>
        </Touchable>
      </View>
      {!unbounded && summary?.fellBack && summary.counts.all > 0 && (
        <Text variant="small" color="muted" style={tw('pb-2')}>
          No activity in the last {filter.days} days, so all time is shown.
        </Text>
      )}
    </View>
  );
}
