import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { TYPE, useTheme, type Colour } from './theme';

type Props = TextProps & {
  variant?: keyof typeof TYPE;
  color?: Colour;
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
};

export function Text({ variant = 'body', color = 'ink', level, style, ...rest }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[TYPE[variant], { color: colors[color] }, style]}
    />
  );
}
