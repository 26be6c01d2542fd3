import type { ReactNode } from 'react';
import { NotConnected } from '@/components/integrations/connect-button';
import { Button, EmptyState } from '@/components/ui';
import type { FeedFilter } from '@/hooks/feed-filter';
import type { FeedSummary } from '@/lib/contract/cves';
import { GROUP_LABELS } from '@/lib/domain/groups';

type Props = {
  filter: FeedFilter;
  summary: FeedSummary | undefined;
  /** No tool is connected. */
  unchecked: boolean;
  onChange: (change: Partial<FeedFilter>) => void;
};

/** Why the list is empty. It never reads as "all clear". */
export function NoCves({
  filter: { group, days, q },
  summary,
  unchecked,
  onChange,
}: Props): ReactNode {
  if (summary?.counts.all === 0) {
    const failure = summary.warnings.find(({ error }) => error)?.error;
    return (
      <EmptyState
        icon={failure ? 'cloud-offline' : 'download'}
        title={failure ? 'The server cannot read its sources' : 'No CVEs have loaded yet'}
        text={failure ?? 'The first ones appear here within a minute or two.'}
      >
        <Button label="See the sources" href="/feed-sources" />
      </EmptyState>
    );
  }
  if (group === 'environment' && unchecked) return <NotConnected />;
  if (q.trim()) {
    return (
      <EmptyState
        icon="search"
        title={`No CVE found${group === 'all' ? '' : ` in ${GROUP_LABELS[group]}`}`}
        text={
          summary?.loading
            ? 'Older CVEs are still loading.'
            : 'Search by CVE id, vendor, product or words.'
        }
      >
        {group !== 'all' && (
          <Button label="Search all CVEs" onPress={() => onChange({ group: 'all' })} />
        )}
      </EmptyState>
    );
  }
  if (group === 'environment') {
    return (
      <EmptyState
        icon="server"
        title="No match so far"
        text="This covers only what your connected tools have reported."
      >
        <Button label="See what was checked" href="/impact" />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="calendar"
      title={`Nothing in ${GROUP_LABELS[group]}${days ? ` in the last ${days} days` : ''}`}
    >
      {days && <Button label="Show all time" onPress={() => onChange({ window: 'all' })} />}
    </EmptyState>
  );
}
