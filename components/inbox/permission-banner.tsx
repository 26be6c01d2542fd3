import type { ReactNode } from 'react';
import { Banner } from '@/components/ui';
import { usePushPermission } from '@/hooks/push';
import { openSystemSettings } from '@/services/client/notices';

export function PermissionBanner({ flush }: { flush?: boolean }): ReactNode {
  const { state, ask } = usePushPermission();
  if (state === 'undetermined') {
    return (
      <Banner
        flush={flush}
        icon="bell"
        text="Show a notification on this device when an alert arrives."
        action={{ label: 'Allow', onPress: ask }}
      />
    );
  }
  if (state !== 'denied') return null;
  const inApp = flush ? { label: 'Settings', href: '/settings/notifications' as const } : undefined;
  return (
    <Banner
      flush={flush}
      icon="bell-slash"
      title="Notifications are off on this device"
      text={`Alerts still reach the inbox.${openSystemSettings ? '' : ' Allow notifications in your browser’s settings for this site.'}`}
      action={openSystemSettings ? { label: 'Settings', onPress: openSystemSettings } : inApp}
    />
  );
}
