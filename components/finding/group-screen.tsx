import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ExportButton } from '@/components/findings/export-button';
import { FindingList, withListing } from '@/components/findings/finding-list';
import { countText } from '@/components/findings/finding-row';
import { useListing, type Listing } from '@/components/findings/listing';
import { Screen } from '@/components/shell/screen';
import { Button, useTheme } from '@/components/ui';
import { BULK_TIMEOUT_MS, useFindings, useSetGroupStatus } from '@/hooks/findings';
import { isCveId } from '@/lib/domain/cve-id';
import { TOOL_LABELS, TOOLS } from '@/lib/domain/vocabulary';
import { StatusSheet } from './status-sheet';

/** One change for exactly the findings that the list shows. */
function GroupStatus({ groupKey, listing }: { groupKey: string; listing: Listing }): ReactNode {
  const [title, setTitle] = useState<string | null>(null);
  const setStatus = useSetGroupStatus();
  const { counts, isCounted, filtering } = listing;
  const label =
    counts && counts.total > 0
      ? `Set status of ${countText(counts.total, counts.exact, 'finding')}`
      : 'Set status';
  return (
    <>
      <Button
        needsServer
        variant="primary"
        label={label}
        disabled={!isCounted || !counts?.total}
        onPress={() => setTitle(label)}
      />
      {title && (
        <StatusSheet
          title={title}
          text="This changes every finding in the list. Those that the filters hide, or the tool has closed, stay as they are."
          onSave={(body) =>
            setStatus.mutateAsync({
              params: { key: groupKey },
              query: filtering.query,
              body,
              timeoutMs: BULK_TIMEOUT_MS,
            })
          }
          onClose={() => setTitle(null)}
        />
      )}
    </>
  );
}

/** One tool's findings of one CVE or, with no CVE, of one title. */
export function GroupScreen(): ReactNode {
  const { tw } = useTheme();
  const params = useLocalSearchParams<{ key: string; tool?: string }>();
  const { key } = params;
  const tool = TOOLS.find((name) => name === params.tool) ?? 'endpoint';
  const listing = useListing({ tool, group: key });
  const { query } = listing.filtering;
  const rows = withListing(useFindings(query), listing);
  return (
    <Screen
      title={`${isCveId(key) ? key : 'Findings'} · ${TOOL_LABELS[tool].segment}`}
      scroll={false}
      query={rows}
      actions={<ExportButton query={query} />}
      footer={<GroupStatus groupKey={key} listing={listing} />}
    >
      <FindingList
        listing={listing}
        rows={rows}
        aside={
          isCveId(key) && (
            <Button
              variant="plain"
              label="About this CVE"
              href={`/cve/${key}`}
              style={tw('-mr-2 px-2')}
            />
          )
        }
      />
    </Screen>
  );
}
