import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActivityIndicator, ProgressBar } from 'react-native-paper';
import { Text } from './text';
import { useTheme } from './theme';

/** Long work: a bar when the share done (0 to 1) is known, and otherwise a spinner. */
export function Progress({ label, share }: { label: string; share?: number | null }): ReactNode {
  const { tw, colors } = useTheme();
  const known = typeof share === 'number';
  return (
    <View role="status" style={tw(known ? 'gap-1.5' : 'flex-row items-center gap-2')}>
      {!known && <ActivityIndicator aria-hidden size={14} color={colors.muted} />}
      <Text variant="small" color="muted" style={tw('shrink')}>
        {label}
      </Text>
      {known && (
        <View aria-hidden style={tw('h-1 overflow-hidden rounded-full')}>
          <ProgressBar progress={share} color={colors.info} />
        </View>
      )}
    </View>
  );
}
