import { z } from 'zod';
import { id, instant, MAX_PAGE_SIZE, orgParams, pageOf, pageQuery } from './common';
import { route } from './route';

const INBOX_KINDS = ['zero_day', 'zero_day_match', 'kev_added', 'first_sync', 'digest'] as const;
export type InboxKind = (typeof INBOX_KINDS)[number];

/** Its title and body hold counts and never an asset's name, so they can serve as push text. */
const inboxItem = z.object({
  id: z.string(),
  kind: z.enum(INBOX_KINDS),
  title: z.string(),
  body: z.string(),
  /** The CVE that the item opens: the first of `cveIds`, or null when there is none. */
  cveId: z.string().nullable(),
  /** Every CVE that a burst, a summary or a digest is about, most urgent first. */
  cveIds: z.array(z.string()),
  createdAt: instant,
  read: z.boolean(),
});
export type InboxItem = z.infer<typeof inboxItem>;

export const listInbox = route({
  method: 'GET',
  path: '/orgs/:id/inbox',
  summary: 'Your alerts and digests, newest first',
  access: 'member',
  params: orgParams,
  query: pageQuery,
  reply: pageOf(inboxItem),
});

const unread = z.object({ unread: z.number() });

export const getUnread = route({
  method: 'GET',
  path: '/orgs/:id/inbox/unread',
  summary: 'How many of your inbox items are unread, with the newest of them',
  access: 'member',
  params: orgParams,
  reply: unread.extend({ newest: inboxItem.nullable() }),
});

export const markRead = route({
  method: 'POST',
  path: '/orgs/:id/inbox/read',
  summary: 'Mark some of your inbox items as read, or all',
  access: 'member',
  params: orgParams,
  body: z.union(
    [
      z.strictObject({ ids: z.array(id).max(MAX_PAGE_SIZE) }),
      z.strictObject({ all: z.literal(true) }),
    ],
    `must be {"ids": [up to ${MAX_PAGE_SIZE} inbox ids]} or {"all": true}`,
  ),
  reply: unread,
});

const toggles = z.object({
  zeroDay: z.boolean(),
  kevAdded: z.boolean(),
  weeklyDigest: z.boolean(),
});
export type NotificationToggles = z.infer<typeof toggles>;

const notificationPrefs = toggles.extend({
  /** Whether the server also sends these by e-mail. */
  emailed: z.boolean(),
});
export type NotificationPrefs = z.infer<typeof notificationPrefs>;

export const getNotificationPrefs = route({
  method: 'GET',
  path: '/orgs/:id/notifications',
  summary: 'Your notification toggles in this organization',
  access: 'member',
  params: orgParams,
  reply: notificationPrefs,
});

export const setNotificationPrefs = route({
  method: 'PATCH',
  path: '/orgs/:id/notifications',
  summary: 'Change your notification toggles in this organization',
  access: 'member',
  params: orgParams,
  body: toggles.partial().strict(),
  reply: notificationPrefs,
});
