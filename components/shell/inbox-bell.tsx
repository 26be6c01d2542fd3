import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton, Text, useTheme } from '@/components/ui';
import { useUnreadCount } from '@/hooks/inbox';

export function InboxBell(): ReactNode {
  const { tw } = useTheme();
  const unread = useUnreadCount();
  return (
    <IconButton icon="bell" label={unread > 0 ? `Inbox, ${unread} unread` : 'Inbox'} href="/inbox">
      {unread > 0 && (
        <View
          aria-hidden
          style={tw('absolute right-1 top-1 min-w-4 items-center rounded-full bg-accent px-1')}
        >
          <Text variant="caption" color="on-accent" maxFontSizeMultiplier={1.2}>
            {unread > 99 ? '99+' : unread}
          </Text>
        </View>
      )}
    </IconButton>
  );
}
