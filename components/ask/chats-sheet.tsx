import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Button,
  ConfirmDialog,
  Divider,
  EmptyState,
  FailureBanner,
  formatWhen,
  IconButton,
  QueryView,
  Row,
  Sheet,
  useTheme,
} from '@/components/ui';
import { useChats, useDeleteChat } from '@/hooks/chats';
import type { ChatSummary } from '@/lib/contract/analyst';
import { subjectOf } from './subject';

type Props = {
  onOpen: (chat: ChatSummary) => void;
  onDeleted: (chat: ChatSummary) => void;
  onClose: () => void;
};

export function ChatsSheet({ onOpen, onDeleted, onClose }: Props): ReactNode {
  const { tw } = useTheme();
  const chats = useChats();
  const remove = useDeleteChat();
  const [doomed, setDoomed] = useState<ChatSummary | null>(null);
  const empty = (
    <EmptyState
      icon="history"
      title="No saved chats"
      text="Ask a question, and the chat is kept here for you alone."
    />
  );
  return (
    <Sheet flush title="Saved chats" onClose={onClose}>
      <QueryView query={chats} empty={({ items }) => items.length === 0 && empty}>
        {() =>
          chats.items.map((chat) => (
            <View key={chat.id}>
              <Divider />
              <View style={tw('flex-row items-center pr-2')}>
                <View style={tw('flex-1')}>
                  <Row
                    title={chat.title}
                    detail={`About ${subjectOf(chat)} · ${formatWhen(chat.updatedAt)}`}
                    onPress={() => onOpen(chat)}
                  />
                </View>
                <IconButton
                  icon="trash"
                  label={`Delete chat: ${chat.title}`}
                  onPress={() => setDoomed(chat)}
                />
              </View>
            </View>
          ))
        }
      </QueryView>
      <FailureBanner error={chats.moreError} />
      {chats.hasMore && <Button variant="plain" label="Show more" onPress={chats.loadMore} />}
      {doomed && (
        <ConfirmDialog
          danger
          title="Delete this chat?"
          text={`“${doomed.title}” and its replies will be gone for good.`}
          action="Delete"
          onConfirm={() =>
            remove.mutateAsync({ params: { chatId: doomed.id } }).then(() => onDeleted(doomed))
          }
          onClose={() => setDoomed(null)}
        />
      )}
    </Sheet>
  );
}
