import type { ReactNode } from 'react';
import { View } from 'react-native';
import { QueryView, Sheet, Text, useTheme } from '@/components/ui';
import { useSent } from '@/hooks/chats';

const RECIPIENTS = {
  rules: 'Nothing left the server. This is all that the rule-based analyst could read.',
  model: 'This is all that was sent to the self-hosted model.',
};
const PARTS = {
  system: 'Instructions and facts',
  user: 'Earlier question',
  assistant: 'Earlier reply',
};

type Props = { chatId: string; turn: number; onClose: () => void };

export function SentSheet({ chatId, turn, onClose }: Props): ReactNode {
  const { tw } = useTheme();
  const sent = useSent(chatId, turn);
  return (
    <Sheet title="What was sent" onClose={onClose}>
      <QueryView query={sent}>
        {({ analyst, messages }) => (
          <>
            <Text color="muted">{RECIPIENTS[analyst]}</Text>
            {/* The question is sent last, but it is what people come to check. */}
            {[...messages.slice(-1), ...messages.slice(0, -1)].map(({ role, content }, index) => (
              <View key={index} tabIndex={0} style={tw('gap-1 rounded-lg bg-sunken p-3')}>
                <Text variant="label" level={3}>
                  {index === 0 ? 'Your question' : PARTS[role]}
                </Text>
                <Text selectable variant="small">
                  {content}
                </Text>
              </View>
            ))}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
