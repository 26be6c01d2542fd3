import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/shell/screen';
import {
  Button,
  Chip,
  ChipRow,
  Divider,
  EmptyState,
  formatAge,
  PagedList,
  SearchField,
  Text,
  Touchable,
  useTheme,
} from '@/components/ui';
import { useSetParams } from '@/hooks/finding-filter';
import { useFleet, useHosts } from '@/hooks/fleet';
import type { Host } from '@/lib/contract/fleet';
import { HOST_STATE_LABELS, HOST_STATES } from '@/lib/domain/fleet';
import { describeSystem, HostBadges } from './host-facts';
import { OutOfDate } from './out-of-date';

function HostRow({ host }: { host: Host }): ReactNode {
  const { tw } = useTheme();
  const sensor = host.sensorVersion ? ` · sensor ${host.sensorVersion}` : '';
  return (
    <Touchable href={`/fleet/host/${host.id}`} flush style={tw('gap-0.5 px-4 py-2.5')}>
      <View style={tw('flex-row items-baseline gap-3')}>
        <Text variant="strong" numberOfLines={2} style={tw('flex-1')}>
          {host.name}
        </Text>
        <Text variant="small" color="muted">
          {host.lastSeen ? `seen ${formatAge(host.lastSeen)}` : 'never seen'}
        </Text>
      </View>
      <Text variant="small" color="muted" numberOfLines={2} style={tw('mb-0.5')}>
        {describeSystem(host) + sensor}
      </Text>
      <HostBadges host={host} />
    </Touchable>
  );
}

/** The hosts behind a count of Fleet Health. */
export function HostsScreen(): ReactNode {
  const { tw } = useTheme();
  const params = useLocalSearchParams<Record<string, string>>();
  const setParams = useSetParams();
  const { platform, sensorVersion, q = '' } = params;
  const state = HOST_STATES.find((name) => name === params.state);
  const hosts = useHosts({ state, platform, sensorVersion, q });
  const fleet = useFleet();
  const active = Object.entries({
    state: state && HOST_STATE_LABELS[state],
    platform,
    sensorVersion: sensorVersion && `Sensor ${sensorVersion}`,
  }).filter((entry): entry is [string, string] => Boolean(entry[1]));
  const clear = (): void =>
    setParams({ state: undefined, platform: undefined, sensorVersion: undefined, q: undefined });

  return (
    <Screen title="Hosts" scroll={false} query={hosts}>
      <View style={tw('gap-1 px-4 pt-2', active.length > 0 ? 'pb-1' : 'pb-2')}>
        <OutOfDate fleet={fleet.data} />
        <SearchField
          label="Search hosts"
          value={q}
          onChange={(text) => setParams({ q: text.trim() || undefined })}
        />
        {active.length > 0 && (
          <ChipRow wrap label="Active filters">
            {active.map(([name, label]) => (
              <Chip
                removable
                key={name}
                label={label}
                onPress={() => setParams({ [name]: undefined })}
              />
            ))}
          </ChipRow>
        )}
      </View>
      <Divider />
      <PagedList
        query={hosts}
        keyOf={(host) => host.id}
        renderItem={(host) => <HostRow host={host} />}
        empty={
          q || active.length > 0 ? (
            <EmptyState icon="search" title="No host matches">
              <Button label="Show all hosts" onPress={clear} />
            </EmptyState>
          ) : (
            <EmptyState
              icon="device-desktop"
              title="No hosts have been read"
              text="They appear once CrowdStrike Falcon has synced."
            />
          )
        }
      />
    </Screen>
  );
}
