import type { PushPermission } from './push-channel';

/** A browser has no notifications on a page that is not secure. */
export async function notifyPermission(): Promise<PushPermission> {
  const permission = 'Notification' in window ? Notification.permission : 'denied';
  return permission === 'default' ? 'undetermined' : permission;
}

export async function askToNotify(): Promise<void> {
  await Notification.requestPermission();
}

export async function notify({ title, body }: { title: string; body: string }): Promise<void> {
  new Notification(title, { body });
}

export const openSystemSettings: (() => Promise<void>) | null = null;
