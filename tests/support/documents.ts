import sharp from 'sharp';
import { extractText } from 'unpdf';
import { lastDays } from '@/lib/domain/report';
import { utcDay } from '@/lib/domain/time';
import type { ApiClient } from './api';

/** Asks the analyst, and reads the whole stream. */
export async function ask(client: ApiClient, org: { path: string }, question: object) {
  const stream = await client.post(`${org.path}/ai/chat`, { contextType: 'none', ...question });
  const events = stream
    .split('\n\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line.slice('data: '.length)));
  const { chatId, turn, analyst } = events[0];
  return {
    chatId,
    turn,
    analyst,
    events,
    end: events.at(-1),
    text: events.map(({ text }) => text ?? '').join(''),
  };
}

export const last30Days = (now: Date) => lastDays(30, utcDay(now));

/** The text of each page, on one line. */
export async function pdfPages(pdf: Buffer) {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((page) => page.replace(/\s+/g, ' '));
}

export function picture(width = 240, height = 120, background = '#0f766e') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export async function logoBody(image = picture().png()) {
  return { data: (await image.toBuffer()).toString('base64') };
}
