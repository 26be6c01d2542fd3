import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner, Button, Progress, Text, useTheme } from '@/components/ui';
import { useOffline } from '@/hooks/connection';
import type { Turn } from '@/hooks/conversation';
import { ANALYST_UNAVAILABLE } from '@/lib/domain/analyst';

const AUTHORS = { rules: 'Rule-based analyst, no AI model', model: 'AI model, which can be wrong' };

type Props = { turn: Turn; onRetry?: () => void; onInspect: () => void };

/** A reply is shown as plain text, so nothing in it can load an image or hide a link. */
export function TurnView({ turn, onRetry, onInspect }: Props): ReactNode {
  const { question, reply, state, analyst } = turn;
  const { tw } = useTheme();
  const offline = useOffline();
  return (
    <View style={tw('gap-3 px-4 pt-4')}>
      <View style={tw('max-w-5/6 self-end rounded-xl bg-sunken px-3 py-2')}>
        <Text selectable>{question}</Text>
      </View>
      <View aria-live="polite" aria-busy={state === 'streaming'} style={tw('gap-3')}>
        {reply ? <Text selectable>{reply}</Text> : null}
        {state === 'streaming' && <Progress label="Writing…" />}
        {state === 'failed' && (
          <Banner
            tone="danger"
            text={ANALYST_UNAVAILABLE}
            action={onRetry && !offline ? { label: 'Try again', onPress: onRetry } : undefined}
          />
        )}
      </View>
      {state !== 'streaming' && (
        <View style={tw('-mr-3 -mt-2 flex-row items-center')}>
          <Text variant="small" color="muted" style={tw('flex-1')}>
            {state === 'done' ? AUTHORS[analyst] : ''}
          </Text>
          <Button needsServer variant="plain" label="What was sent" onPress={onInspect} />
        </View>
      )}
    </View>
  );
}
