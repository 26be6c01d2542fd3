import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Divider, EmptyState, Row, useTheme } from '@/components/ui';
import type { Conversation } from '@/hooks/conversation';
import type { ChatContext } from '@/lib/domain/analyst';
import { SentSheet } from './sent-sheet';
import { subjectOf } from './subject';
import { TurnView } from './turn-view';

type Props = { conversation: Conversation; about: ChatContext };

export function Transcript({ conversation, about }: Props): ReactNode {
  const { chatId, turns, ask, busy } = conversation;
  const { tw } = useTheme();
  const [inspected, setInspected] = useState<number | null>(null);
  const scroller = useRef<ScrollView>(null);
  const { contextType, contextId } = about;
  return (
    <>
      <Row
        icon="comment-discussion"
        title={`About ${subjectOf(about)}`}
        href={contextId ? `/${contextType}/${encodeURIComponent(contextId)}` : undefined}
      />
      <Divider />
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw('pb-4')}
      >
        {turns.length === 0 && (
          <EmptyState
            icon="shield-lock"
            title="Ask the analyst"
            text="Choose a question below, or type your own. The analyst gets public CVE data and counts. Asset names, ids and addresses are removed from what you type."
          />
        )}
        {turns.map((turn, index) => {
          const isLast = index === turns.length - 1;
          return (
            <View
              key={turn.number}
              // Follows a growing reply only until its question reaches the top, where reading begins.
              onLayout={({ nativeEvent: { layout } }) =>
                isLast && scroller.current?.scrollTo({ y: layout.y })
              }
            >
              <TurnView
                turn={turn}
                onRetry={isLast && !busy ? () => ask(turn.question) : undefined}
                onInspect={() => setInspected(turn.number)}
              />
            </View>
          );
        })}
      </ScrollView>
      {chatId && inspected ? (
        <SentSheet chatId={chatId} turn={inspected} onClose={() => setInspected(null)} />
      ) : null}
    </>
  );
}
