import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EntryPage } from '@/components/auth/entry-page';
import { Button } from '@/components/ui';
import { HOME } from './next-path';

export function NotFoundScreen(): ReactNode {
  return (
    <EntryPage
      title="Page not found"
      text="Nothing is at this address. The link may be mistyped or out of date."
    >
      <Button variant="primary" label="Go to the Feed" onPress={() => router.replace(HOME)} />
    </EntryPage>
  );
}
