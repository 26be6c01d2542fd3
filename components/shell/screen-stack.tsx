import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useTheme } from '@/components/ui';

// In a browser this keeps a covered screen laid out. Otherwise its list measures as empty, loads
// another page and is back at the top on return.
const presentation = Platform.OS === 'web' ? 'transparentModal' : 'card';

/** A stack whose screens draw their own header. */
export function ScreenStack({ animation }: { animation?: 'none' }): ReactNode {
  const { tw } = useTheme();
  return (
    <Stack
      screenOptions={{ headerShown: false, animation, presentation, contentStyle: tw('bg-canvas') }}
    />
  );
}
