import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui';

export function InboxBell(): ReactNode {
  return <IconButton icon="bell" label="Inbox" href="/inbox" />;
}
