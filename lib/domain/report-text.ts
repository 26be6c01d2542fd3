import type { DatedCves, ReportCve, ReportFigures } from '../contract/reports';
import { counted } from './counted';
import { HOST_STATE_LABELS } from './fleet';
import { formatPercent } from './percent';
import { SECTION_LABELS, type ReportSection } from './report';
import { TIERS, TOOL_LABELS, type Tier } from './vocabulary';

// A report's figures in words, for the PDF and its preview alike.

export type ReportBar = { label: string; value: number; meaning: string; tier?: Tier };
export type ReportRow = ReportCve & { facts: string; exposure: string };
export type ReportBlock = { title: string; text: string; bars?: ReportBar[]; rows?: ReportRow[] };

const TIER_MEANINGS: Record<Tier, string> = {
  P0: 'Critical, exploited and confirmed',
  P1: 'High and exploited, or critical with an exploit',
  P2: 'Other critical and high',
  P3: 'Medium and low',
};

const STATE_LABELS: Record<ReportFigures['integrations'][number]['state'], string> = {
  current: 'Up to date',
  stale: 'Partly out of date',
  failing: 'Failing',
  disabled: 'Disabled',
  not_synced: 'Not synced yet',
  not_connected: 'Not connected',
};

const MATCHES = { confirmed: 'confirmed', likely: 'likely', unverified: 'version unverified' };
const DATE = { day: 'numeric', month: 'short', year: 'numeric' } as const;
const NOTHING_CHECKED = 'No tool has reported on any asset, so this is unknown.';

const figure = (count: number) => count.toLocaleString('en');
const are = (count: number) => `${figure(count)} ${count === 1 ? 'is' : 'are'}`;
const dayText = (day: string) =>
  new Date(day).toLocaleDateString('en-GB', { ...DATE, timeZone: 'UTC' });

export function instantText(instant: string, timeZone: string): string {
  const time = { hour: '2-digit', minute: '2-digit' } as const;
  return new Date(instant).toLocaleString('en-GB', { ...DATE, ...time, timeZone });
}

export function rangeText({ rangeFrom, rangeTo }: { rangeFrom: string; rangeTo: string }): string {
  return rangeFrom === rangeTo ? dayText(rangeTo) : `${dayText(rangeFrom)} to ${dayText(rangeTo)}`;
}

const unresolved = ({ tiers }: ReportFigures) => TIERS.reduce((sum, tier) => sum + tiers[tier], 0);
const isBlind = (figures: ReportFigures) => figures.totalAssets + unresolved(figures) === 0;

export function summaryOf(figures: ReportFigures): string[] {
  const { tiers, movement, matchedCves, matchedKev, overdueKev, zeroDays } = figures;
  if (isBlind(figures))
    return [
      'No security tool has reported on any asset, so the organization’s exposure is unknown. This report holds public information only.',
    ];
  const isPartial =
    figures.gaps.length > 0 || figures.integrations.some(({ state }) => state !== 'current');
  return [
    `The organization has ${counted(unresolved(figures), 'unresolved finding')}, across ${counted(figures.totalAssets, 'known asset')}. Of those, ${are(tiers.P0)} in the top tier, P0: critical flaws or attacks that call for action now.`,
    `Its assets match ${counted(matchedCves, 'publicly known flaw')} (CVEs). Of those, ${are(matchedKev)} on the US government’s list of flaws under attack (KEV), ${are(overdueKev.total)} past that list’s due date, and ${are(zeroDays.total)} among the recent zero-days.`,
    `In this period the tools first saw ${counted(movement.firstSeen, 'finding')}, and confirmed ${figure(movement.fixed)} as fixed.`,
    ...(isPartial
      ? ['Not everything was checked, or checked recently, so the true figures may be higher.']
      : []),
  ];
}

/** The four figures that lead a report; none when no asset is known, since zeros would reassure. */
export function headlinesOf(figures: ReportFigures): { label: string; value: string }[] {
  if (isBlind(figures)) return [];
  return [
    { label: 'P0 findings', value: figure(figures.tiers.P0) },
    { label: 'CVEs on our assets', value: figure(figures.matchedCves) },
    { label: 'Past their KEV date', value: figure(figures.overdueKev.total) },
    { label: 'Recent zero-days', value: figure(figures.zeroDays.total) },
  ];
}

export type Freshness = { name: string; state: string; lastSync: string; isCurrent: boolean };

export function freshnessOf({ integrations, timeZone }: ReportFigures): Freshness[] {
  return integrations.map(({ tool, state, lastSyncAt }) => ({
    name: `${TOOL_LABELS[tool].vendor} (${TOOL_LABELS[tool].segment.toLowerCase()})`,
    state: STATE_LABELS[state],
    lastSync: lastSyncAt ? `Last synced ${instantText(lastSyncAt, timeZone)}` : '',
    isCurrent: state === 'current',
  }));
}

function rowOf(cve: ReportCve, facts: (string | false)[]): ReportRow {
  const exposure =
    cve.confidence && `${counted(cve.assetCount, 'asset')}, ${MATCHES[cve.confidence]}`;
  return { ...cve, facts: facts.filter(Boolean).join(' · '), exposure: exposure ?? '' };
}

function topCves({ topCves: { scope, items } }: ReportFigures): Partial<ReportBlock> {
  const rows = items.map((cve) =>
    rowOf(cve, [
      `CVSS ${cve.cvss?.toFixed(1) ?? 'pending'}`,
      `EPSS ${cve.epss === null ? 'pending' : formatPercent(cve.epss)}`,
      cve.kev && 'KEV',
      cve.isZeroDay && 'Zero-day',
    ]),
  );
  if (scope === 'organization') {
    const text =
      'The highest risk scores, out of 100, among the flaws that match the organization’s assets today.';
    return { text, rows };
  }
  const shown =
    rows.length > 0
      ? 'These are public CVEs: the highest scores in the current feed.'
      : 'The public feeds have not been read yet.';
  const text = `No CVE has been matched to the organization’s assets. ${shown}`;
  return { title: 'Top 10 public CVEs', text, rows };
}

function datedRows({ items }: DatedCves, label: string): ReportRow[] {
  return items.map((cve) => rowOf(cve, [`${label} ${dayText(cve.day)}`]));
}

const shownOf = ({ items, total }: DatedCves) =>
  total > items.length ? ` The ${items.length} with the highest scores are shown.` : '';

function zeroDays(figures: ReportFigures): Partial<ReportBlock> {
  const { zeroDays: days } = figures;
  const world = `Zero-days are flaws attacked before, or within days of, their disclosure. This period saw ${figure(days.reported)} worldwide.`;
  const own = isBlind(figures)
    ? 'Whether any touches the organization is unknown.'
    : `Counting those and any from the last 30 days, ${are(days.total)} matched to the assets that were checked.${shownOf(days)}`;
  return { text: `${world} ${own}`, rows: datedRows(days, 'First known attack') };
}

function fleet({ fleet: hosts, timeZone }: ReportFigures): Partial<ReportBlock> {
  if (!hosts.takenAt) return { text: 'No endpoints have been read, so their health is unknown.' };
  const age = `${instantText(hosts.takenAt, timeZone)}${hosts.outOfDate ? ', which is out of date' : ''}`;
  const sensors = hosts.outdatedIsEstimate ? 'An estimate' : 'Over two releases behind';
  const labels = HOST_STATE_LABELS;
  return {
    text: `${counted(hosts.total, 'endpoint')}, as of ${age}. The last two counts overlap the first three.`,
    bars: [
      { label: labels.online, value: hosts.online, meaning: 'Seen within 24 hours' },
      {
        label: labels.recently_offline,
        value: hosts.recentlyOffline,
        meaning: 'Seen within 7 days',
      },
      { label: labels.stale, value: hosts.stale, meaning: 'Not seen for 7 days' },
      { label: labels.outdated, value: hosts.outdated, meaning: sensors },
      { label: labels.contained, value: hosts.contained, meaning: 'Cut off from the network' },
    ],
  };
}

const BLOCKS: Record<ReportSection, (figures: ReportFigures) => Partial<ReportBlock>> = {
  tiers: (figures) =>
    isBlind(figures)
      ? {}
      : {
          text: `${counted(unresolved(figures), 'unresolved finding')} today, accepted risks included.`,
          bars: TIERS.map((tier) => ({
            tier,
            label: tier,
            value: figures.tiers[tier],
            meaning: TIER_MEANINGS[tier],
          })),
        },
  top_cves: topCves,
  movement(figures) {
    const { movement } = figures;
    if (isBlind(figures) && !Object.values(movement).some(Boolean)) return {};
    return {
      text: `Findings first seen or resolved, ${rangeText(figures)}.`,
      bars: [
        { label: 'New', value: movement.firstSeen, meaning: 'First seen by a tool' },
        { label: 'Fixed', value: movement.fixed, meaning: 'Confirmed by the tool' },
        { label: 'Resolved by hand', value: movement.byHand, meaning: 'Not yet confirmed' },
        {
          label: 'Out of scope',
          value: movement.outOfScope,
          meaning: 'No longer watched; not a fix',
        },
      ],
    };
  },
  overdue_kev: (figures) =>
    isBlind(figures)
      ? {}
      : {
          text: `KEV gives US federal agencies a date by which to fix each flaw under attack. Among those matched to the assets that were checked, ${are(figures.overdueKev.total)} past that date today.${shownOf(figures.overdueKev)}`,
          rows: datedRows(figures.overdueKev, 'Due'),
        },
  zero_days: zeroDays,
  fleet,
};

export function blockOf(section: ReportSection, figures: ReportFigures): ReportBlock {
  return { title: SECTION_LABELS[section], text: NOTHING_CHECKED, ...BLOCKS[section](figures) };
}
