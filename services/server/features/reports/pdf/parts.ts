import type { Content, CustomTableLayout, TableCell } from 'pdfmake/interfaces';
import { mix } from '@/lib/domain/contrast';
import { LIGHT, TIER_TONES, scoreTone } from '@/lib/domain/palette';
import type { ReportBar, ReportBlock, ReportRow } from '@/lib/domain/report-text';

export const MARGIN = 48;
/** A4, less the margins. */
export const WIDTH = 595.28 - 2 * MARGIN;

const BAR = { width: 220, height: 12, least: 1.5 };
const MAX_TITLE = 150;
const LONG_WORD = /\S{24}(?=\S)/gu;

/** Hairlines between rows, and nothing at the sides. */
export const RULED: CustomTableLayout = {
  hLineWidth: (line) => (line === 0 ? 0 : 0.5),
  vLineWidth: () => 0,
  hLineColor: () => LIGHT.line,
  paddingLeft: () => 0,
  paddingRight: (column, { table }) => (column === (table.widths?.length ?? 0) - 1 ? 0 : 10),
  paddingTop: () => 5,
  paddingBottom: () => 4,
};

/** Outside text on one line, with places to break in a word that would run off the page. */
export function printable(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/\p{Cf}/gu, '')
    .replace(LONG_WORD, '$&\u200b');
}

function shortened(title: string): string {
  const characters = [...title];
  return characters.length > MAX_TITLE ? `${characters.slice(0, MAX_TITLE).join('')}…` : title;
}

export function heading(text: string, color: string): Content {
  return { text, color, fontSize: 13, bold: true, margin: [0, 16, 0, 4] };
}

function barChart(bars: ReportBar[]): Content {
  const highest = Math.max(1, ...bars.map(({ value }) => value));
  const body = bars.map(({ label, value, meaning, tier }): TableCell[] => {
    const color = LIGHT[tier ? TIER_TONES[tier] : 'info'];
    const length = value && Math.max(BAR.least, (value / highest) * BAR.width);
    const bar = { type: 'rect', x: 0, y: 5, h: BAR.height } as const;
    return [
      [
        { text: label, bold: true, color: tier ? color : LIGHT.ink },
        { text: meaning, style: 'note' },
      ],
      {
        text: value.toLocaleString('en'),
        bold: true,
        fontSize: 12,
        alignment: 'right',
        marginTop: 4,
      },
      {
        canvas: [
          { ...bar, w: BAR.width, color: LIGHT.sunken },
          ...(length > 0 ? [{ ...bar, w: length, color }] : []),
        ],
      },
    ];
  });
  const layout = { ...RULED, hLineWidth: () => 0, paddingTop: () => 2, paddingBottom: () => 2 };
  return { table: { widths: ['*', 72, BAR.width], body }, layout };
}

function scoreBadge(score: number): Content {
  const color = LIGHT[scoreTone(score)];
  const fillColor = mix(LIGHT.surface, color, 0.1);
  const cell = {
    text: score,
    color,
    fillColor,
    bold: true,
    alignment: 'center',
    marginTop: 2,
  } as const;
  return { table: { widths: [28], body: [[cell]] }, layout: 'noBorders' };
}

/** `intro` heads the table on each page that it reaches, and is never left alone at the foot of one. */
function cveTable(intro: Content[], rows: ReportRow[]): Content {
  const hasAssets = rows.some(({ exposure }) => exposure);
  const header = ['Score', 'Vulnerability', hasAssets ? 'Found on' : ''].map((text) => ({
    text,
    style: 'note',
  }));
  const body = rows.map(({ id, title, score, facts, exposure }): TableCell[] => [
    scoreBadge(score),
    [
      {
        text: [
          { text: id, bold: true },
          { text: `   ${facts}`, style: 'note' },
        ],
      },
      { text: printable(shortened(title)), fontSize: 9 },
    ],
    { text: exposure.replace(', ', ',\n'), fontSize: 9 },
  ]);
  return {
    table: {
      widths: [30, '*', hasAssets ? 88 : 0],
      headerRows: 2,
      keepWithHeaderRows: Math.min(rows.length, 3),
      dontBreakRows: true,
      body: [[{ stack: intro, colSpan: 3 }, '', ''], header, ...body],
    },
    layout: {
      ...RULED,
      hLineWidth: (line) => (line < 2 ? 0 : 0.5),
      paddingTop: (row) => (row < 2 ? 0 : 5),
    },
  };
}

export function block({ title, text, bars, rows }: ReportBlock, color: string): Content {
  const intro = [heading(title, color), { text, color: LIGHT.muted, marginBottom: 6 }];
  // pdfmake drops what does not fit of an unbreakable block, so only one of a fixed height may be one.
  if (rows?.length) return cveTable(intro, rows);
  return { unbreakable: true, stack: [...intro, ...(bars ? [barChart(bars)] : [])] };
}
