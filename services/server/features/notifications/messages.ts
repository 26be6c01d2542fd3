import type { InboxKind } from '@/lib/contract/notifications';
import { counted } from '@/lib/domain/counted';
import { TOOL_LABELS, type Tool } from '@/lib/domain/vocabulary';

// The words of every notification. They are made from public CVE data and counts alone, so that no
// asset's name can reach a lock screen or a mail server.

export type Message = { kind: InboxKind; title: string; body: string; cveIds: string[] };
export type AlertKind = 'zero_day' | 'zero_day_match' | 'kev_added';

export type AlertedCve = { id: string; title: string; assetCount: number; unverified: boolean };

const IDS_IN_BODY = 5;

const HEADINGS: Record<AlertKind, { one: string; many: string }> = {
  zero_day: { one: 'New zero-day', many: 'new zero-days' },
  zero_day_match: { one: 'Zero-day in your environment', many: 'zero-days in your environment' },
  kev_added: { one: 'Added to KEV', many: 'CVEs added to KEV' },
};

function someOf(cveIds: string[]): string {
  const more = cveIds.length - IDS_IN_BODY;
  return cveIds.slice(0, IDS_IN_BODY).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

export function alertMessage(
  kind: AlertKind,
  { id, title, assetCount, unverified }: AlertedCve,
): Message {
  const matches = `Matches ${counted(assetCount, 'asset')}${unverified ? ', version unverified' : ''}. `;
  return {
    kind,
    title: `${HEADINGS[kind].one}: ${id}`,
    body: (assetCount > 0 ? matches : '') + title,
    cveIds: [id],
  };
}

export function burstMessage(kind: AlertKind, cves: AlertedCve[]): Message {
  const cveIds = cves.map(({ id }) => id);
  const matched = cves.filter(({ assetCount }) => assetCount > 0).length;
  const here = kind !== 'zero_day_match' && matched > 0 ? ` In your environment: ${matched}.` : '';
  return {
    kind,
    title: `${cves.length} ${HEADINGS[kind].many}`,
    body: `${someOf(cveIds)}.${here}`,
    cveIds,
  };
}

export type Exposure = { cves: number; kev: number; currentZeroDays: string[] };

function exposureInWords({ cves, kev, currentZeroDays }: Exposure): string {
  const zeroDays = currentZeroDays.length > 0 ? ` (${someOf(currentZeroDays)})` : '';
  return (
    `In your environment: ${counted(cves, 'CVE')}, with ${kev.toLocaleString('en')} on KEV and ` +
    `${counted(currentZeroDays.length, 'current zero-day')}${zeroDays}.`
  );
}

export function firstSyncMessage(tool: Tool, exposure: Exposure, gaps: string[]): Message {
  return {
    kind: 'first_sync',
    title: `${TOOL_LABELS[tool].vendor} finished its first sync`,
    body: [...gaps, exposureInWords(exposure)].join('\n'),
    cveIds: exposure.currentZeroDays,
  };
}

export type Week = {
  /** Such as "11 January 2027". */
  endedOn: string;
  zeroDays: number;
  kevAdded: number;
  /** Null when no tool is connected. */
  environment:
    | (Exposure & { newMatches: number; p0: number; p1: number; first: string[]; gaps: string[] })
    | null;
};

export function digestMessage({ endedOn, zeroDays, kevAdded, environment }: Week): Message {
  const lines = [
    `${counted(zeroDays, 'new zero-day')} and ${counted(kevAdded, 'addition')} to KEV.`,
  ];
  if (!environment) lines.push('No tool is connected, so your assets were not checked.');
  else {
    const { newMatches, p0, p1, first, gaps } = environment;
    lines.push(
      ...gaps,
      `${exposureInWords(environment)} New this week: ${newMatches.toLocaleString('en')}.`,
      `Open findings: ${p0.toLocaleString('en')} at P0 and ${p1.toLocaleString('en')} at P1.`,
    );
    if (first.length > 0) lines.push(`Look first at ${someOf(first)}.`);
  }
  return {
    kind: 'digest',
    title: `Your week to ${endedOn}`,
    body: lines.join('\n'),
    cveIds: environment?.first ?? [],
  };
}
