import Octicons from '@expo/vector-icons/Octicons';
import type { ReactNode } from 'react';
import { useTheme, type Colour } from './theme';

export type IconName = keyof typeof Octicons.glyphMap;

type Props = { name: IconName; size?: number; color?: Colour };

/** Decoration: screen readers skip it, so words must carry its meaning. */
export function Icon({ name, size = 16, color = 'muted' }: Props): ReactNode {
  const { colors } = useTheme();
  return <Octicons aria-hidden name={name} size={size} color={colors[color]} />;
}
