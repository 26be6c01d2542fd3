import type { ReactNode } from 'react';
import { View } from 'react-native';
import { openOutside } from '@/services/client/links';
import { showFailure } from '@/services/client/toast';
import { Icon } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { Touchable } from './touchable';

type Props = { url: string; label: string; detail?: string | null; oneLine?: boolean };

/** A link out of the app. An address that is not http(s) is shown as plain text. */
export function ExternalLink({ url, label, detail, oneLine }: Props): ReactNode {
  const { tw } = useTheme();
  const opens = /^https?:\/\/\S+$/i.test(url);
  const words = (
    <View style={tw('shrink py-1')}>
      <Text color={opens ? 'link' : 'ink'} numberOfLines={oneLine ? 1 : undefined}>
        {label}
      </Text>
      {detail ? (
        <Text variant="small" color="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
  if (!opens) return words;
  return (
    <Touchable
      role="link"
      onPress={() => openOutside(url).catch(showFailure)}
      style={tw('-mx-2 flex-row items-center gap-2 rounded-lg px-2')}
    >
      {words}
      <Icon name="link-external" size={14} color="link" />
    </Touchable>
  );
}
