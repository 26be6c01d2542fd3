import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { registerPushToken } from '@/lib/contract/account';
import { getUnread, type InboxItem } from '@/lib/contract/notifications';
import { SECOND } from '@/lib/domain/time';
import { call } from './api';
import { notifyPermission } from './notices';
import { readStored, writeStored } from './storage';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushChannel {
  /** Stores this device's token on the user; null when permission is denied. */
  register(): Promise<string | null>;
  /** Returns the way to stop listening. */
  onReceive(handler: (alert: InboxItem) => void): () => void;
  permissionState(): Promise<PushPermission>;
}

const TOKEN_KEY = 'push-token';
export const PUSH_POLL_MS = 10 * SECOND;

async function register(): Promise<string | null> {
  if ((await notifyPermission()) === 'denied') return null;
  const token = (await readStored(TOKEN_KEY, z.string())) ?? `local:${randomUUID()}`;
  await writeStored(TOKEN_KEY, token);
  await call(registerPushToken, { body: { token } });
  return token;
}

/** With no push vendor, alerts come from the organization's inbox while the app is open. */
export function localPushChannel(orgId: string): PushChannel {
  /** The date of the newest item seen; null before the first look, which announces nothing. */
  let seenUpTo: string | null = null;
  return {
    register,
    permissionState: notifyPermission,
    onReceive(handler) {
      const stopped = new AbortController();
      const look = async () => {
        const { newest } = await call(getUnread, { params: { id: orgId }, signal: stopped.signal });
        if (stopped.signal.aborted) return;
        const isNew = newest && newest.createdAt > (seenUpTo ?? '');
        if (isNew && seenUpTo !== null) handler(newest);
        seenUpTo = isNew ? newest.createdAt : (seenUpTo ?? '');
      };
      // What a failed look missed, the next one finds.
      const tick = () => void look().catch(() => undefined);
      const timer = setInterval(tick, PUSH_POLL_MS);
      tick();
      return () => {
        clearInterval(timer);
        stopped.abort();
      };
    },
  };
}
