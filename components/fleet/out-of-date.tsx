import type { ReactNode } from 'react';
import { integrationHref } from '@/components/integrations/connect-button';
import { Banner, formatWhen } from '@/components/ui';
import { useCan } from '@/hooks/org';
import type { Fleet } from '@/lib/contract/fleet';

/** Shows nothing while the hosts are being read as they should be. */
export function OutOfDate({ fleet }: { fleet: Fleet | undefined }): ReactNode {
  const admin = useCan('admin');
  if (!fleet?.outOfDate) return null;
  const age = fleet.takenAt ? ` This is the fleet as of ${formatWhen(fleet.takenAt)}.` : '';
  return (
    <Banner
      tone="danger"
      title={fleet.takenAt ? 'Out of date' : 'Hosts: unavailable'}
      text={`The latest read of the hosts failed or is overdue.${age}`}
      action={admin ? { label: 'Fix', href: integrationHref('endpoint') } : undefined}
    />
  );
}
