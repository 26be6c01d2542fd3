import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, EmptyState, useTheme } from '@/components/ui';
import { removeOfflineCaches } from '@/hooks/session';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View role="main" style={tw('flex-1 justify-center bg-canvas')}>
      <EmptyState icon="alert" title="This screen stopped working" text={error.message}>
        {/* The cause may be in the cache, and would then return at every start. */}
        <Button label="Try again" onPress={() => removeOfflineCaches().finally(retry)} />
      </EmptyState>
    </View>
  );
}
