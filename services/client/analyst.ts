import { createParser } from 'eventsource-parser';
import { askAnalyst, chatEvent, type ChatEvent } from '@/lib/contract/analyst';
import { callRaw, type CallInput } from './api';

/** Asks the analyst, and passes on each event as it arrives. Resolves when the stream ends, whole or not. */
export async function streamAnswer(
  input: CallInput<typeof askAnalyst>,
  onEvent: (event: ChatEvent) => void,
): Promise<void> {
  const reader = (await callRaw(askAnalyst, input)).body?.getReader();
  const parser = createParser({
    onEvent: ({ data }) => onEvent(chatEvent.parse(JSON.parse(data))),
  });
  const decoder = new TextDecoder();
  for (let piece = await reader?.read(); piece && !piece.done; piece = await reader?.read()) {
    parser.feed(decoder.decode(piece.value, { stream: true }));
  }
}
