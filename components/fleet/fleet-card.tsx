import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, formatCount, Icon, plural, Text, Touchable, useTheme } from '@/components/ui';
import { useFleet } from '@/hooks/fleet';
import { HEADLINE, STATES } from './states';

/** The fleet in two lines, and the way to Fleet Health. */
export function FleetCard(): ReactNode {
  const { tw } = useTheme();
  const { data: fleet, isPending } = useFleet();
  const unread = isPending ? 'Loading…' : fleet ? 'Hosts have not been read' : 'Did not load';
  return (
    <Touchable
      href="/fleet"
      style={tw('flex-row items-center gap-2 rounded-lg border border-line py-2 pl-3 pr-2')}
    >
      <View style={tw('flex-1 gap-0.5')}>
        <View style={tw('flex-row flex-wrap items-center gap-x-2')}>
          <Text variant="strong">Fleet Health</Text>
          {fleet?.takenAt ? (
            <Text variant="small" color="muted">
              {plural(fleet.total, 'host')}
            </Text>
          ) : null}
          {fleet?.outOfDate && <Badge label="Out of date" tone="danger" />}
        </View>
        <View style={tw('flex-row flex-wrap gap-x-2.5')}>
          {fleet?.takenAt ? (
            HEADLINE.map((state) => (
              <Text key={state} variant="small" color="muted">
                <Text variant="label">{formatCount(fleet[STATES[state].count])}</Text>
                {` ${STATES[state].short.toLowerCase()}`}
              </Text>
            ))
          ) : (
            <Text variant="small" color="muted">
              {unread}
            </Text>
          )}
        </View>
      </View>
      <Icon name="chevron-right" color="edge" />
    </Touchable>
  );
}
