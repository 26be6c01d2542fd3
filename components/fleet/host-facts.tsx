import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, Fact, formatWhen, useTheme } from '@/components/ui';
import type { Host } from '@/lib/contract/fleet';
import { HOST_STATE_LABELS } from '@/lib/domain/fleet';

export function HostBadges({ host }: { host: Host }): ReactNode {
  const { tw } = useTheme();
  const { liveness } = host;
  return (
    <View style={tw('flex-row flex-wrap gap-1.5')}>
      <Badge
        label={liveness ? HOST_STATE_LABELS[liveness] : 'No longer in the fleet'}
        tone={liveness === 'online' ? 'ok' : 'neutral'}
      />
      {host.outdated && <Badge label={HOST_STATE_LABELS.outdated} tone="info" />}
      {host.contained && <Badge label={HOST_STATE_LABELS.contained} tone="danger" />}
      {host.reducedFunctionality && (
        <Badge label={HOST_STATE_LABELS.reduced_functionality} tone="danger" />
      )}
    </View>
  );
}

/** Says nothing twice: "Windows Server 2022", but "Linux · Ubuntu 24.04 · Server". */
export function describeSystem({ platform, osVersion, role }: Host): string {
  const named = platform && osVersion?.toLowerCase().startsWith(platform.toLowerCase());
  return (
    [!named && platform, osVersion, role && !osVersion?.includes(role) && role]
      .filter(Boolean)
      .join(' · ') || 'Unknown platform'
  );
}

export function HostFacts({ host }: { host: Host }): ReactNode {
  return (
    <>
      <HostBadges host={host} />
      <Fact label="Platform">{describeSystem(host)}</Fact>
      <Fact label="Host last seen">{host.lastSeen ? formatWhen(host.lastSeen) : 'Never'}</Fact>
      <Fact label="Sensor">{host.sensorVersion}</Fact>
    </>
  );
}
