import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton, Progress, useTheme } from '@/components/ui';
import type { FindingQuery } from '@/hooks/finding-filter';
import { useExportFindings } from '@/hooks/findings';
import { shareFile } from '@/services/client/files';
import { showFailure } from '@/services/client/toast';

/** Shares the filtered list as CSV. */
export function ExportButton({ query }: { query: FindingQuery }): ReactNode {
  const { tw } = useTheme();
  const { mutate, isPending, reset } = useExportFindings();
  if (isPending) {
    return (
      <View style={tw('px-2')}>
        <Progress label="Exporting…" />
      </View>
    );
  }
  // `mutate` drops its callbacks once the screen is gone, as it is under another organization.
  const start = (): void =>
    mutate(query, {
      onSuccess: (file) => void shareFile(file).catch(showFailure).finally(reset),
      onError: showFailure,
    });
  return <IconButton needsServer icon="download" label="Export CSV" onPress={start} />;
}
