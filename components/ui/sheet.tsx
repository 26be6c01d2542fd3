import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Text } from './text';
import { useTheme, useWide } from './theme';

type Props = {
  title: string;
  onClose: () => void;
  /** Without padding, for rows. */
  flush?: boolean;
  children: ReactNode;
};

/** Open for as long as it is rendered: at the bottom of a phone, in the middle of a wide screen. */
export function Sheet({ title, onClose, flush, children }: Props): ReactNode {
  const { tw } = useTheme();
  const wide = useWide();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          tw('flex-1 items-center bg-black/50', wide ? 'justify-center' : 'justify-end'),
          { paddingTop: insets.top + 24 },
        ]}
      >
        <View
          style={tw(
            'z-10 w-full shrink overflow-hidden border-line bg-surface',
            wide ? 'mb-24 max-w-md rounded-xl border' : 'max-w-xl rounded-t-2xl border-t',
          )}
        >
          <View style={tw('flex-row items-center gap-2 py-2 pl-4 pr-2')}>
            <Text variant="heading" level={2} style={tw('flex-1')}>
              {title}
            </Text>
            <IconButton icon="x" label="Close" onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              tw(!flush && 'gap-4 px-4'),
              { paddingBottom: (flush ? 8 : 16) + (wide ? 0 : insets.bottom) },
            ]}
          >
            {children}
          </ScrollView>
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={tw('absolute inset-0')} />
      </KeyboardAvoidingView>
    </Modal>
  );
}
