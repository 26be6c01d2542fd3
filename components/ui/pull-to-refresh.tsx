import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from './theme';

/** Spins for a pull only, not for the refreshes that happen by themselves. */
export function useRefreshControl(
  refresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return undefined;
  return (
    <RefreshControl
      refreshing={refreshing}
      tintColor={colors.muted}
      colors={[colors.link]}
      progressBackgroundColor={colors.surface}
      onRefresh={() => {
        setRefreshing(true);
        void Promise.resolve(refresh()).finally(() => setRefreshing(false));
      }}
    />
  );
}
