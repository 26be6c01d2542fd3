import type { ReactNode } from 'react';
import { formatCount, Progress } from '@/components/ui';
import type { SyncProgress as State } from '@/lib/contract/integrations';

export function SyncProgress({ progress }: { progress: State }): ReactNode {
  const { label, step, steps, read, total } = progress;
  if (label === null) return <Progress label="Waiting to sync…" />;
  const of = total && total >= read ? ` of ${formatCount(total)}` : '';
  const words = [
    `Syncing: ${label}`,
    steps > 1 && `step ${step} of ${steps}`,
    read > 0 && `${formatCount(read)}${of} read`,
  ];
  const ofStep = total ? Math.min(read / total, 1) : 0;
  return (
    <Progress
      label={words.filter(Boolean).join(' · ')}
      share={total || steps > 1 ? (step - 1 + ofStep) / steps : null}
    />
  );
}
