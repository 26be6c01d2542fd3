import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import type { PagedQuery } from '@/hooks/paged-query';
import { isRefused } from '@/hooks/query-state';
import { failureText } from '@/services/client/failure';
import { Banner } from './banner';
import { Progress } from './progress';
import { useRefreshControl } from './pull-to-refresh';
import { QueryView } from './query-view';
import { Divider } from './section';
import { useTheme } from './theme';

// On the web any scroll counts as a drag, and a list that shrinks would end the typing of a search.
const DISMISS_KEYBOARD = Platform.OS === 'web' ? 'none' : 'on-drag';

type Props<Item> = Pick<FlashListProps<Item>, 'getItemType' | 'extraData'> & {
  query: PagedQuery<{ items: Item[]; nextCursor: string | null }>;
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Scrolls with the list, and stays through loading, error and empty. */
  header?: ReactElement;
  /** After the last page. */
  footer?: ReactNode;
  empty: ReactNode;
  /** What else a pull refreshes. */
  onRefresh?: () => unknown;
};

/** A long list that loads pages as it is scrolled. Put it in a `Screen` with `scroll={false}`. */
export function PagedList<Item>(props: Props<Item>): ReactNode {
  const { query, keyOf, renderItem, header, footer, empty, onRefresh, ...list } = props;
  const { tw } = useTheme();
  const refreshControl = useRefreshControl(() => Promise.all([query.refetch(), onRefresh?.()]));
  const items = isRefused(query) ? [] : query.items;

  const end = query.moreError ? (
    <Banner
      flush
      text={failureText(query.moreError)}
      action={{ label: 'Load more', onPress: query.loadMore }}
    />
  ) : query.hasMore ? (
    <View style={tw('items-center p-4')}>
      <Progress label="Loading more…" />
    </View>
  ) : (
    footer
  );

  return (
    <FlashList
      {...list}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
      ListFooterComponent={
        items.length > 0 ? (
          <View>
            <Divider />
            {end}
          </View>
        ) : null
      }
      onEndReached={query.moreError ? undefined : query.loadMore}
      onEndReachedThreshold={1.5}
      // These lists are ranked: what arrives at the top must be seen, not scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardDismissMode={DISMISS_KEYBOARD}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    />
  );
}
