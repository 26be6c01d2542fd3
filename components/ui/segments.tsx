import type { ReactNode } from 'react';
import { View } from 'react-native';
import { toggleState } from './chip';
import { formatCount } from './format';
import type { Option } from './select';
import { Text } from './text';
import { useTheme } from './theme';
import { Touchable } from './touchable';

type Props<Value extends string> = {
  label: string;
  options: readonly (Option<Value> & { count?: number | null })[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Two to four choices, of which one is always on. */
export function Segments<Value extends string>(props: Props<Value>): ReactNode {
  const { tw, dark } = useTheme();
  return (
    <View role="group" aria-label={props.label} style={tw('flex-row')}>
      <View style={tw('absolute inset-x-0 inset-y-1 rounded-lg bg-sunken')} />
      {props.options.map(({ value, label, count }) => {
        const selected = value === props.value;
        return (
          <Touchable
            key={value}
            {...toggleState(selected)}
            onPress={() => props.onChange(value)}
            style={tw('shrink grow rounded-lg px-0.5 py-1.5')}
            dims
          >
            <View
              style={tw(
                'grow flex-row flex-wrap content-center items-center justify-center gap-x-1.5 rounded-md border border-transparent px-2',
                selected && (dark ? 'border-edge bg-line' : 'border-line bg-surface'),
              )}
            >
              <Text variant="label" color={selected ? 'ink' : 'muted'} style={tw('shrink')}>
                {label}
              </Text>
              {typeof count === 'number' && (
                <Text variant="small" color="muted">
                  {formatCount(count)}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
