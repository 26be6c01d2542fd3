import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ExportButton } from '@/components/findings/export-button';
import { FindingList, withListing } from '@/components/findings/finding-list';
import { useListing } from '@/components/findings/listing';
import { Screen } from '@/components/shell/screen';
import { Banner, Card, QueryView, useTheme } from '@/components/ui';
import { useFindings } from '@/hooks/findings';
import { useHost } from '@/hooks/fleet';
import type { Host } from '@/lib/contract/fleet';
import { HostFacts } from './host-facts';

/** Why Falcon may not know this host's findings. */
function blindnessOf({ liveness, reducedFunctionality }: Host): string | null {
  if (liveness === null) return 'This host is no longer checked.';
  if (liveness === 'stale')
    return 'This host has not reported for 7 days, so findings may be missing.';
  return reducedFunctionality ? 'Its sensor detects little, so findings may be missing.' : null;
}

/** A host and its findings. */
export function HostScreen(): ReactNode {
  const { tw } = useTheme();
  const { id } = useLocalSearchParams<{ id: string }>();
  const host = useHost(id);
  const blindness = host.data ? blindnessOf(host.data) : null;
  const listing = useListing({ tool: 'endpoint', assetId: id }, { isBlind: blindness !== null });
  const { query } = listing.filtering;
  const rows = withListing(useFindings(query), listing, host);
  return (
    <Screen
      title={host.data?.name ?? 'Host'}
      scroll={false}
      query={host.data ? rows : host}
      actions={host.data && <ExportButton query={query} />}
    >
      <QueryView query={host}>
        {(data) => (
          <FindingList
            listing={listing}
            rows={rows}
            lead={
              <Card style={tw('my-1 gap-2 rounded-lg p-3')}>
                <HostFacts host={data} />
                {blindness && <Banner text={blindness} />}
              </Card>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
