import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FailureBanner } from './banner';
import { Button } from './button';
import { Field, VERBATIM } from './field';
import { Sheet } from './sheet';
import { Text } from './text';
import { useTheme } from './theme';

type Props = {
  title: string;
  text: string;
  /** The verb on the button. */
  action: string;
  danger?: boolean;
  /** Text that must be typed first, for what cannot be undone. */
  typeToConfirm?: string;
  /** The dialog closes when this resolves, and shows the reason when it rejects. */
  onConfirm: () => unknown;
  onClose: () => void;
};

const fold = (text: string): string => text.trim().toLowerCase();

/** Open for as long as it is rendered. To open it from a `Sheet`, render it inside that sheet. */
export function ConfirmDialog(props: Props): ReactNode {
  const { title, text, action, danger, typeToConfirm, onConfirm, onClose } = props;
  const { tw } = useTheme();
  const [typed, setTyped] = useState('');
  const [attempt, setAttempt] = useState<{ busy?: boolean; error?: unknown }>({});

  async function confirm(): Promise<void> {
    setAttempt({ busy: true });
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setAttempt({ error });
    }
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="muted">{text}</Text>
      {typeToConfirm ? (
        <Field
          {...VERBATIM}
          label={`Type “${typeToConfirm}” to confirm`}
          value={typed}
          onChangeText={setTyped}
        />
      ) : null}
      <FailureBanner error={attempt.error} />
      <View style={tw('flex-row flex-wrap gap-3')}>
        <Button label="Cancel" onPress={onClose} style={tw('grow')} />
        <Button
          label={action}
          variant={danger ? 'danger' : 'primary'}
          busy={attempt.busy}
          disabled={fold(typed) !== fold(typeToConfirm ?? '')}
          onPress={confirm}
          style={tw('grow')}
        />
      </View>
    </Sheet>
  );
}

/** Render this in a form's screen: while `when` holds, going back asks first. */
export function DiscardGuard({ when }: { when: boolean }): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <ConfirmDialog
      danger
      title="Discard your changes?"
      text="What you typed has not been saved."
      action="Discard"
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
