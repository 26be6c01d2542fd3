import type { ReactNode } from 'react';
import { View } from 'react-native';
import { failureText } from '@/services/client/failure';
import { toneColours, type BadgeTone } from './badge';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { Touchable, type TouchableProps } from './touchable';

type Props = {
  text: string;
  title?: string;
  tone?: Exclude<BadgeTone, 'strong'>;
  icon?: IconName;
  action?: { label: string } & Pick<TouchableProps, 'href' | 'onPress'>;
  /** From edge to edge, with square corners. */
  flush?: boolean;
};

const ICONS: Partial<Record<BadgeTone, IconName>> = { danger: 'alert', ok: 'check-circle' };

export function Banner({ text, title, tone = 'neutral', icon, action, flush }: Props): ReactNode {
  const { tw } = useTheme();
  const { text: colour, ground } = toneColours(tone);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={tw(
        'flex-row items-center gap-2.5',
        `bg-${ground}`,
        flush ? 'px-4' : 'rounded-lg px-3',
      )}
    >
      <Icon name={icon ?? ICONS[tone] ?? 'info'} color={colour} />
      <View style={tw('flex-1 py-2.5')}>
        {title ? <Text variant="label">{title}</Text> : null}
        <Text variant="small">{text}</Text>
      </View>
      {action && (
        <Touchable
          href={action.href}
          onPress={action.onPress}
          style={tw('-mr-2 min-w-11 max-w-1/2 justify-center rounded-lg px-2')}
        >
          <Text variant="label" color={colour} style={tw('underline')}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** Why a save failed, beside its form. Shows nothing without an error. */
export function FailureBanner({ error }: { error: unknown }): ReactNode {
  return error ? <Banner tone="danger" text={failureText(error)} /> : null;
}
