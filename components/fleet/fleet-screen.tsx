import type { ReactNode } from 'react';
import { View } from 'react-native';
import { NotConnected } from '@/components/integrations/connect-button';
import { SyncProgress } from '@/components/integrations/sync-progress';
import { Screen } from '@/components/shell/screen';
import {
  BarChart,
  EmptyState,
  formatCount,
  formatWhen,
  QueryView,
  Row,
  Section,
  Text,
  Touchable,
  useTheme,
} from '@/components/ui';
import { useFleet } from '@/hooks/fleet';
import { useToolStatuses } from '@/hooks/integrations';
import type { Fleet } from '@/lib/contract/fleet';
import type { ToolStatus } from '@/lib/contract/integrations';
import { HOST_STATE_LABELS, HOST_STATES } from '@/lib/domain/fleet';
import { OutOfDate } from './out-of-date';
import { ByPlatform, BySensorVersion } from './splits';
import { HEADLINE, hostsHref, STATES } from './states';
import { Trend } from './trend';

function Bars({ fleet }: { fleet: Fleet }): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw('px-2 pb-3 pt-2')}>
      <BarChart
        label="Hosts"
        bars={HEADLINE.map((state) => ({
          label: STATES[state].short,
          value: fleet[STATES[state].count],
          color: STATES[state].color,
        }))}
      />
      {/* For a finger or a mouse. A keyboard and a screen reader have the rows below. */}
      <View aria-hidden style={tw('absolute inset-x-2 inset-y-0 flex-row')}>
        {HEADLINE.map((state) => (
          <Touchable
            dims
            key={state}
            tabIndex={-1}
            href={hostsHref({ state })}
            style={tw('flex-1')}
          >
            {null}
          </Touchable>
        ))}
      </View>
    </View>
  );
}

function Counts({ fleet }: { fleet: Fleet }): ReactNode {
  const estimate = fleet.outdatedIsEstimate
    ? ' Outdated is an estimate: Falcon’s builds cannot be read, so sensors are compared with the newest in the fleet.'
    : '';
  return (
    <Section
      title="By state"
      footer={`The first three add up to all hosts; the others overlap them.${estimate}`}
    >
      {HOST_STATES.map((state) => (
        <Row
          key={state}
          title={HOST_STATE_LABELS[state]}
          detail={STATES[state].meaning}
          trailing={formatCount(fleet[STATES[state].count])}
          href={hostsHref({ state })}
        />
      ))}
    </Section>
  );
}

function NoHosts({ fleet, status }: { fleet: Fleet; status: ToolStatus | undefined }): ReactNode {
  if (status?.status === 'unconfigured') return <NotConnected tool="endpoint" />;
  const denied = status?.modules.find(({ provides }) => provides === 'assets')?.error;
  const text = fleet.takenAt
    ? 'Check that the API client belongs to the account that has your sensors.'
    : 'They appear once CrowdStrike Falcon has synced.';
  return (
    <EmptyState
      icon="device-desktop"
      title={fleet.takenAt ? 'Falcon lists no hosts' : 'Hosts have not been read'}
      text={denied ?? status?.lastError ?? text}
    >
      {status?.progress && <SyncProgress progress={status.progress} />}
    </EmptyState>
  );
}

export function FleetScreen(): ReactNode {
  const query = useFleet();
  const status = useToolStatuses().data?.items.find(({ tool }) => tool === 'endpoint');
  return (
    <Screen title="Fleet Health" query={query}>
      <OutOfDate fleet={query.data} />
      <QueryView
        query={query}
        empty={(fleet) => fleet.total === 0 && <NoHosts fleet={fleet} status={status} />}
      >
        {(fleet) => (
          <>
            <Section
              title="Hosts"
              aside={
                <Text variant="small" color="muted">
                  {fleet.takenAt && `as of ${formatWhen(fleet.takenAt)}`}
                </Text>
              }
            >
              <Bars fleet={fleet} />
              <Row title="All hosts" trailing={formatCount(fleet.total)} href={hostsHref()} />
            </Section>
            <Counts fleet={fleet} />
            <Trend trend={fleet.trend} />
            <ByPlatform fleet={fleet} />
            <BySensorVersion fleet={fleet} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
