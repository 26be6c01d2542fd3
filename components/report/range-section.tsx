import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner, Chip, ChipRow, Section, useTheme } from '@/components/ui';
import { useOrg } from '@/hooks/org';
import type { ReportRange } from '@/lib/contract/reports';
import { lastDays } from '@/lib/domain/report';
import { DateField } from './date-field';

/** A number of days up to today, which moves on at midnight, or two chosen days. */
export type RangeChoice = number | ReportRange;

const PRESETS = [7, 30, 90];

export function rangeOf(choice: RangeChoice, today: string): ReportRange {
  return typeof choice === 'number' ? lastDays(choice, today) : choice;
}

type Props = {
  choice: RangeChoice;
  today: string;
  problem: string | null;
  onChange: (choice: RangeChoice) => void;
};

export function RangeSection({ choice, today, problem, onChange }: Props): ReactNode {
  const { tw } = useTheme();
  const { timeZone } = useOrg();
  const range = rangeOf(choice, today);
  const field = (name: keyof ReportRange, label: string): ReactNode => (
    <View style={tw('min-w-36 flex-1')}>
      <DateField
        label={label}
        day={range[name]}
        latest={today}
        onChange={(day) => onChange({ ...range, [name]: day })}
      />
    </View>
  );
  return (
    <Section padded title="Date range" footer={`Time zone: ${timeZone.replaceAll('_', ' ')}`}>
      <ChipRow wrap label="Presets">
        {PRESETS.map((days) => (
          <Chip
            key={days}
            label={`Last ${days} days`}
            selected={choice === days}
            onPress={() => onChange(days)}
          />
        ))}
      </ChipRow>
      <View style={tw('flex-row flex-wrap gap-3')}>
        {field('rangeFrom', 'Start date')}
        {field('rangeTo', 'End date')}
      </View>
      {problem ? <Banner tone="danger" text={problem} /> : null}
    </Section>
  );
}
