import type { ReactNode } from 'react';
import { Image, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Page } from '@/components/shell/page';
import { Text, useTheme } from '@/components/ui';

type Props = { title: string; text?: string; children: ReactNode };

/** The frame of the screens that come before an organization. */
export function EntryPage({ title, text, children }: Props): ReactNode {
  const { tw } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Page title={title}>
      <ScrollView
        style={tw('bg-surface')}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[tw('grow px-6'), { paddingBottom: bottom + 24 }]}
      >
        <View style={tw('max-h-36 min-h-6 flex-1')} />
        <View style={tw('w-full max-w-sm gap-5 self-center')}>
          <View style={tw('mb-3 flex-row items-center gap-2.5')}>
            <Image
              aria-hidden
              source={require('../../assets/favicon.png')}
              style={tw('h-9 w-9 rounded-lg border border-line')}
            />
            <Text variant="heading">Vuln Intel</Text>
          </View>
          <View style={tw('gap-2')}>
            <Text variant="display" level={1}>
              {title}
            </Text>
            {text ? <Text color="muted">{text}</Text> : null}
          </View>
          {children}
        </View>
        <View style={tw('flex-1')} />
      </ScrollView>
    </Page>
  );
}
