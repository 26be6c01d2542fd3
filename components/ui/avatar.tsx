import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { useTheme } from './theme';

/** The first letter of a name, as one whole character. */
export function initialOf(name: string): string {
  return Array.from(name.trim())[0]?.toUpperCase() ?? '';
}

export function Avatar({ name }: { name: string }): ReactNode {
  const { tw } = useTheme();
  return (
    <View aria-hidden style={tw('h-9 w-9 items-center justify-center rounded-full bg-sunken')}>
      <Text variant="strong" color="muted" allowFontScaling={false}>
        {initialOf(name)}
      </Text>
    </View>
  );
}
