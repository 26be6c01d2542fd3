import {
  getNotificationPrefs,
  getUnread,
  listInbox,
  markRead,
  setNotificationPrefs,
} from '@/lib/contract/notifications';
import type { Context } from '../../context';
import { markAsRead, readInbox, readUnread } from '../../features/notifications/inbox';
import { readToggles, setToggles } from '../../features/notifications/prefs';
import type { Serve } from '../api';

export function notificationsRoutes(serve: Serve, { mailer, now }: Context): void {
  const emailed = mailer !== null;
  serve(listInbox, ({ org, query, user }) => org.run((tx) => readInbox(tx, user.id, query)));
  serve(getUnread, ({ org, user }) => org.run((tx) => readUnread(tx, user.id)));
  serve(markRead, ({ org, body, user }) =>
    org.run(async (tx) => {
      await markAsRead(tx, user.id, 'ids' in body ? body.ids : null, now());
      return readUnread(tx, user.id);
    }),
  );
  serve(getNotificationPrefs, async ({ org, user }) => ({
    ...(await org.run((tx) => readToggles(tx, user.id))),
    emailed,
  }));
  serve(setNotificationPrefs, async ({ org, body, user }) => ({
    ...(await org.run((tx) => setToggles(tx, user.id, body))),
    emailed,
  }));
}
