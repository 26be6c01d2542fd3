import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';
import { readStored, writeStored } from './storage';

const KEY = 'server-address';
const LOCAL_HOST =
  /^(localhost|[^/:]+\.local|(10|127)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})(:|\/|$)/i;

/** An address as people type it. With no scheme it is https, unless it is on the local network. */
export const serverAddressInput = z
  .string()
  .trim()
  .max(200)
  .transform((text) =>
    text.includes('://') ? text : `${LOCAL_HOST.test(text) ? 'http' : 'https'}://${text}`,
  )
  .pipe(z.url({ protocol: /^https?$/, error: 'must look like intel.company.com' }))
  .transform((text) => new URL(text).origin);

/** The web build is served by its backend, so only a phone has an address to set. */
export const canSetServerAddress = Platform.OS !== 'web';

function defaultAddress(): string {
  if (process.env.EXPO_PUBLIC_SERVER_URL) return process.env.EXPO_PUBLIC_SERVER_URL;
  // In development the backend usually runs on the machine that serves the bundle.
  const bundler = canSetServerAddress ? Constants.expoConfig?.hostUri : undefined;
  return bundler ? `http://${bundler.replace(/:\d+$/, '')}:8080` : '';
}

let address = defaultAddress();

/** What goes before a path. Empty on the web, and on a phone that has not been given one. */
export function serverAddress(): string {
  return address;
}

export async function loadServerAddress(): Promise<void> {
  address = (await readStored(KEY, z.string())) ?? address;
}

export async function setServerAddress(next: string): Promise<void> {
  address = next;
  await writeStored(KEY, next);
}
