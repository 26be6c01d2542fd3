import type { ComponentProps, ReactNode } from 'react';
import { Button, formatTime } from '@/components/ui';
import { useIntegrations, useSyncNow } from '@/hooks/integrations';
import { MINUTE } from '@/lib/domain/time';

type Props = Pick<ComponentProps<typeof Button>, 'variant' | 'style'>;

/** For Admins. It says when it is next allowed, and is absent while no tool is enabled. */
export function SyncNowButton(look: Props): ReactNode {
  const { data } = useIntegrations();
  const sync = useSyncNow();
  if (data?.items.every(({ status }) => status === 'unconfigured' || status === 'disabled'))
    return null;
  const allowedAt = data?.items[0]?.syncAllowedAt;
  const minute = allowedAt && Math.ceil(Date.parse(allowedAt) / MINUTE) * MINUTE;
  return (
    <Button
      {...look}
      needsServer
      icon="sync"
      label={minute ? `Sync again at ${formatTime(minute)}` : 'Sync now'}
      busy={sync.isPending}
      disabled={Boolean(allowedAt)}
      onPress={() => sync.mutate({})}
    />
  );
}
