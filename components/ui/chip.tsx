import { createContext, useContext, useRef, type ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { formatCount } from './format';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useTheme, useWide } from './theme';
import { Touchable } from './touchable';

/** A browser announces a toggle as pressed, and a phone as selected. */
export function toggleState(on: boolean | undefined): object {
  return { [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: on };
}

/** Scrolls the row to a chip that starts out selected, as one does after a reload. */
const Reveal = createContext<((x: number) => void) | null>(null);

type Props = {
  label: string;
  count?: number | null;
  selected?: boolean;
  icon?: IconName;
  /** An active filter, which a tap takes away. */
  removable?: boolean;
  disabled?: boolean;
  onPress: () => void;
};

export function Chip(props: Props): ReactNode {
  const { label, count, selected, icon, removable, disabled, onPress } = props;
  const { tw } = useTheme();
  const reveal = useContext(Reveal);
  const on = selected || removable;
  const color = on ? 'link' : 'muted';
  return (
    <Touchable
      {...(removable ? { 'aria-label': `Remove filter: ${label}` } : toggleState(selected))}
      disabled={disabled}
      onPress={onPress}
      onLayout={({ nativeEvent }) => selected && reveal?.(nativeEvent.layout.x)}
      style={tw('min-w-11 max-w-full justify-center rounded-lg')}
      dims
    >
      <View
        style={tw(
          'min-h-8 flex-row items-center justify-center gap-1.5 rounded-full border px-3 py-1',
          on ? 'border-link bg-accent-soft' : 'border-line bg-surface',
        )}
      >
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text variant="label" color={on ? 'link' : 'ink'} style={tw('shrink')}>
          {label}
        </Text>
        {typeof count === 'number' && (
          <Text variant="small" color={color}>
            {formatCount(count)}
          </Text>
        )}
        {removable && <Icon name="x" size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const REVEAL_AT = 120;

type RowProps = { label: string; wrap?: boolean; children: ReactNode };

/** Chips in one line that scrolls sideways on a phone; with `wrap`, in lines with no side padding. */
export function ChipRow({ label, wrap, children }: RowProps): ReactNode {
  const { tw } = useTheme();
  const wide = useWide();
  const scroller = useRef<ScrollView>(null);
  const reveal = (x: number) =>
    scroller.current?.scrollTo({ x: Math.max(0, x - REVEAL_AT), animated: false });
  const chips = (
    <View
      role="group"
      aria-label={label}
      style={tw('flex-row items-center gap-x-2', (wrap || wide) && 'flex-wrap', !wrap && 'px-4')}
    >
      {children}
    </View>
  );
  if (wrap || wide) return chips;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={tw('shrink-0 grow-0')}
    >
      <Reveal value={reveal}>{chips}</Reveal>
    </ScrollView>
  );
}
