import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import Toast from 'react-native-toast-message';
import { offlineCache } from '@/hooks/offline-cache';
import { ScopeContext, type Scope } from '@/hooks/org';
import { createQueryClient } from '@/hooks/query-client';

/** A cache of its own for one user in one organization, so a late reply has nowhere else to land. */
export function OrgScope({ user, org, children }: Scope & { children: ReactNode }): ReactNode {
  const scope = useMemo(() => ({ user, org }), [user, org]);
  const [client] = useState(createQueryClient);
  const [persistOptions] = useState(() => offlineCache(scope));
  useEffect(
    () => () => {
      Toast.hide();
      // Later, when the persister has stopped listening: it would save the emptied cache.
      setTimeout(() => client.clear());
    },
    [client],
  );
  return (
    <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
      <ScopeContext value={scope}>{children}</ScopeContext>
    </PersistQueryClientProvider>
  );
}
