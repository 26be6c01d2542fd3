import type { ReactNode } from 'react';
import { Button, EmptyState, formatWhen, Skeleton } from '@/components/ui';
import { useRereading } from '@/hooks/findings';
import { TOOL_LABELS } from '@/lib/domain/vocabulary';
import { scopeLimitOf } from './coverage';
import type { Listing } from './listing';

type Props = {
  listing: Listing;
  /** The list is from before a read that failed. */
  isOld: boolean;
};

/** Why a list is empty. It says that there are no findings only when that is known. */
export function NoFindings({ listing, isOld }: Props): ReactNode {
  const { status, filtering, isFiltered, isComplete, isCounted, counts } = listing;
  const { vendor } = TOOL_LABELS[filtering.subject.tool];
  if (useRereading()) return <Skeleton rows={3} />;

  if (isOld || !isComplete || !status?.lastSyncAt) {
    return (
      <EmptyState
        icon={status?.progress ? 'hourglass' : 'question'}
        title={status?.progress ? 'Still syncing' : 'Not fully checked'}
        text="There may be findings that have not been read, so an empty list is not an all clear."
      >
        {isFiltered && <Button label="Show all findings" onPress={filtering.clear} />}
      </EmptyState>
    );
  }

  const limit = scopeLimitOf(status) ?? '';
  const hidesNothing = isCounted && counts?.hidden === 0 && filtering.filter.status.length === 0;
  if (isFiltered && !hidesNothing) {
    return (
      <EmptyState icon="filter" title="No findings match these filters" text={limit}>
        <Button label="Show all findings" onPress={filtering.clear} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="inbox"
      title={filtering.subject.group ? 'Nothing is left in this group' : 'No unresolved findings'}
      text={`Last sync of ${vendor}: ${formatWhen(status.lastSyncAt)}. ${limit}`.trim()}
    >
      <Button label="Show resolved" onPress={() => filtering.change({ status: ['resolved'] })} />
    </EmptyState>
  );
}
