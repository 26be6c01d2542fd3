import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { Touchable, type TouchableProps } from './touchable';

type Props = Omit<TouchableProps, 'children' | 'style'> & {
  title: string;
  detail?: string | null;
  icon?: IconName;
  /** In place of the icon. */
  leading?: ReactNode;
  /** Text or a badge at the right. */
  trailing?: ReactNode;
  danger?: boolean;
};

/** A line of a list or section. With `href` or `onPress` it can be tapped. */
export function Row(props: Props): ReactNode {
  const { title, detail, icon, leading, trailing, danger, ...touch } = props;
  const { tw } = useTheme();
  const style = tw('min-h-12 flex-row items-center gap-3 px-4 py-3');
  const content = (
    <>
      {leading ??
        (icon && (
          <View style={tw('w-7 items-center')}>
            <Icon name={icon} size={18} color={danger ? 'danger' : 'muted'} />
          </View>
        ))}
      <View style={tw('flex-1')}>
        <Text color={danger ? 'danger' : 'ink'}>{title}</Text>
        {detail ? (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {typeof trailing === 'string' ? (
        <Text color="muted" style={tw('max-w-1/2 text-right')}>
          {trailing}
        </Text>
      ) : (
        trailing
      )}
      {touch.href ? <Icon name="chevron-right" color="edge" /> : null}
    </>
  );
  return touch.href || touch.onPress ? (
    <Touchable flush {...touch} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

/** A named value on a detail screen. Shows nothing when there is no value. */
export function Fact({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const { tw } = useTheme();
  if (children === null || children === undefined || children === '') return null;
  return (
    <View style={tw('flex-row items-baseline gap-3')}>
      <Text variant="small" color="muted" style={tw('w-1/3 max-w-44')}>
        {label}
      </Text>
      <View style={tw('flex-1')}>
        {typeof children === 'object' ? children : <Text selectable>{children}</Text>}
      </View>
    </View>
  );
}
