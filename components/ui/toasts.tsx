import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Icon } from './icon';
import { Text } from './text';
import { useTheme } from './theme';

/** Clears the tab bar and a screen's footer. */
const OFFSET = 76;

function Message({ text, failed }: { text?: string; failed?: boolean }): ReactNode {
  const { tw } = useTheme();
  return (
    <View
      role={failed ? 'alert' : 'status'}
      aria-live="polite"
      style={tw('mx-4 max-w-md flex-row items-center gap-2.5 rounded-xl bg-ink px-4 py-3')}
    >
      <Icon name={failed ? 'alert' : 'check-circle'} color="surface" />
      <Text variant="strong" color="surface" style={tw('shrink')}>
        {text}
      </Text>
    </View>
  );
}

// The library only slides a finished toast away, where it would keep its text across a sign-out.
const config: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <Message text={text1} />,
  error: ({ text1, isVisible }) => isVisible && <Message text={text1} failed />,
};

export function Toasts(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return <Toast config={config} position="bottom" bottomOffset={bottom + OFFSET} />;
}
