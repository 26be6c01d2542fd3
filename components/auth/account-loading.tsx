import type { ReactNode } from 'react';
import { Button, FailureBanner, Progress } from '@/components/ui';
import type { QueryState } from '@/hooks/query-state';
import { signOut } from '@/hooks/session';
import { EntryPage } from './entry-page';

/** Between signing in and the first read of the account. */
export function AccountLoading({ query }: { query: QueryState }): ReactNode {
  return (
    <EntryPage title="Signing in">
      {query.error ? (
        <>
          <FailureBanner error={query.error} />
          <Button variant="primary" label="Try again" onPress={() => query.refetch()} />
          <Button variant="plain" label="Sign out" onPress={() => signOut()} />
        </>
      ) : (
        <Progress label="Loading your organizations…" />
      )}
    </EntryPage>
  );
}
