import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FleetCard } from '@/components/fleet/fleet-card';
import { NotConnected } from '@/components/integrations/connect-button';
import { SyncNowButton } from '@/components/integrations/sync-now-button';
import { Screen } from '@/components/shell/screen';
import { formatWhen, QueryView, Segments, SwitchRow, Text, useTheme } from '@/components/ui';
import { readFilter, useSetParams, writeFilter } from '@/hooks/finding-filter';
import { useFindingGroups, useFindings } from '@/hooks/findings';
import { connectedTools, useToolStatuses } from '@/hooks/integrations';
import { useCan } from '@/hooks/org';
import type { ToolStatus } from '@/lib/contract/integrations';
import { TOOL_LABELS, TOOLS, type Tool } from '@/lib/domain/vocabulary';
import { ExportButton } from './export-button';
import { FindingList, withListing } from './finding-list';
import { useListing } from './listing';

const SEGMENTS = TOOLS.map((value) => ({ value, label: TOOL_LABELS[value].segment }));

function SyncLine({ status }: { status: ToolStatus }): ReactNode {
  const { tw } = useTheme();
  const admin = useCan('admin');
  const synced = status.lastSyncAt ? `synced ${formatWhen(status.lastSyncAt)}` : 'not synced yet';
  return (
    <View style={tw('flex-row items-center gap-2', admin && '-my-2')}>
      <Text variant="small" color="muted" style={tw('flex-1')}>
        {`${TOOL_LABELS[status.tool].vendor} · ${synced}`}
      </Text>
      {admin && <SyncNowButton style={tw('-mr-2 max-w-3/5 px-2')} />}
    </View>
  );
}

export function FindingsScreen(): ReactNode {
  const { tw } = useTheme();
  const params = useLocalSearchParams<{ tool?: string; by?: string }>();
  const setParams = useSetParams();
  const tools = useToolStatuses();
  const connected = tools.data ? connectedTools(tools.data) : [];
  const tool: Tool =
    TOOLS.find((name) => name === params.tool) ??
    (connected.includes('endpoint') ? 'endpoint' : (connected[0] ?? 'endpoint'));
  const isConnected = connected.includes(tool);
  const grouped = params.by === 'cve';

  const listing = useListing({ tool }, { enabled: isConnected });
  const { query } = listing.filtering;
  const findings = useFindings(query, isConnected && !grouped);
  const groups = useFindingGroups(query, isConnected && grouped);
  const rows = withListing(grouped ? groups : findings, listing);

  return (
    <Screen
      tab
      title="Findings"
      scroll={connected.length === 0}
      query={isConnected ? rows : tools}
      actions={isConnected && <ExportButton query={query} />}
    >
      <QueryView query={tools} empty={() => connected.length === 0 && <NotConnected />}>
        {() => (
          <>
            <View style={tw('px-4 pt-1')}>
              <Segments
                label="Source"
                options={SEGMENTS}
                value={tool}
                // Each source opens on its own defaults. A search goes along.
                onChange={(next) =>
                  setParams({ ...writeFilter(readFilter({ q: query.q })), tool: next })
                }
              />
            </View>
            {isConnected && listing.status ? (
              <FindingList
                key={tool}
                listing={listing}
                rows={rows}
                lead={
                  <>
                    <SyncLine status={listing.status} />
                    {tool === 'endpoint' && <FleetCard />}
                  </>
                }
                aside={
                  <SwitchRow
                    compact
                    label="Group by CVE"
                    value={grouped}
                    onChange={(on) => setParams({ by: on ? 'cve' : undefined })}
                  />
                }
              />
            ) : (
              <NotConnected tool={tool} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
