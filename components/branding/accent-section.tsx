import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Button,
  DiscardGuard,
  FailureBanner,
  Field,
  Icon,
  Section,
  Touchable,
  useTheme,
  VERBATIM,
} from '@/components/ui';
import { toggleState } from '@/components/ui/chip';
import { ThemeProvider } from '@/components/ui/theme';
import { useOrg } from '@/hooks/org';
import { useUpdateOrg } from '@/hooks/org-admin';
import { accent } from '@/lib/contract/org-fields';

/** No red, orange or amber, which mean severity. */
const SWATCHES = {
  Blue: '#2563eb',
  Violet: '#7c3aed',
  Plum: '#a21caf',
  Teal: '#0f766e',
  Green: '#15803d',
  Slate: '#475569',
};

function Swatch(props: { name: string; selected: boolean; onPress: () => void }): ReactNode {
  const { tw } = useTheme();
  return (
    <Touchable
      {...toggleState(props.selected)}
      aria-label={props.name}
      onPress={props.onPress}
      style={tw('w-11 items-center justify-center rounded-lg bg-accent')}
      dims
    >
      {props.selected && <Icon name="check" size={20} color="on-accent" />}
    </Touchable>
  );
}

export function AccentSection(): ReactNode {
  const { tw } = useTheme();
  const saved = useOrg().accent;
  const update = useUpdateOrg();
  const [typed, setTyped] = useState(saved);
  const [submitted, setSubmitted] = useState(false);
  const { data: colour, error } = accent.safeParse(typed);

  function save(): void {
    setSubmitted(true);
    if (colour) update.mutate({ body: { accent: colour } }, { onSuccess: () => setTyped(colour) });
  }

  return (
    <Section
      padded
      title="Accent colour"
      footer="It colours navigation, buttons and the report’s headings."
    >
      <DiscardGuard when={colour !== saved} />
      <View role="group" aria-label="Suggested colours" style={tw('flex-row flex-wrap gap-2')}>
        {Object.entries(SWATCHES).map(([name, value]) => (
          <ThemeProvider key={name} accent={value}>
            <Swatch name={name} selected={value === colour} onPress={() => setTyped(value)} />
          </ThemeProvider>
        ))}
      </View>
      <Field
        {...VERBATIM}
        label="Hex code"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
        error={submitted ? error?.issues[0]?.message : undefined}
      />
      <FailureBanner error={update.error} />
      <ThemeProvider accent={colour ?? saved}>
        <Button
          needsServer
          variant="primary"
          label="Save colour"
          busy={update.isPending}
          disabled={colour === saved}
          onPress={save}
        />
      </ThemeProvider>
    </Section>
  );
}
