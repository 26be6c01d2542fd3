import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { getChat, type AnalystKind, type Chat, type ChatMessage } from '@/lib/contract/analyst';
import { ANALYST_UNAVAILABLE, REPLY_TIME_LIMIT, type ChatContext } from '@/lib/domain/analyst';
import { SECOND } from '@/lib/domain/time';
import { streamAnswer } from '@/services/client/analyst';
import { failedWith } from '@/services/client/failure';
import { useOrg } from './org';
import { useOrgQuery } from './org-query';

export type Turn = {
  number: number;
  question: string;
  analyst: AnalystKind;
  reply: string;
  state: 'streaming' | 'done' | 'failed';
};

export type Conversation = {
  /** The saved chat that was opened; null for a new one. */
  saved: UseQueryResult<Chat> | null;
  /** Undefined until the first question is saved. */
  chatId: string | undefined;
  turns: Turn[];
  /** `onAccepted` is called once the server has saved the question. */
  ask(question: string, onAccepted?: () => void): void;
  busy: boolean;
  /** Why the last question was not accepted. */
  refusal: Error | null;
};

type Asked = { message: string; onAccepted?: () => void };

/** The server gives up first, and says so, unless the connection has silently gone. */
const PATIENCE = REPLY_TIME_LIMIT + 10 * SECOND;

function turnsOf(messages: ChatMessage[]): Turn[] {
  return messages.flatMap(({ role, turn, text, analyst }, index): Turn[] => {
    if (role !== 'user') return [];
    const next = messages[index + 1];
    const reply = next?.role === 'assistant' ? next.text : '';
    return [{ number: turn, question: text, analyst, reply, state: reply ? 'done' : 'failed' }];
  });
}

/** One chat, for as long as it is mounted. `onSaved` gives a new chat's id. */
export function useConversation(
  context: ChatContext,
  openedId: string | undefined,
  onSaved: (chatId: string) => void,
): Conversation {
  const { id } = useOrg();
  const [chatId, setChatId] = useState(openedId);
  const saved = useOrgQuery(
    getChat,
    { params: { chatId: openedId ?? '' } },
    { enabled: Boolean(openedId), staleTime: 0 },
  );
  const [live, setLive] = useState<Record<number, Turn>>({});
  const request = useRef<AbortController>(null);
  useEffect(() => () => request.current?.abort(), []);

  async function converse({ message, onAccepted }: Asked): Promise<void> {
    const controller = (request.current = new AbortController());
    const timer = setTimeout(() => controller.abort(), PATIENCE);
    let turn = null as Turn | null;
    const show = (next: Turn): void => {
      turn = next;
      setLive((others) => ({ ...others, [next.number]: next }));
    };
    const input = {
      params: { id },
      body: { ...context, chatId, message },
      signal: controller.signal,
    };
    try {
      await streamAnswer(input, (event) => {
        if (event.type === 'start') {
          show({
            number: event.turn,
            question: message,
            analyst: event.analyst,
            reply: '',
            state: 'streaming',
          });
          setChatId(event.chatId);
          onSaved(event.chatId);
          onAccepted?.();
        } else if (turn && event.type === 'delta')
          show({ ...turn, reply: turn.reply + event.text });
        else if (turn && event.type === 'done') show({ ...turn, state: 'done' });
      });
    } catch (error) {
      if (failedWith(error, 'invalid_request', 'not_found', 'rate_limited')) throw error;
    } finally {
      clearTimeout(timer);
    }
    if (!turn) throw new Error(ANALYST_UNAVAILABLE);
    // Half a reply may mislead, so it is not left on screen.
    if (turn.state !== 'done') show({ ...turn, reply: '', state: 'failed' });
  }

  const asking = useMutation({ mutationFn: converse });
  const stored = turnsOf(saved.data?.messages ?? []).filter(({ number }) => !live[number]);
  return {
    saved: openedId ? saved : null,
    chatId,
    turns: [...stored, ...Object.values(live)].sort((a, b) => a.number - b.number),
    ask: (message, onAccepted) => asking.mutate({ message, onAccepted }),
    busy: asking.isPending,
    refusal: asking.error,
  };
}
