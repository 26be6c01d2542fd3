import type { ReactNode } from 'react';
import { Banner, formatWhen } from '@/components/ui';
import { useOffline } from '@/hooks/connection';
import { isRefused, type QueryState } from '@/hooks/query-state';
import { failedWith, failureText } from '@/services/client/failure';

/** Says so whenever what is on screen is not what the server would answer now. */
export function Freshness({ query }: { query?: QueryState }): ReactNode {
  const offline = useOffline() || failedWith(query?.error, 'offline');
  const shown = query && query.dataUpdatedAt > 0 && !isRefused(query) ? query : null;
  if (!offline && !shown?.error) return null;
  if (!shown) return <Banner flush icon="cloud-offline" text="Offline" />;

  const updated = `updated ${formatWhen(shown.dataUpdatedAt)}`;
  const action = { label: 'Retry', onPress: () => void shown.refetch() };
  return offline ? (
    <Banner flush icon="cloud-offline" text={`Offline – ${updated}`} action={action} />
  ) : (
    <Banner
      flush
      tone="danger"
      title={`Could not refresh – ${updated}`}
      text={failureText(shown.error)}
      action={action}
    />
  );
}
