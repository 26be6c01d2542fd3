import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Screen } from '@/components/shell/screen';
import { IconButton, QueryView } from '@/components/ui';
import { useConversation } from '@/hooks/conversation';
import type { ChatContext } from '@/lib/domain/analyst';
import { ChatsSheet } from './chats-sheet';
import { Composer, type Draft } from './composer';
import { Transcript } from './transcript';

type Address = ChatContext & { chatId?: string };
type Props = Draft & { address: Address; onOpen: (address: Address) => void };

function ChatScreen({
  address: { chatId: openedId, ...context },
  onOpen,
  ...draft
}: Props): ReactNode {
  const [listing, setListing] = useState(false);
  const conversation = useConversation(context, openedId, (id) => router.setParams({ chatId: id }));
  const { saved, chatId } = conversation;
  const { contextType, contextId } = saved?.data ?? context;
  const about = { contextType, contextId };
  const transcript = <Transcript {...{ conversation, about }} />;
  return (
    <Screen
      title="Ask AI"
      scroll={false}
      actions={
        <>
          {chatId ? (
            <IconButton icon="plus" label="New chat" onPress={() => onOpen(about)} />
          ) : null}
          <IconButton
            needsServer
            icon="history"
            label="Saved chats"
            onPress={() => setListing(true)}
          />
        </>
      }
      footer={(!saved || saved.data) && <Composer {...draft} conversation={conversation} />}
    >
      {saved ? <QueryView query={saved}>{() => transcript}</QueryView> : transcript}
      {listing && (
        <ChatsSheet
          onOpen={(chat) => onOpen({ ...chat, chatId: chat.id })}
          onDeleted={({ id }) => id === chatId && onOpen(about)}
          onClose={() => setListing(false)}
        />
      )}
    </Screen>
  );
}

function addressOf({
  contextType,
  contextId,
  chatId,
}: Record<string, string | undefined>): Address {
  if ((contextType === 'cve' || contextType === 'finding') && contextId)
    return { contextType, contextId, chatId };
  return { contextType: 'none', contextId: null, chatId };
}

export function AskScreen(): ReactNode {
  const params = useLocalSearchParams<Record<string, string>>();
  // The URL follows the chat, so that a reload finds it. Only opening another chat starts afresh.
  const [opened, setOpened] = useState({ count: 0, address: addressOf(params) });
  const [draft, setDraft] = useState('');

  function open({ contextType, contextId, chatId }: Address): void {
    router.setParams({ contextType, contextId: contextId ?? undefined, chatId });
    setOpened(({ count }) => ({ count: count + 1, address: { contextType, contextId, chatId } }));
  }

  return (
    <ChatScreen
      key={opened.count}
      address={opened.address}
      onOpen={open}
      {...{ draft, setDraft }}
    />
  );
}
