import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Divider, PagedList, Text, useTheme } from '@/components/ui';
import type { PagedQuery } from '@/hooks/paged-query';
import type { QueryState } from '@/hooks/query-state';
import type { Page } from '@/lib/contract/common';
import type { Finding, FindingGroup } from '@/lib/contract/findings';
import { scopeLimitOf } from './coverage';
import { FilterBar } from './filter-bar';
import { FindingRow, GroupRow } from './finding-row';
import type { Listing } from './listing';
import { NoFindings } from './no-findings';
import { ToolNotices } from './tool-notices';

type Item = Finding | FindingGroup;
type Rows = PagedQuery<Page<Item>>;

type Props = {
  listing: Listing;
  rows: Rows;
  /** Between the tool's notices and the filters. */
  lead?: ReactNode;
  /** At the end of the line with the count. */
  aside?: ReactNode;
};

/** Findings or their groups, under their filters. Put it in a `Screen` with `scroll={false}`. */
export function FindingList({ listing, rows, lead, aside }: Props): ReactNode {
  const { tw } = useTheme();
  const { status, filtering } = listing;
  const limit = status && scopeLimitOf(status);
  const renderItem = (item: Item): ReactElement =>
    'key' in item ? (
      <GroupRow group={item} query={filtering.query} />
    ) : (
      <FindingRow finding={item} inGroup={filtering.subject.group !== undefined} />
    );
  return (
    <PagedList
      query={rows}
      keyOf={(item) => ('key' in item ? item.key : item.id)}
      renderItem={renderItem}
      header={
        <View>
          <View style={tw('gap-2 px-4 pt-2')}>
            <ToolNotices status={status} />
            {lead}
            <FilterBar listing={listing} aside={aside} />
          </View>
          <Divider />
        </View>
      }
      footer={
        limit && (
          <Text variant="small" color="muted" style={tw('p-4 text-center')}>
            {limit}
          </Text>
        )
      }
      empty={<NoFindings listing={listing} isOld={rows.error !== null} />}
    />
  );
}

/** The rows as a screen's main query: a refresh also reads the counts and the tool's health. */
export function withListing(rows: Rows, listing: Listing, other?: QueryState): Rows {
  return {
    ...rows,
    refetch: () => Promise.all([rows.refetch(), listing.refresh(), other?.refetch()]),
  };
}
