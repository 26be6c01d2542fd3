import type { ReactNode } from 'react';
import { integrationHref } from '@/components/integrations/connect-button';
import { SyncProgress } from '@/components/integrations/sync-progress';
import { Banner } from '@/components/ui';
import { useOffline } from '@/hooks/connection';
import { useCan } from '@/hooks/org';
import type { ToolStatus } from '@/lib/contract/integrations';
import { gapsOf } from './coverage';

/** Whatever keeps a tool's data from being whole and current, and the sync that is under way. */
export function ToolNotices({ status }: { status: ToolStatus | undefined }): ReactNode {
  const admin = useCan('admin');
  const offline = useOffline();
  if (!status) return null;
  const fix = { label: 'Fix', href: integrationHref(status.tool) };
  return (
    <>
      {gapsOf(status).map(({ title, text, failed }) => (
        <Banner
          key={title}
          {...{ title, text }}
          tone={failed ? 'danger' : 'neutral'}
          action={admin && (failed || status.status !== 'ok') ? fix : undefined}
        />
      ))}
      {status.progress && !offline && <SyncProgress progress={status.progress} />}
    </>
  );
}
