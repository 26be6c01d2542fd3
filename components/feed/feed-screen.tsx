import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/shell/screen';
import {
  Chip,
  ChipRow,
  IconButton,
  PagedList,
  SearchField,
  useTheme,
  useWide,
} from '@/components/ui';
import { useFeed, useFeedSummary } from '@/hooks/feed';
import { useFeedFilter } from '@/hooks/feed-filter';
import { connectedTools, useToolStatuses } from '@/hooks/integrations';
import { useLastVisit } from '@/hooks/last-visit';
import { GROUP_LABELS, GROUPS } from '@/lib/domain/groups';
import { ActNow } from './act-now';
import { CveCard } from './cve-card';
import { SourceNotices, ToolNotice } from './feed-notices';
import { NoCves } from './no-cves';
import { UnnamedReports } from './unnamed-reports';
import { WindowBar } from './window-bar';

export function FeedScreen(): ReactNode {
  const { tw } = useTheme();
  const wide = useWide();
  const [filter, change] = useFeedFilter();
  const feed = useFeed(filter);
  const { data: summary, refetch: refetchSummary } = useFeedSummary(filter.days);
  const tools = useToolStatuses().data;
  const unchecked = tools !== undefined && connectedTools(tools).length === 0;
  const lastVisit = useLastVisit(summary?.asOf);
  const [searchOpened, setSearchOpened] = useState(false);
  const searching = filter.q.trim() !== '';
  const showSearch = wide || searchOpened || searching;

  const searchButton = !wide && (
    <IconButton
      icon={showSearch ? 'x' : 'search'}
      label={showSearch ? 'Close search' : 'Search'}
      onPress={() => {
        setSearchOpened(!showSearch);
        change({ q: '' });
      }}
    />
  );

  const header = (
    <View>
      <WindowBar filter={filter} summary={summary} onChange={(window) => change({ window })} />
      {summary && <SourceNotices summary={summary} />}
      {tools && <ToolNotice tools={tools} />}
      {summary && !searching && <ActNow cves={summary.actNow} />}
      {summary && !searching && filter.group === 'zero_day' && (
        <UnnamedReports reports={summary.reportedWithoutCve} />
      )}
    </View>
  );

  const refetch = () => Promise.all([feed.refetch(), refetchSummary()]);
  return (
    <Screen tab title="Feed" query={{ ...feed, refetch }} scroll={false} actions={searchButton}>
      {showSearch && (
        <View style={tw('px-4 pt-2')}>
          <SearchField
            label="Search CVEs"
            placeholder="CVE id, vendor, product or words"
            autoFocus={searchOpened}
            value={filter.q}
            onChange={(q) => change({ q })}
          />
        </View>
      )}
      <ChipRow label="Groups">
        {GROUPS.map((group) => (
          <Chip
            key={group}
            label={GROUP_LABELS[group]}
            // With no tool connected, a 0 would read as an answer.
            count={
              searching || (unchecked && group === 'environment') ? null : summary?.counts[group]
            }
            selected={group === filter.group}
            onPress={() => change({ group })}
          />
        ))}
      </ChipRow>
      <PagedList
        key={`${filter.group} ${filter.q}`}
        query={feed}
        keyOf={({ id }) => id}
        renderItem={(cve) => (
          <CveCard cve={cve} isNew={lastVisit !== null && cve.noticedAt > lastVisit} />
        )}
        extraData={lastVisit}
        header={header}
        empty={<NoCves filter={filter} summary={summary} unchecked={unchecked} onChange={change} />}
        onRefresh={refetchSummary}
      />
    </Screen>
  );
}
