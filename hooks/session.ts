import { z } from 'zod';
import { create } from 'zustand';
import { account, getMe, type Account } from '@/lib/contract/account';
import { signOut as signOutRoute } from '@/lib/contract/auth';
import type { Organization } from '@/lib/contract/orgs';
import { call } from '@/services/client/api';
import { removeSavedFiles } from '@/services/client/files';
import { loadServerAddress } from '@/services/client/server-address';
import { readStored, removeStored, writeStored } from '@/services/client/storage';
import { endSignIn, loadSignIn, signIn } from '@/services/client/tokens';

const KEY = 'session';
const SCOPED_PREFIX = 'org:';

const stored = z.object({ signInId: z.string(), account, orgId: z.string().nullable() });

type Session = {
  /** Whether storage has been read. */
  ready: boolean;
  signInId: string | null;
  /** Kept on the device, so that the app opens without the server. */
  account: Account | null;
  orgId: string | null;
  /** How the latest sign-in ended, if one has. */
  ended: 'by_user' | 'expired' | null;
};

export const useSession = create<Session>(() => ({
  ready: false,
  signInId: null,
  account: null,
  orgId: null,
  ended: null,
}));

/** Everything stored under this prefix is wiped at sign-out, and when the membership ends. */
export function storagePrefix(userId: string, orgId: string): string {
  return `${SCOPED_PREFIX}${userId}:${orgId}:`;
}

export function mayStore(key: string): boolean {
  const { user, orgs } = useSession.getState().account ?? {};
  return Boolean(user && orgs?.some((org) => key.startsWith(storagePrefix(user.id, org.id))));
}

async function saveSession(): Promise<void> {
  const { signInId, account, orgId } = useSession.getState();
  await Promise.all([
    removeStored((key) => key.startsWith(SCOPED_PREFIX) && !mayStore(key)),
    writeStored(KEY, account && { signInId, account, orgId }),
  ]);
}

/** Counts changes and reads of the account, so that an old reply never undoes a newer state. */
let clock = 0;
let appliedAt = 0;

function apply(next: Account | null, wanted: string | null, at = ++clock): void {
  if (at < appliedAt) return;
  appliedAt = at;
  const before = useSession.getState().account?.orgs ?? [];
  const orgs = next?.orgs ?? [];
  const has = (id: string | null): boolean => orgs.some((org) => org.id === id);
  useSession.setState({ account: next, orgId: has(wanted) ? wanted : (orgs[0]?.id ?? null) });
  void saveSession();
  if (!before.every((org) => has(org.id))) removeSavedFiles();
}

export function setAccount(next: Account): void {
  apply(next, useSession.getState().orgId);
}

export async function refreshAccount(): Promise<void> {
  const at = ++clock;
  const next = await call(getMe, {});
  apply(next, useSession.getState().orgId, at);
}

export function selectOrg(orgId: string): void {
  apply(useSession.getState().account, orgId);
}

/** Takes in an organization that was created, joined or changed. */
export function putOrg(org: Organization): void {
  const current = useSession.getState().account;
  if (!current) return;
  const known = current.orgs.some(({ id }) => id === org.id);
  const orgs = known
    ? current.orgs.map((other) => (other.id === org.id ? org : other))
    : [...current.orgs, org];
  setAccount({ ...current, orgs });
}

export function dropOrg(orgId: string): void {
  const current = useSession.getState().account;
  if (current) setAccount({ ...current, orgs: current.orgs.filter(({ id }) => id !== orgId) });
}

signIn.subscribe(({ current }) => {
  const { ready, signInId, ended } = useSession.getState();
  if (!ready || (current?.id ?? null) === signInId) return;
  useSession.setState({
    signInId: current?.id ?? null,
    ended: current ? null : (ended ?? 'expired'),
  });
  apply(null, null);
});

export async function restoreSession(): Promise<void> {
  const [saved] = await Promise.all([readStored(KEY, stored), loadServerAddress(), loadSignIn()]);
  const signInId = signIn.getState().current?.id ?? null;
  const mine = saved?.signInId === signInId ? saved : null;
  useSession.setState({ signInId });
  apply(mine?.account ?? null, mine?.orgId ?? null);
  useSession.setState({ ready: true });
}

/** Signing out here never waits for the server; signing out everywhere needs its word. */
export async function signOut(everywhere = false): Promise<void> {
  const refreshToken = signIn.getState().current?.refreshToken;
  const revoked = call(signOutRoute, { body: { refreshToken, everywhere } });
  if (everywhere) await revoked;
  else revoked.catch(() => undefined);
  useSession.setState({ ended: 'by_user' });
  await endSignIn();
}

export function removeOfflineCaches(): Promise<void> {
  return removeStored((key) => key.startsWith(SCOPED_PREFIX));
}
