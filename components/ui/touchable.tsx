import { Link, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';
import { useTheme } from './theme';

export type TouchableProps = Omit<PressableProps, 'style' | 'children'> & {
  /** A screen of the app; makes this a link. */
  href?: Href;
  style?: ViewStyle;
  /** Fades while pressed, for what has a ground of its own. Otherwise its ground darkens. */
  dims?: boolean;
  /** Runs from edge to edge, so its focus ring is drawn inside it. */
  flush?: boolean;
  children: ReactNode;
};

/** Anything that can be tapped: at least 44 points high, and visibly pressed. */
export function Touchable({ href, style, dims, flush, ...rest }: TouchableProps): ReactNode {
  const { tw } = useTheme();
  const [pressed, setPressed] = useState(false);
  const [hovered, setHovered] = useState(false);
  const feedback = dims ? pressed && 'opacity-60' : (pressed || hovered) && 'bg-sunken';
  const pressable = (
    <Pressable
      role={href ? 'link' : 'button'}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      {...rest}
      // Link accepts only a plain object as its child's style.
      style={{
        ...tw('min-h-11'),
        ...(flush && { outlineOffset: -2 }),
        ...style,
        ...tw(rest.disabled ? 'opacity-50' : feedback),
      }}
    />
  );
  return href && !rest.disabled ? (
    <Link href={href} asChild>
      {pressable}
    </Link>
  ) : (
    pressable
  );
}
