import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Section, Text, useTheme } from '@/components/ui';
import type { CveDetail } from '@/lib/contract/cve-detail';

type Part = CveDetail['scoreParts'][number];

/** Red, orange and amber mean severity, so the parts are shades of the chart colour. */
const PARTS: Record<Part['part'], { label: string; fill: string }> = {
  cvss: { label: 'Severity (CVSS)', fill: 'bg-info' },
  epss: { label: 'Exploit probability (EPSS)', fill: 'bg-info opacity-65' },
  kev: { label: 'Known exploited (KEV)', fill: 'bg-info opacity-35' },
  environment: { label: 'Your environment', fill: 'bg-ink' },
};

const pointsOf = ({ points, pending }: Part) =>
  pending ? 'pending' : `${Number(points.toFixed(1))}`;

export function ScoreSection({
  cve: { score, scoreParts, epssPercentile },
}: {
  cve: CveDetail;
}): ReactNode {
  const { tw } = useTheme();
  return (
    <Section padded title={`Score ${score} of 100`}>
      {/* The rows below are its text equivalent. */}
      <View aria-hidden style={tw('h-3 flex-row overflow-hidden rounded-full bg-sunken')}>
        {scoreParts.map(
          ({ part, points }) =>
            points > 0 && (
              <View
                key={part}
                style={[tw('border-r border-surface', PARTS[part].fill), { width: `${points}%` }]}
              />
            ),
        )}
      </View>
      {scoreParts.map((part) => (
        <View key={part.part} style={tw('flex-row gap-2.5')}>
          <View style={tw('mt-1.5 h-2.5 w-2.5 rounded-sm', PARTS[part.part].fill)} />
          <View style={tw('flex-1')}>
            <Text>{PARTS[part.part].label}</Text>
            <Text variant="small" color="muted">
              {part.origin}
              {part.part === 'epss' && epssPercentile !== null
                ? `. Percentile ${Math.floor(epssPercentile * 100)}`
                : ''}
            </Text>
          </View>
          <Text variant="strong">
            {pointsOf(part)}
            <Text variant="small" color="muted">{` / ${part.max}`}</Text>
          </Text>
        </View>
      ))}
    </Section>
  );
}
