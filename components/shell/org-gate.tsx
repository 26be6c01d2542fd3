import { Redirect, usePathname, useUnstableGlobalHref } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { AccountLoading } from '@/components/auth/account-loading';
import { useAccountSync } from '@/hooks/account';
import { useSession } from '@/hooks/session';
import { HOME } from './next-path';
import { OrgScope } from './org-scope';
import { TABS } from './tabs';

/** Goes elsewhere, remembering `next` as it was when this first rendered. */
function Leave({ to, next }: { to: string; next?: string }): ReactNode {
  const [href] = useState({ pathname: to, params: next && next !== HOME ? { next } : {} });
  return <Redirect href={href} />;
}

/** Lets through someone who is signed in and has an organization. */
export function OrgGate({ children }: { children: ReactNode }): ReactNode {
  const { signInId, account, orgId, ended } = useSession();
  const sync = useAccountSync();
  const href = useUnstableGlobalHref();
  const pathname = usePathname();
  const org = account?.orgs.find(({ id }) => id === orgId);

  const scope = org ? `${signInId} ${org.id}` : null;
  const [firstScope, setFirstScope] = useState(scope);
  if (firstScope === null && scope !== null) setFirstScope(scope);

  if (!signInId) return <Leave to="/sign-in" next={ended === 'by_user' ? undefined : href} />;
  if (!account) return <AccountLoading query={sync} />;
  if (!org) return <Leave to="/welcome" />;
  if (firstScope !== null && scope !== firstScope) {
    // Going out and in again drops every open screen, with its parameters and its cache.
    return <Leave to="/" next={TABS.find((tab) => tab.href === pathname)?.href} />;
  }
  return (
    <OrgScope user={account.user} org={org}>
      {children}
    </OrgScope>
  );
}
