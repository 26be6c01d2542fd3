import { getRandomBytes } from 'expo-crypto';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { refreshTokens, tokens, type Tokens } from '@/lib/contract/auth';
import { ApiFailure, failedWith } from './failure';
import { badReply, exchange, readJson } from './http';
import { onStoredElsewhere } from './other-tabs';
import { readStored, writeStored } from './storage';

const KEY = 'sign-in';
const stored = z.object({ id: z.string(), refreshToken: z.string() });

/** One sign-in on this device. Its `id` outlasts the rotating tokens; the access token is never stored. */
type SignIn = z.infer<typeof stored> & { accessToken?: string };

export const signIn = createStore<{ current: SignIn | null }>(() => ({ current: null }));

/** Takes over what is in storage, which another browser tab may have rotated or ended. */
export async function loadSignIn(): Promise<void> {
  const saved = await readStored(KEY, stored);
  signIn.setState(({ current }) => ({
    current: saved && saved.id === current?.id ? { ...current, ...saved } : saved,
  }));
}
onStoredElsewhere(KEY, () => void loadSignIn());

async function keep(id: string, { accessToken, refreshToken }: Tokens): Promise<void> {
  const written = writeStored(KEY, { id, refreshToken });
  signIn.setState({ current: { id, accessToken, refreshToken } });
  await written;
}

export function beginSignIn(issued: Tokens): Promise<void> {
  // Browsers offer `randomUUID` only over https.
  return keep(getRandomBytes(12).join('.'), issued);
}

export async function endSignIn(): Promise<void> {
  const removed = writeStored(KEY, null);
  signIn.setState({ current: null });
  await removed;
}

function signedOut(): ApiFailure {
  return new ApiFailure('unauthenticated', 'You are signed out. Sign in again.');
}

/** The sign-in with this id, if it has not ended or given way to another meanwhile. */
function still(id: string | undefined): SignIn {
  const { current } = signIn.getState();
  if (!current || current.id !== id) throw signedOut();
  return current;
}

async function rotate(id: string): Promise<string> {
  await loadSignIn();
  const { method, path } = refreshTokens;
  const body = { refreshToken: still(id).refreshToken };
  try {
    const reply = tokens.safeParse(await exchange({ method, path, body }, null, readJson));
    if (!reply.success) throw badReply();
    await keep(still(id).id, reply.data);
    return reply.data.accessToken;
  } catch (error) {
    // Only the server's refusal ends a sign-in: never a lost network, a proxy or a fault.
    if (failedWith(error, 'unauthenticated') && signIn.getState().current?.id === id) {
      await endSignIn();
    }
    throw error;
  }
}

const rotations = new Map<string, Promise<string>>();

function sharedRotation(id: string): Promise<string> {
  const rotation = rotations.get(id) ?? rotate(id).finally(() => rotations.delete(id));
  rotations.set(id, rotation);
  return rotation;
}

/** Runs `send` with an access token, and after a 401 once more with a new one. */
export async function withAccessToken<Result>(
  send: (accessToken: string) => Promise<Result>,
): Promise<Result> {
  const { id, accessToken } = still(signIn.getState().current?.id);
  const first = accessToken ?? (await sharedRotation(id));
  try {
    return await send(first);
  } catch (error) {
    if (!failedWith(error, 'unauthenticated')) throw error;
  }
  const latest = still(id).accessToken;
  const second = latest && latest !== first ? latest : await sharedRotation(id);
  try {
    return await send(second);
  } catch (error) {
    if (failedWith(error, 'unauthenticated') && still(id)) await endSignIn();
    throw error;
  }
}
