import type { ReactNode } from 'react';
import { Screen } from '@/components/shell/screen';
import { Button, EmptyState, PagedList } from '@/components/ui';
import { useInbox, useMarkRead, useUnreadCount } from '@/hooks/inbox';
import { InboxRow } from './inbox-row';
import { PermissionBanner } from './permission-banner';

export function InboxScreen(): ReactNode {
  const inbox = useInbox();
  const unread = useUnreadCount();
  const { mutate: markRead } = useMarkRead();
  return (
    <Screen
      title="Inbox"
      query={inbox}
      scroll={false}
      actions={
        unread > 0 && (
          <Button
            needsServer
            variant="plain"
            label="Mark all read"
            onPress={() => markRead({ body: { all: true } })}
          />
        )
      }
    >
      <PagedList
        query={inbox}
        keyOf={({ id }) => id}
        renderItem={(item) => (
          <InboxRow item={item} onRead={() => markRead({ body: { ids: [item.id] } })} />
        )}
        header={<PermissionBanner flush />}
        empty={
          <EmptyState
            icon="bell"
            title="No alerts yet"
            text="Zero-days, KEV additions and the weekly digest arrive here."
          >
            <Button label="Choose your alerts" href="/settings/notifications" />
          </EmptyState>
        }
      />
    </Screen>
  );
}
