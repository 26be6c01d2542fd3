import Octicons from '@expo/vector-icons/Octicons';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text, useTheme } from '@/components/ui';
import { FONTS, ThemeProvider } from '@/components/ui/theme';
import { Toasts } from '@/components/ui/toasts';
import { useServerNotice } from '@/hooks/connection';
import { createQueryClient } from '@/hooks/query-client';
import { restoreSession, useSession } from '@/hooks/session';
import { TopOffset } from './page';
import { RootView } from './root-view';
import { ScreenStack } from './screen-stack';

const FONT_FILES = {
  ...Octicons.font,
  [FONTS.regular]: IBMPlexSans_400Regular,
  [FONTS.medium]: IBMPlexSans_500Medium,
  [FONTS.semibold]: IBMPlexSans_600SemiBold,
};

/** Keeps every screen clear of the status bar and notches, under the server's notice. */
function Frame(): ReactNode {
  const { tw } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const [offset, setOffset] = useState(top);
  const notice = useServerNotice();
  return (
    <RootView
      style={[tw('flex-1 bg-surface'), { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <StatusBar style="auto" />
      {notice ? (
        <View role="complementary" aria-label="Notice" style={tw('bg-info-soft px-4 py-0.5')}>
          <Text variant="caption" color="info" style={tw('text-center')}>
            {notice}
          </Text>
        </View>
      ) : null}
      <View style={tw('flex-1')} onLayout={(event) => setOffset(event.nativeEvent.layout.y)}>
        <TopOffset value={offset}>
          <ScreenStack animation="none" />
        </TopOffset>
      </View>
      <Toasts />
    </RootView>
  );
}

export function AppRoot(): ReactNode {
  const [client] = useState(createQueryClient);
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const ready = useSession((session) => session.ready);
  const accent = useSession(
    ({ account, orgId }) => account?.orgs.find((org) => org.id === orgId)?.accent,
  );
  useEffect(() => void restoreSession(), []);

  if (!ready || !(fontsLoaded || fontError)) return null;
  return (
    <QueryClientProvider client={client}>
      <ThemeProvider accent={accent}>
        <Frame />
      </ThemeProvider>
    </QueryClientProvider>
  );
}
