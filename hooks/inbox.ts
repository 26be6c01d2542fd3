import type { UseQueryResult } from '@tanstack/react-query';
import type { Page } from '@/lib/contract/common';
import {
  getNotificationPrefs,
  getUnread,
  listInbox,
  markRead,
  setNotificationPrefs,
  type InboxItem,
  type NotificationPrefs,
} from '@/lib/contract/notifications';
import { useOrgMutation, type OrgMutation } from './org-mutation';
import { useOrgQuery } from './org-query';
import { usePagedQuery, type PagedQuery } from './paged-query';

export function useInbox(): PagedQuery<Page<InboxItem>> {
  return usePagedQuery(listInbox, { query: {} }, { staleTime: 0 });
}

export function useUnreadCount(): number {
  return useOrgQuery(getUnread, {}).data?.unread ?? 0;
}

export function useMarkRead(): OrgMutation<typeof markRead> {
  return useOrgMutation(markRead, { changes: [listInbox, getUnread] });
}

export function useNotificationPrefs(): UseQueryResult<NotificationPrefs> {
  return useOrgQuery(getNotificationPrefs, {});
}

export function useSetNotificationPrefs(): OrgMutation<typeof setNotificationPrefs> {
  return useOrgMutation(setNotificationPrefs, { changes: [getNotificationPrefs] });
}
