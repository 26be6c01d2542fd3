import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { cveFindingsHref } from '@/components/findings/links';
import { Badge, Row } from '@/components/ui';
import type { MatchedAsset } from '@/lib/contract/impact';
import { TOOL_LABELS, type Confidence } from '@/lib/domain/vocabulary';

export const CONFIDENCE_LABELS: Record<Confidence, string> = {
  confirmed: 'Confirmed',
  likely: 'Likely',
  unverified: 'Version unverified',
  possible: 'Possible',
};

/** Only a host has a screen of its own. */
function hrefOf(
  cveId: string,
  { tool, assetId, assetName, confidence }: MatchedAsset,
): Href | undefined {
  if (tool === 'endpoint') return `/fleet/host/${assetId}`;
  return confidence === 'confirmed' ? cveFindingsHref(cveId, tool, assetName) : undefined;
}

export function AssetRow({ cveId, asset }: { cveId: string; asset: MatchedAsset }): ReactNode {
  return (
    <Row
      title={asset.assetName}
      detail={
        asset.confidence === 'confirmed'
          ? `Reported by ${TOOL_LABELS[asset.tool].vendor}`
          : asset.reason
      }
      href={hrefOf(cveId, asset)}
      trailing={<Badge label={CONFIDENCE_LABELS[asset.confidence]} />}
    />
  );
}
