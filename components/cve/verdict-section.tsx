import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EnvironmentMark } from '@/components/feed/cve-marks';
import { AssetRow } from '@/components/impact/asset-row';
import { CoverageGaps } from '@/components/impact/coverage-gaps';
import {
  Card,
  Divider,
  formatCount,
  formatWhen,
  Icon,
  Progress,
  Row,
  Section,
  Text,
  useTheme,
  type IconName,
} from '@/components/ui';
import { useCveAssets } from '@/hooks/impact';
import type { QueryState } from '@/hooks/query-state';
import type { Cve } from '@/lib/contract/cves';
import type { Verdict } from '@/lib/contract/impact';
import { failureText } from '@/services/client/failure';
import { FindingsRows } from './findings-rows';

/** Few enough that the score and the fix begin on the first screen. */
const ASSETS_SHOWN = 3;

const ICONS: Record<Verdict['state'], IconName> = {
  matched: 'alert-fill',
  possible: 'question',
  checking: 'sync',
  no_match: 'search',
  not_checked: 'eye-closed',
  rejected: 'circle-slash',
};

function FirstAssets({ cveId, total }: { cveId: string; total: number }): ReactNode {
  // One more takes the same room as the row that would lead to it.
  const limit = total === ASSETS_SHOWN + 1 ? total : ASSETS_SHOWN;
  const { items, hasMore, error } = useCveAssets(cveId, limit);
  return (
    <>
      {items.map((asset, index) => (
        <View key={asset.assetId}>
          <AssetRow cveId={cveId} asset={asset} />
          {(hasMore || index < items.length - 1) && <Divider />}
        </View>
      ))}
      {(hasMore || error) && (
        <Row title={`All ${formatCount(total)} assets`} href={`/cve/${cveId}/assets`} />
      )}
    </>
  );
}

export function VerdictSection({
  cve,
  query,
}: {
  cve: Cve;
  query: QueryState<Verdict>;
}): ReactNode {
  const { tw } = useTheme();
  const verdict = query.data;
  if (!verdict) {
    return (
      <Card>
        <EnvironmentMark cve={cve} />
        {query.error ? (
          <Text color="muted">Your assets could not be checked. {failureText(query.error)}</Text>
        ) : (
          <Progress label="Checking your assets…" />
        )}
      </Card>
    );
  }

  const { state, headline, checkedAt, gaps, assetCount, possibleCount } = verdict;
  const matched = state === 'matched';
  const color = matched ? 'surface' : 'ink';
  return (
    <Section>
      <View role="status" style={tw('flex-row items-center gap-3 px-4 py-3', matched && 'bg-ink')}>
        <Icon name={ICONS[state]} size={18} color={color} />
        <View style={tw('flex-1')}>
          <Text variant="heading" color={color}>
            {headline}
          </Text>
          {checkedAt ? (
            <Text variant="small" color={color}>
              Checked {formatWhen(checkedAt)}
            </Text>
          ) : null}
        </View>
      </View>
      {assetCount + possibleCount > 0 && (
        <View>
          <FirstAssets cveId={cve.id} total={assetCount + possibleCount} />
          {verdict.confidence === 'confirmed' && <FindingsRows cveId={cve.id} />}
        </View>
      )}
      {gaps.length > 0 && (
        <View style={tw('gap-1.5 px-4 py-3')}>
          <CoverageGaps gaps={gaps} />
        </View>
      )}
    </Section>
  );
}
