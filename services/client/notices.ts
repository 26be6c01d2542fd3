import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import type { PushPermission } from './push-channel';

// The system's own banners, raised by the app itself.

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export async function notifyPermission(): Promise<PushPermission> {
  return (await Notifications.getPermissionsAsync()).status;
}

export async function askToNotify(): Promise<void> {
  await Notifications.requestPermissionsAsync();
}

export async function notify({ title, body }: { title: string; body: string }): Promise<void> {
  await Notifications.scheduleNotificationAsync({ content: { title, body }, trigger: null });
}

/** Null where the app cannot open them. */
export const openSystemSettings: (() => Promise<void>) | null = openSettings;
