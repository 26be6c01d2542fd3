import { useIsFocused } from 'expo-router';
import { createContext, useContext, useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useTheme } from '@/components/ui';
import { setPageTitle } from '@/services/client/page-title';

/** How far below the top of the window the screens begin. */
export const TopOffset = createContext(0);

const COVERED = { inert: true, style: { flex: 1, visibility: 'hidden' } };

/** What every screen is: a titled landmark that makes room for the keyboard. */
export function Page({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const { tw } = useTheme();
  const focused = useIsFocused();
  const top = useContext(TopOffset);
  useEffect(() => {
    if (focused) setPageTitle(title);
  }, [focused, title]);
  // A browser would paint a screen that lies under another, and let the Tab key reach it.
  const covered: object = Platform.OS === 'web' && !focused ? COVERED : {};
  return (
    <View role="main" style={tw('flex-1 bg-canvas')} {...covered}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={tw('flex-1')}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
