import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AssetRow } from '@/components/impact/asset-row';
import { Screen } from '@/components/shell/screen';
import { Button, EmptyState, PagedList } from '@/components/ui';
import { useCveAssets } from '@/hooks/impact';

export function AssetsScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const assets = useCveAssets(id);
  return (
    <Screen title={`Assets matching ${id}`} query={assets} scroll={false}>
      <PagedList
        query={assets}
        keyOf={({ assetId }) => assetId}
        renderItem={(asset) => <AssetRow cveId={id} asset={asset} />}
        empty={
          <EmptyState icon="server" title="No match so far">
            <Button label="See what was checked" href={`/cve/${id}`} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
