import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Badge,
  formatCount,
  plural,
  Row,
  Section,
  Text,
  Touchable,
  useFirstFew,
  useTheme,
} from '@/components/ui';
import type { Fleet } from '@/lib/contract/fleet';
import { HOST_STATE_LABELS } from '@/lib/domain/fleet';
import { HEADLINE, hostsHref, STATES } from './states';

const VERSIONS_AT_FIRST = 6;

function PlatformCounts({ counts }: { counts: Fleet['byPlatform'][number] }): ReactNode {
  const { tw } = useTheme();
  const { platform, total } = counts;
  return (
    <View style={tw('pb-1')}>
      <Row title={platform} trailing={plural(total, 'host')} href={hostsHref({ platform })} />
      <View style={tw('flex-row flex-wrap px-2')}>
        {HEADLINE.map((state) => {
          const count = counts[STATES[state].count];
          return (
            <Touchable
              key={state}
              href={hostsHref({ platform, state })}
              aria-label={`${platform}, ${HOST_STATE_LABELS[state]}: ${formatCount(count)}`}
              style={tw('min-w-1/4 rounded-lg px-2 pb-1.5 pt-0.5')}
            >
              <Text variant="strong" color={count > 0 ? 'ink' : 'muted'}>
                {formatCount(count)}
              </Text>
              <Text variant="caption" color="muted">
                {STATES[state].short}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function ByPlatform({ fleet }: { fleet: Fleet }): ReactNode {
  return (
    <Section title="By platform">
      {fleet.byPlatform.map((counts) => (
        <PlatformCounts key={counts.platform} counts={counts} />
      ))}
    </Section>
  );
}

/** Outdated versions come first, since they are the ones to act on. */
export function BySensorVersion({ fleet }: { fleet: Fleet }): ReactNode {
  const { tw } = useTheme();
  const versions = [...fleet.bySensorVersion].sort(
    (a, b) => Number(b.outdated) - Number(a.outdated) || b.total - a.total,
  );
  const [shown, showAll] = useFirstFew(versions, VERSIONS_AT_FIRST);
  return (
    <Section title="By sensor version">
      {shown.map(({ platform, version, total, outdated }) => (
        <Row
          key={`${platform} ${version}`}
          title={version}
          detail={platform}
          href={hostsHref({ platform, sensorVersion: version })}
          trailing={
            <View style={tw('flex-row items-center gap-3')}>
              {outdated && <Badge label="Outdated" tone="info" />}
              <Text color="muted">{formatCount(total)}</Text>
            </View>
          }
        />
      ))}
      {showAll}
    </Section>
  );
}
