import type { ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AdminsOnly, IconButton, useTheme, useWide } from '@/components/ui';
import { useRefreshControl } from '@/components/ui/pull-to-refresh';
import { useCan } from '@/hooks/org';
import type { QueryState } from '@/hooks/query-state';
import type { Role } from '@/lib/domain/roles';
import { Freshness } from './freshness';
import { COLUMN, Header, type HeaderProps } from './header';
import { Page } from './page';

type Props = HeaderProps & {
  /** The screen's main query. It dates the offline banner, and a pull refreshes it. */
  query?: QueryState;
  /** False for a screen that scrolls by itself: it gets a plain column with no padding. */
  scroll?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

/** The frame of every screen in an organization: header, offline banner and a readable column. */
export function Screen(props: Props): ReactNode {
  const { title, tab, actions, query, scroll = true, footer, children } = props;
  const { tw } = useTheme();
  const wide = useWide();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query?.refetch);
  // The tab bar keeps clear of the home bar for the screens above it.
  const paddingBottom = tab && !wide ? 0 : insets.bottom;
  // A mouse cannot pull to refresh.
  const refresh = query && wide && Platform.OS === 'web' && (
    <IconButton icon="sync" label="Refresh" onPress={() => void query.refetch()} />
  );
  return (
    <Page title={title}>
      <Header
        title={title}
        tab={tab}
        actions={
          <>
            {refresh}
            {actions}
          </>
        }
      />
      <View style={tw(COLUMN)}>
        <Freshness query={query} />
      </View>
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={{ paddingBottom: footer ? 0 : paddingBottom }}
        >
          <View style={tw(COLUMN, 'gap-5 p-4 pb-8', wide && 'pt-6')}>{children}</View>
        </ScrollView>
      ) : (
        <View
          style={[
            tw(COLUMN, 'flex-1 border-line bg-surface', wide && 'border-l border-r'),
            { paddingBottom: footer ? 0 : paddingBottom },
          ]}
        >
          {children}
        </View>
      )}
      {footer ? (
        <View style={[tw('border-t border-line bg-surface'), { paddingBottom }]}>
          <View style={tw(COLUMN, 'gap-2 px-4 py-3')}>{footer}</View>
        </View>
      ) : null}
    </Page>
  );
}

type GuardProps = Omit<HeaderProps, 'actions'> & { needs: Role; children: ReactNode };

/** Shows "Admins only" in place of a screen, which then makes no calls, unless the user has the role. */
export function RequireRole({ needs, children, ...header }: GuardProps): ReactNode {
  if (useCan(needs)) return children;
  return (
    <Screen {...header}>
      <AdminsOnly />
    </Screen>
  );
}
