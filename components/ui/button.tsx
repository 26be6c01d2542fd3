import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { useOffline } from '@/hooks/connection';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useTheme, type Colour } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const VARIANTS = {
  primary: { box: 'bg-accent', text: 'on-accent' },
  secondary: { box: 'bg-surface border border-line', text: 'ink' },
  danger: { box: 'bg-surface border border-line', text: 'danger' },
  plain: { box: 'px-3', text: 'link' },
} satisfies Record<string, { box: string; text: Colour }>;

type Shared = Omit<TouchableProps, 'children'> & {
  label: string;
  /** Disables it while the server cannot be reached. */
  needsServer?: boolean;
};

type Props = Shared & { variant?: keyof typeof VARIANTS; icon?: IconName; busy?: boolean };

export function Button(props: Props): ReactNode {
  const { label, variant = 'secondary', icon, busy, needsServer, disabled, style, ...rest } = props;
  const { tw, colors } = useTheme();
  const offline = useOffline();
  const { box, text } = VARIANTS[variant];
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      disabled={disabled || busy || (needsServer && offline)}
      style={{
        ...tw('flex-row items-center justify-center gap-2 rounded-lg px-4 py-2', box),
        ...style,
      }}
      dims={variant === 'primary'}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={16} color={colors[text]} />
      ) : (
        icon && <Icon name={icon} color={text} />
      )}
      <Text variant="strong" color={text} style={tw('shrink text-center')}>
        {label}
      </Text>
    </Touchable>
  );
}

/** `label` is what a screen reader says. `children` are drawn over the icon, as a count is. */
export function IconButton(props: Shared & { icon: IconName; children?: ReactNode }): ReactNode {
  const { label, icon, needsServer, disabled, style, children, ...rest } = props;
  const { tw } = useTheme();
  const offline = useOffline();
  return (
    <Touchable
      {...rest}
      aria-label={label}
      disabled={disabled || (needsServer && offline)}
      style={{ ...tw('w-11 items-center justify-center rounded-lg'), ...style }}
    >
      <Icon name={icon} size={20} color="ink" />
      {children}
    </Touchable>
  );
}
