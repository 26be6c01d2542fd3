import { Readable } from 'node:stream';
import {
  askAnalyst,
  deleteChat,
  getChat,
  getSent,
  listChats,
  type ChatEvent,
} from '@/lib/contract/analyst';
import type { Context } from '../../context';
import { ask } from '../../features/analyst/ask';
import { readChat, readChats, readSent, removeChat } from '../../features/analyst/chats';
import type { Serve } from '../api';

async function* serverSent(events: AsyncIterable<ChatEvent>): AsyncGenerator<string> {
  for await (const event of events) yield `data: ${JSON.stringify(event)}\n\n`;
}

export function analystRoutes(serve: Serve, ctx: Context): void {
  serve(askAnalyst, async ({ org, user, body, reply }) => {
    const left = new AbortController();
    reply.raw.once('close', () => left.abort());
    const events = await ask(ctx, { org, user }, body, left.signal);
    // Keeps nginx from holding the pieces back.
    reply.header('x-accel-buffering', 'no');
    return Readable.from(serverSent(events));
  });

  serve(listChats, ({ org, user, query }) => org.run((tx) => readChats(tx, user.id, query)));
  serve(getChat, ({ org, user, params: { chatId } }) =>
    org.run((tx) => readChat(tx, { userId: user.id, chatId })),
  );
  serve(getSent, ({ org, user, params: { chatId, turn } }) =>
    org.run((tx) => readSent(tx, { userId: user.id, chatId }, turn)),
  );
  serve(deleteChat, ({ org, user, params: { chatId } }) =>
    org.run((tx) => removeChat(tx, { userId: user.id, chatId })),
  );
}
