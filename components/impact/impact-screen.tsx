import type { ReactNode } from 'react';
import { View } from 'react-native';
import { NotConnected } from '@/components/integrations/connect-button';
import { Screen } from '@/components/shell/screen';
import {
  BarChart,
  EmptyState,
  formatCount,
  formatWhen,
  PagedList,
  plural,
  Progress,
  QueryView,
  Text,
  useTheme,
} from '@/components/ui';
import { useImpact, useImpactSummary } from '@/hooks/impact';
import type { ImpactSummary } from '@/lib/contract/impact';
import { TOOL_LABELS } from '@/lib/domain/vocabulary';
import { CoverageGaps } from './coverage-gaps';
import { ImpactGroup } from './impact-group';

const isConnected = ({ byTool }: ImpactSummary) => byTool.some(({ connected }) => connected);

function Totals({ summary }: { summary: ImpactSummary }): ReactNode {
  const { tw } = useTheme();
  const {
    cves,
    currentZeroDays,
    byTool,
    checking,
    checkedAt,
    totalAssets,
    assetsWithoutInventory,
  } = summary;
  return (
    <View style={tw('gap-3 border-b border-line bg-canvas p-4')}>
      <View>
        <Text variant="heading" level={2}>
          {plural(cves, 'exploited CVE')} matched
          {currentZeroDays > 0 ? `, ${plural(currentZeroDays, 'current zero-day')}` : ''}
        </Text>
        <Text variant="small" color="muted">
          {checkedAt ? `Checked ${formatWhen(checkedAt)}` : 'Not checked yet'} ·{' '}
          {formatCount(assetsWithoutInventory)} of {plural(totalAssets, 'asset')} without a software
          inventory
        </Text>
      </View>
      {checking && <Progress label="Comparing new CVEs and software…" />}
      {cves > 0 && (
        <View style={tw('gap-1')}>
          <Text variant="caption" color="muted">
            Matches by tool
          </Text>
          <BarChart
            label="Matches by tool"
            height={56}
            bars={byTool
              .filter(({ connected }) => connected)
              .map(({ tool, matches }) => ({ label: TOOL_LABELS[tool].segment, value: matches }))}
          />
        </View>
      )}
      <CoverageGaps gaps={summary.gaps} />
    </View>
  );
}

function NoImpact({ summary }: { summary: ImpactSummary }): ReactNode {
  if (!isConnected(summary)) return <NotConnected />;
  return (
    <EmptyState
      icon="search"
      title={summary.checking ? 'Still checking' : 'No match so far'}
      text="Zero-days and KEV CVEs appear here when they match an asset that your tools report."
    />
  );
}

export function ImpactScreen(): ReactNode {
  const impact = useImpact();
  const summary = useImpactSummary();
  const refetch = () => Promise.all([impact.refetch(), summary.refetch()]);
  return (
    <Screen tab title="Impact" query={{ ...impact, refetch }} scroll={false}>
      <PagedList
        query={impact}
        keyOf={({ cveId }) => cveId}
        renderItem={(item) => <ImpactGroup item={item} />}
        header={
          summary.data && isConnected(summary.data) ? <Totals summary={summary.data} /> : undefined
        }
        empty={<QueryView query={summary}>{(data) => <NoImpact summary={data} />}</QueryView>}
        onRefresh={summary.refetch}
      />
    </Screen>
  );
}
