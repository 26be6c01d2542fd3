import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTheme } from '@/components/ui';

/** A stack whose screens draw their own header. */
export function ScreenStack({ animation }: { animation?: 'none' }): ReactNode {
  const { tw } = useTheme();
  return <Stack screenOptions={{ headerShown: false, animation, contentStyle: tw('bg-canvas') }} />;
}
