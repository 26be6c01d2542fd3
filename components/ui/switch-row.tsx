import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { Text } from './text';
import { useTheme } from './theme';

type Props = {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** Without a row's padding, for a toolbar. */
  compact?: boolean;
};

export function SwitchRow({ label, detail, value, onChange, disabled, compact }: Props): ReactNode {
  const { tw, colors } = useTheme();
  return (
    <View style={tw('min-h-11 flex-row items-center', compact ? 'gap-2' : 'gap-3 px-4 py-3')}>
      <Text
        variant={compact ? 'label' : 'body'}
        onPress={disabled ? undefined : () => onChange(!value)}
        suppressHighlighting
        style={tw(compact ? 'shrink py-3' : 'flex-1')}
      >
        {label}
        {detail ? <Text variant="small" color="muted">{`\n${detail}`}</Text> : null}
      </Text>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        color={Platform.OS === 'ios' ? colors.accent : colors.link}
        hitSlop={12}
      />
    </View>
  );
}
