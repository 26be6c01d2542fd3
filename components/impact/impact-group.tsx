import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ThreatMarks } from '@/components/feed/cve-marks';
import { formatCount, plural, ScoreBadge, Text, Touchable, useTheme } from '@/components/ui';
import type { ImpactItem } from '@/lib/contract/impact';
import { TOOL_LABELS } from '@/lib/domain/vocabulary';
import { CONFIDENCE_LABELS } from './asset-row';

function TableRow({ cells, head }: { cells: [string, string, string]; head?: boolean }): ReactNode {
  const { tw } = useTheme();
  return (
    <View role="row" style={tw('flex-row gap-2 py-0.5')}>
      {cells.map((text, column) => (
        <View
          key={column}
          role={head ? 'columnheader' : 'cell'}
          style={tw(column === 0 ? 'flex-1' : 'w-1/4')}
        >
          <Text variant={head ? 'caption' : 'small'} color={head || column > 0 ? 'muted' : 'ink'}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** One CVE, with a table of its first assets. */
export function ImpactGroup({ item }: { item: ImpactItem }): ReactNode {
  const { tw } = useTheme();
  const { cveId, title, score, assets, assetCount } = item;
  const more = assetCount > assets.length;
  return (
    <View style={tw(!more && 'pb-3')}>
      <Touchable
        href={`/cve/${cveId}`}
        flush
        style={tw('flex-row items-start gap-3 px-4 pb-2 pt-3')}
      >
        <ScoreBadge score={score} />
        <View style={tw('flex-1')}>
          <View style={tw('flex-row flex-wrap items-center gap-x-1.5')}>
            <Text variant="label" color="muted">
              {cveId} · {plural(assetCount, 'asset')}
            </Text>
            <ThreatMarks {...item} />
          </View>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
        </View>
      </Touchable>
      <View role="table" aria-label={`Assets matching ${cveId}`} style={tw('px-4')}>
        <TableRow head cells={['Asset', 'Tool', 'Confidence']} />
        {assets.map(({ assetId, assetName, tool, confidence }) => (
          <TableRow
            key={assetId}
            cells={[assetName, TOOL_LABELS[tool].segment, CONFIDENCE_LABELS[confidence]]}
          />
        ))}
      </View>
      {more && (
        <Touchable href={`/cve/${cveId}/assets`} flush style={tw('justify-center px-4')}>
          <Text variant="label" color="link">
            All {formatCount(assetCount)} assets
          </Text>
        </Touchable>
      )}
    </View>
  );
}
