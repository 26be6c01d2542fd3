import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ExportButton } from '@/components/findings/export-button';
import { FindingList, withListing } from '@/components/findings/finding-list';
import { useListing } from '@/components/findings/listing';
import { Screen } from '@/components/shell/screen';
import { Card, QueryView, useTheme } from '@/components/ui';
import { useFindings } from '@/hooks/findings';
import { useHost } from '@/hooks/fleet';
import { HostFacts } from './host-facts';

/** A host and its findings. */
export function HostScreen(): ReactNode {
  const { tw } = useTheme();
  const { id } = useLocalSearchParams<{ id: string }>();
  const host = useHost(id);
  const listing = useListing({ tool: 'endpoint', assetId: id });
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
              </Card>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
