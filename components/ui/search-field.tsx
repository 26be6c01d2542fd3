import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { VERBATIM } from './field';
import { Icon } from './icon';
import { TYPE, useTheme } from './theme';
import { Touchable } from './touchable';

const PAUSE_MS = 250;

type Props = {
  label: string;
  placeholder?: string;
  value: string;
  /** Called when typing pauses. */
  onChange: (text: string) => void;
  autoFocus?: boolean;
  maxLength?: number;
};

export function SearchField(props: Props): ReactNode {
  const { label, placeholder = label, value, onChange, autoFocus, maxLength = 100 } = props;
  const { tw, colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const [text, setText] = useState(value);
  const [agreed, setAgreed] = useState({ given: value, sent: value });
  if (value !== agreed.given) {
    // The echo of what was sent must not undo what has been typed since.
    if (value.trim() !== agreed.sent.trim()) setText(value);
    setAgreed({ given: value, sent: value });
  }

  function send(next: string): void {
    setAgreed({ given: value, sent: next });
    onChange(next);
  }
  const onPause = useEffectEvent(() => text !== agreed.sent && send(text));
  useEffect(() => {
    const timer = setTimeout(() => onPause(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <View
      style={tw(
        'flex-row items-center rounded-lg border bg-sunken pl-3',
        focused ? 'border-link' : 'border-sunken',
      )}
    >
      <Icon name="search" />
      <TextInput
        {...VERBATIM}
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        enterKeyHint="search"
        autoFocus={autoFocus}
        maxLength={maxLength}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => send(text)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[
          TYPE.input,
          tw('min-h-11 min-w-0 flex-1 px-2 text-ink'),
          { outlineStyle: 'solid', outlineWidth: 0 },
        ]}
      />
      {text !== '' && (
        <Touchable
          aria-label="Clear search"
          style={tw('w-11 items-center justify-center rounded-lg')}
          onPress={() => {
            setText('');
            send('');
          }}
        >
          <Icon name="x-circle-fill" />
        </Touchable>
      )}
    </View>
  );
}
