import { useState, type ReactNode } from 'react';
import { BarChart, formatDate, Section, Segments, Text } from '@/components/ui';
import type { Fleet } from '@/lib/contract/fleet';
import { HOST_STATE_LABELS } from '@/lib/domain/fleet';
import { HEADLINE, STATES } from './states';

const OPTIONS = HEADLINE.map((value) => ({ value, label: STATES[value].short }));

export function Trend({ trend }: Pick<Fleet, 'trend'>): ReactNode {
  const [state, setState] = useState<(typeof HEADLINE)[number]>('online');
  const { count } = STATES[state];
  return (
    <Section padded title="Last 30 days">
      {trend.length < 2 ? (
        <Text color="muted">The trend begins with the second day of syncing.</Text>
      ) : (
        <>
          <Segments label="Trend of" options={OPTIONS} value={state} onChange={setState} />
          <BarChart
            label={`${HOST_STATE_LABELS[state]} hosts by day`}
            height={80}
            bars={trend.map((day) => ({ label: formatDate(day.day), value: day[count] }))}
          />
        </>
      )}
    </Section>
  );
}
