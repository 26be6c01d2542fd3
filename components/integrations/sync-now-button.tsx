import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Button, formatTime, Text, useTheme } from '@/components/ui';
import { useIntegrations, useSyncNow } from '@/hooks/integrations';
import { MINUTE } from '@/lib/domain/time';

/** For Admins. It says when it is next allowed, and is absent while no tool is enabled. */
export function SyncNowButton({ style }: { style?: ViewStyle }): ReactNode {
  const { tw } = useTheme();
  const { data } = useIntegrations();
  const sync = useSyncNow();
  if (data?.items.every(({ status }) => status === 'unconfigured' || status === 'disabled'))
    return null;
  const allowedAt = data?.items[0]?.syncAllowedAt;
  if (allowedAt) {
    const minute = Math.ceil(Date.parse(allowedAt) / MINUTE) * MINUTE;
    return (
      <View role="status" style={[tw('min-h-11 justify-center px-3'), style]}>
        <Text variant="small" color="muted">{`Sync again at ${formatTime(minute)}`}</Text>
      </View>
    );
  }
  return (
    <Button
      variant="plain"
      style={style}
      needsServer
      icon="sync"
      label="Sync now"
      busy={sync.isPending}
      onPress={() => sync.mutate({})}
    />
  );
}
