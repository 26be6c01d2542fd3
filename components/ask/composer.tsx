import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { Platform, View, type TextInputKeyPressEvent } from 'react-native';
import {
  Button,
  Chip,
  ChipRow,
  DiscardGuard,
  FailureBanner,
  Field,
  useTheme,
} from '@/components/ui';
import { useOffline } from '@/hooks/connection';
import type { Conversation } from '@/hooks/conversation';
import { questionText } from '@/lib/contract/analyst';
import { SUGGESTED_PROMPTS } from '@/lib/domain/analyst';

/** In a browser Enter sends, and Shift and Enter makes a new line. */
function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing } = nativeEvent as KeyboardEvent;
  return Platform.OS === 'web' && key === 'Enter' && !shiftKey && !isComposing;
}

export type Draft = { draft: string; setDraft: Dispatch<SetStateAction<string>> };

export function Composer({
  conversation,
  draft,
  setDraft,
}: Draft & { conversation: Conversation }): ReactNode {
  const { ask, busy, refusal, turns } = conversation;
  const { tw } = useTheme();
  const offline = useOffline();
  const { data: question, error } = questionText.safeParse(draft);
  const hasText = draft.trim() !== '';
  // All three show at the start; afterwards the replies need the room.
  const wrap = turns.length === 0;
  const blocked = busy || offline;

  function send(): void {
    // The field is emptied only once the server has the question, and only if it is still the same.
    if (question && !blocked) ask(question, () => setDraft((now) => (now === draft ? '' : now)));
  }

  return (
    <>
      <DiscardGuard when={hasText} />
      <FailureBanner error={refusal} />
      <View style={tw('-mt-1', !wrap && '-mx-4')}>
        <ChipRow wrap={wrap} label="Suggested questions">
          {SUGGESTED_PROMPTS.map(({ label, message }) => (
            <Chip key={label} label={label} disabled={blocked} onPress={() => ask(message)} />
          ))}
        </ChipRow>
      </View>
      <View style={tw('flex-row items-start gap-2')}>
        <View style={tw('flex-1')}>
          <Field
            hideLabel
            multiline
            label="Question"
            placeholder={offline ? 'Ask AI needs a connection' : 'Ask a question'}
            value={draft}
            onChangeText={setDraft}
            onKeyPress={(event) => {
              if (!isSendKey(event)) return;
              event.preventDefault();
              send();
            }}
            // A phone's field grows by itself; a browser's must be told.
            numberOfLines={Platform.OS === 'web' ? (/\n|.{25}/.test(draft) ? 3 : 1) : undefined}
            error={hasText ? error?.issues[0]?.message : undefined}
            style={tw('max-h-32')}
          />
        </View>
        <Button
          needsServer
          variant="primary"
          label="Send"
          busy={busy}
          disabled={!question}
          onPress={send}
        />
      </View>
    </>
  );
}
