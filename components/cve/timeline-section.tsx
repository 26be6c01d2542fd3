import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FirstFew, formatDate, formatTime, Section, Text, useTheme } from '@/components/ui';
import type { CveDetail } from '@/lib/contract/cve-detail';

const REPORTS: Partial<Record<CveDetail['timeline'][number]['kind'], string>> = {
  zero_day: 'Zero-day reported: ',
  exploited: 'Attacks reported: ',
};

export function TimelineSection({ events }: { events: CveDetail['timeline'] }): ReactNode {
  const { tw } = useTheme();
  if (events.length === 0) return null;
  return (
    <Section padded title="Timeline, newest first">
      <FirstFew>
        {[...events].reverse().map(({ at, dayOnly, kind, text, sourceName }, index) => {
          const attack = kind in REPORTS || kind === 'kev_added';
          return (
            <View key={index} style={tw('flex-row gap-2.5')}>
              <View
                style={tw(
                  'mt-1.5 h-2.5 w-2.5 rounded-full border',
                  attack ? 'border-ink bg-ink' : 'border-edge',
                )}
              />
              <View style={tw('flex-1')}>
                <Text>
                  {REPORTS[kind]}
                  {text}
                </Text>
                <Text variant="small" color="muted">
                  {dayOnly ? formatDate(at.slice(0, 10)) : `${formatDate(at)}, ${formatTime(at)}`}
                  {text.includes(sourceName) ? '' : ` · ${sourceName}`}
                </Text>
              </View>
            </View>
          );
        })}
      </FirstFew>
    </Section>
  );
}
