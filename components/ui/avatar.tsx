import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { useTheme } from './theme';

/** The first letter of a name, as one whole character. */
export function initialOf(name: string): string {
  return Array.from(name.trim())[0]?.toUpperCase() ?? '';
}

export function Avatar({ name, small }: { name: string; small?: boolean }): ReactNode {
  const { tw } = useTheme();
  return (
    <View
      aria-hidden
      style={tw(
        'items-center justify-center rounded-full bg-sunken',
        small ? 'h-7 w-7' : 'h-9 w-9',
      )}
    >
      <Text variant={small ? 'label' : 'strong'} color="muted" allowFontScaling={false}>
        {initialOf(name)}
      </Text>
    </View>
  );
}
