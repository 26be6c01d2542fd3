import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { Labelled, type LabelProps } from './field';
import { Icon } from './icon';
import { SearchField } from './search-field';
import { Text } from './text';
import { useTheme } from './theme';
import { Touchable } from './touchable';

export type Option<Value extends string> = { value: Value; label: string };

type Props<Value extends string> = LabelProps & {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  disabled?: boolean;
};

/** A list longer than this gets a search field. */
const SHORT_LIST = 12;

/** The dropdown's own trigger has no role or state for screen readers, so only its list is used. */
function OptionList<Value extends string>(
  props: Props<Value> & { onClose: () => void },
): ReactNode {
  const { label, options, value, onChange, onClose } = props;
  const { tw, colors } = useTheme();
  const dropdown = useRef<IDropdownRef>(null);
  // It writes into the items that it is given.
  const [data] = useState(() => options.map((option) => ({ ...option })));
  const [search, setSearch] = useState('');
  useEffect(() => dropdown.current?.open(), []);

  function choose(option: Option<Value>): void {
    onClose();
    onChange(option.value);
  }

  return (
    <Dropdown
      ref={dropdown}
      data={data}
      labelField="label"
      valueField="value"
      itemAccessibilityLabelField="none"
      onChange={choose}
      onBlur={onClose}
      placeholder=""
      renderRightIcon={() => null}
      autoScroll={false}
      inverted={false}
      maxHeight={320}
      activeColor={colors.sunken}
      style={tw('absolute inset-0')}
      containerStyle={tw('overflow-hidden rounded-lg border border-edge bg-surface')}
      flatListProps={{ accessibilityLabel: undefined, initialNumToRender: SHORT_LIST }}
      search={options.length > SHORT_LIST}
      renderInputSearch={(filter) => (
        <View style={tw('p-2')}>
          <SearchField
            autoFocus
            label={`Search ${label.toLowerCase()}`}
            value={search}
            onChange={(text) => {
              setSearch(text);
              filter(text);
            }}
          />
        </View>
      )}
      renderItem={(option: Option<Value>) => (
        <Touchable
          tabIndex={-1}
          onPress={() => choose(option)}
          style={tw('flex-row items-center gap-2 px-3 py-2')}
        >
          <Text style={tw('flex-1')}>{option.label}</Text>
          {option.value === value && <Icon name="check" color="link" />}
        </Touchable>
      )}
    />
  );
}

export function Select<Value extends string>(props: Props<Value>): ReactNode {
  const { label, options, value, placeholder = 'Choose…', disabled, error } = props;
  const { tw } = useTheme();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <Labelled {...props}>
      <View>
        {open && <OptionList {...props} onClose={() => setOpen(false)} />}
        <Touchable
          aria-label={`${label}: ${chosen?.label ?? placeholder}`}
          aria-expanded={open}
          disabled={disabled}
          onPress={() => setOpen(true)}
          style={tw(
            'flex-row items-center gap-2 rounded-lg border bg-surface px-3 py-2',
            error ? 'border-danger' : 'border-edge',
          )}
        >
          <Text variant="input" color={chosen ? 'ink' : 'muted'} style={tw('flex-1')}>
            {chosen?.label ?? placeholder}
          </Text>
          <Icon name="chevron-down" />
        </Touchable>
      </View>
    </Labelled>
  );
}
