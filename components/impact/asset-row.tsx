import type { ReactNode } from 'react';
import { Badge, Row } from '@/components/ui';
import type { MatchedAsset } from '@/lib/contract/impact';
import { TOOL_LABELS, type Confidence } from '@/lib/domain/vocabulary';

export const CONFIDENCE_LABELS: Record<Confidence, string> = {
  confirmed: 'Confirmed',
  likely: 'Likely',
  unverified: 'Version unverified',
  possible: 'Possible',
};

export function AssetRow({ asset }: { asset: MatchedAsset }): ReactNode {
  return (
    <Row
      title={asset.assetName}
      detail={`${TOOL_LABELS[asset.tool].segment} · ${asset.reason}`}
      trailing={<Badge label={CONFIDENCE_LABELS[asset.confidence]} />}
    />
  );
}
