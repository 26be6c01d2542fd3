import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ComponentType } from 'react';
import Index from '@/app/index';
import { SignInScreen } from '@/components/auth/sign-in-screen';
import { WelcomeScreen } from '@/components/orgs/create-org';
import { AppRoot } from '@/components/shell/app-root';
import { OrgGate } from '@/components/shell/org-gate';
import { ScreenStack } from '@/components/shell/screen-stack';
import { useSession } from '@/hooks/session';
import { getMe, type Account } from '@/lib/contract/account';
import { refreshTokens } from '@/lib/contract/auth';
import { getHealth } from '@/lib/contract/health';
import type { Organization } from '@/lib/contract/orgs';
import { beginSignIn, signIn } from '@/services/client/tokens';
import { fakeApi } from './fake-api';

export { fakeApi };

export const uuid = (n: number) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;
export const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

export function anOrg(fields: Partial<Organization> = {}): Organization {
  return {
    id: uuid(101),
    name: 'Acme',
    domain: null,
    logoUrl: null,
    accent: '#2563eb',
    timeZone: 'UTC',
    ownerId: uuid(1),
    createdAt: '2026-01-01T00:00:00.000Z',
    role: 'owner',
    ...fields,
  };
}

/** Serves an account with these organizations. Change the object to change later replies. */
export function serveAccount(orgs = [anOrg()]): Account {
  const user = { id: uuid(1), email: 'admin@acme-test.dev', displayName: null, pushTokens: [] };
  const account = { user, orgs, invitations: [] };
  fakeApi.serve(getMe, () => account);
  fakeApi.serve(refreshTokens, () => TOKENS);
  return account;
}

const Gate = () => (
  <OrgGate>
    <ScreenStack />
  </OrgGate>
);

/**
 * Starts the app as a phone does, from what is in storage, with these screens inside the
 * organization: `{ feed: FeedScreen, 'cve/[id]': … }`. Its timers are Jest's fake ones, which
 * `findBy…` and `waitFor` move on.
 */
export async function startApp(screens: Record<string, ComponentType>, initialUrl = '/feed') {
  useSession.setState(useSession.getInitialState());
  signIn.setState({ current: null });
  fakeApi.serve(getHealth, () => ({ status: 'ok', notice: null }));
  const inside = Object.entries(screens).map(([name, screen]) => [`(org)/${name}`, screen]);
  const app = renderRouter(
    {
      _layout: AppRoot,
      index: Index,
      'sign-in': SignInScreen,
      welcome: WelcomeScreen,
      '(org)/_layout': Gate,
      ...Object.fromEntries(inside),
    },
    { initialUrl },
  );
  await act(async () => {});
  return app;
}

/** Shows one screen to someone who is signed in. Serve its routes with `fakeApi.serve` first. */
export async function renderScreen(Screen: ComponentType, orgs = [anOrg()]) {
  const account = serveAccount(orgs);
  useSession.setState(useSession.getInitialState());
  await beginSignIn(TOKENS);
  return { account, app: await startApp({ feed: Screen }) };
}
