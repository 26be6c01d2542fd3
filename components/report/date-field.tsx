import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button, formatDate, Labelled, useTheme } from '@/components/ui';
import { dayIn } from '@/lib/domain/report';

/** Days are written YYYY-MM-DD. */
export type DateFieldProps = {
  label: string;
  day: string;
  latest: string;
  onChange: (day: string) => void;
};

/** The pickers work in the device's time zone. */
const noonOf = (day: string): Date => new Date(`${day}T12:00:00`);

export function DateField({ label, day, latest, onChange }: DateFieldProps): ReactNode {
  const { tw, colors } = useTheme();
  const [open, setOpen] = useState(false);
  const picker = (
    <DateTimePicker
      mode="date"
      accessibilityLabel={label}
      accentColor={colors.link}
      value={noonOf(day)}
      maximumDate={noonOf(latest)}
      onValueChange={(_, date) => {
        setOpen(false);
        onChange(dayIn(undefined, date));
      }}
      onDismiss={() => setOpen(false)}
      style={tw('self-start')}
    />
  );
  // On iOS the picker is its own button. On Android it is a dialog, open while it is rendered.
  if (Platform.OS === 'ios') return <Labelled label={label}>{picker}</Labelled>;
  return (
    <Labelled label={label}>
      <Button
        icon="calendar"
        label={formatDate(day)}
        aria-label={`${label}: ${formatDate(day)}`}
        onPress={() => setOpen(true)}
      />
      {open && picker}
    </Labelled>
  );
}
