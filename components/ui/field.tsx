import { useState, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { TYPE, useTheme } from './theme';

export type LabelProps = { label: string; hint?: string; error?: string; hideLabel?: boolean };

/** A control with its label above, and its error or hint below. */
export function Labelled(props: LabelProps & { children: ReactNode }): ReactNode {
  const { label, hint, error, hideLabel, children } = props;
  const { tw } = useTheme();
  return (
    <View style={tw('gap-1.5')}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <View role="alert" style={tw('flex-row gap-1.5')}>
          <View style={tw('pt-0.5')}>
            <Icon name="alert" size={14} color="danger" />
          </View>
          <Text variant="small" color="danger" style={tw('flex-1')}>
            {/* The contract's messages continue the field's name. */}
            {/^[a-z]/.test(error) ? `${label.replace(' (optional)', '')} ${error}` : error}
          </Text>
        </View>
      ) : hint ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

type FieldProps = LabelProps & TextInputProps & { ref?: Ref<TextInput> };

export function Field(props: FieldProps): ReactNode {
  const { label, hint, error, hideLabel, style, onFocus, onBlur, ...input } = props;
  const { tw, colors } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <Labelled {...{ label, hint, error, hideLabel }}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.muted}
        selectionColor={colors.link}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          TYPE.input,
          tw('min-h-11 rounded-lg border border-edge bg-surface px-3 py-2.5 text-ink', {
            'border-link': focused,
            'border-danger': error,
            'bg-sunken text-muted': input.readOnly,
          }),
          {
            outlineColor: error ? colors.danger : colors.link,
            outlineStyle: 'solid',
            outlineWidth: focused ? 1 : 0,
          },
          style,
        ]}
      />
    </Labelled>
  );
}

type FormFieldProps<Values extends FieldValues, Output> = Omit<FieldProps, 'error'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** A `Field` whose value and error live in a react-hook-form form. */
export function FormField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactNode {
  const { control, name, onChangeText, ...rest } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      {...rest}
      ref={ref}
      value={value ?? ''}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

/** For text that a keyboard must not correct: addresses, domains, keys. */
export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;
