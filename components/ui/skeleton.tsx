import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme';

const WIDTHS = ['w-11/12', 'w-3/4', 'w-5/6'];

/** The shape of a list, while it loads. */
export function Skeleton({ rows = 6 }: { rows?: number }): ReactNode {
  const { tw } = useTheme();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={tw('gap-7 p-4')}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={tw('flex-row gap-3')}>
          <View style={tw('h-10 w-10 rounded-lg bg-sunken')} />
          <View style={tw('flex-1 gap-2')}>
            <View style={tw('h-3 w-1/3 rounded bg-sunken')} />
            <View style={tw('h-3 rounded bg-sunken', WIDTHS[row % WIDTHS.length])} />
            <View style={tw('h-3 w-1/2 rounded bg-sunken')} />
          </View>
        </View>
      ))}
    </View>
  );
}
