import type { Maturity, Tier } from '@/lib/domain/vocabulary';

export type Topic = 'brief' | 'risk' | 'remediation' | 'exposure';

/** Paragraphs for each topic. One that is false or empty is left out. */
export type Answers = Record<Topic, Line[]>;
export type Line = string | false | null;

export const URGENCY: Record<Tier, string> = {
  P0: 'act now',
  P1: 'fix it next, ahead of routine patching',
  P2: 'fix it in the regular patch cycle',
  P3: 'fix it with routine maintenance',
};

export const MATURITY: Record<Maturity, string> = {
  mature: 'A working exploit exists.',
  poc: 'A proof of concept exists.',
  none: 'No exploit is known, which can change at any time.',
  unknown: 'There is no data on exploits yet.',
};

const LIST = new Intl.ListFormat('en');

export const listed = (names: string[]): string => LIST.format(names);

export const joined = (lines: Line[], separator = ' '): string =>
  lines.filter(Boolean).join(separator);

export function bullets(lines: Line[]): string {
  return joined(
    lines.map((line) => line && `• ${line}`),
    '\n',
  );
}

export function steps(lines: Line[]): string {
  return joined(
    lines.filter(Boolean).map((line, index) => `${index + 1}. ${line}`),
    '\n',
  );
}
