import type { ReactNode } from 'react';
import { Labelled, useTheme } from '@/components/ui';
import { TYPE } from '@/components/ui/theme';
import type { DateFieldProps } from './date-field';

export function DateField({ label, day, latest, onChange }: DateFieldProps): ReactNode {
  const { colors, dark } = useTheme();
  return (
    <Labelled label={label}>
      <input
        type="date"
        aria-label={label}
        value={day}
        max={latest}
        onChange={(event) => onChange(event.target.value)}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          minHeight: 44,
          padding: '0 10px',
          border: `1px solid ${colors.edge}`,
          borderRadius: 8,
          background: colors.surface,
          color: colors.ink,
          colorScheme: dark ? 'dark' : 'light',
          outlineColor: colors.link,
          fontFamily: TYPE.input.fontFamily,
          fontSize: TYPE.input.fontSize,
        }}
      />
    </Labelled>
  );
}
