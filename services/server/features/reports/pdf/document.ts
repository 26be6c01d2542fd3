import type { Content, Margins, TDocumentDefinitions } from 'pdfmake/interfaces';
import type { ReportFigures } from '@/lib/contract/reports';
import { readableOn } from '@/lib/domain/contrast';
import { LIGHT } from '@/lib/domain/palette';
import type { ReportSection } from '@/lib/domain/report';
import {
  blockOf,
  freshnessOf,
  headlinesOf,
  instantText,
  rangeText,
  summaryOf,
} from '@/lib/domain/report-text';
import { block, heading, MARGIN, printable, RULED, WIDTH } from './parts';

export type ReportSource = {
  figures: ReportFigures;
  sections: ReportSection[];
  accent: string;
  /** A PNG. */
  logo: Buffer | null;
};

const TITLE = 'Security report';
const LOGO: [number, number] = [120, 56];
const METHOD =
  'A risk score adds up to 40 points for severity (CVSS), 30 for the chance of an attack within 30 days (EPSS), 20 for being on CISA’s Known Exploited Vulnerabilities list (KEV) and 10 for matching the organization’s assets. A match is confirmed when a tool reports the flaw, and likely when an installed version is in its range. A finding is one flaw or detection on one asset.';

function masthead({ figures, accent, logo }: ReportSource): Content {
  const name = printable(figures.orgName);
  const words: Content = [
    { text: TITLE, fontSize: 22, bold: true },
    { text: name, fontSize: 13 },
    { text: rangeText(figures), color: LIGHT.muted, marginTop: 2 },
  ];
  const picture = logo && { image: `data:image/png;base64,${logo.toString('base64')}`, fit: LOGO };
  return [
    {
      columnGap: 24,
      columns: [
        words,
        ...(picture ? [{ width: LOGO[0], alignment: 'right' as const, stack: [picture] }] : []),
      ],
    },
    { canvas: [{ type: 'rect', x: 0, y: 0, w: WIDTH, h: 2, color: accent }], marginTop: 10 },
  ];
}

function headlines(figures: ReportFigures): Content {
  const columns = headlinesOf(figures).map(({ label, value }): Content => {
    const stack = [
      { text: value, fontSize: 20, bold: true },
      { text: label, fontSize: 9, color: LIGHT.muted },
    ];
    const body = [[{ stack, fillColor: LIGHT.canvas, margin: [10, 6, 4, 5] as Margins }]];
    return { table: { widths: ['*'], body }, layout: 'noBorders' };
  });
  return columns.length > 0 ? { columns, columnGap: 8, marginTop: 16 } : [];
}

function coverage(figures: ReportFigures, color: string): Content {
  const body = freshnessOf(figures).map(({ name, state, lastSync, isCurrent }) => [
    name,
    { text: state, bold: !isCurrent, color: isCurrent ? LIGHT.ok : LIGHT.danger },
    { text: lastSync, color: LIGHT.muted, alignment: 'right' as const },
  ]);
  return {
    unbreakable: true,
    stack: [
      heading('How fresh the data is', color),
      { table: { widths: ['*', 100, 180], body }, layout: RULED, marginBottom: 6 },
      ...figures.gaps.map((text) => ({ text, style: 'note' })),
    ],
  };
}

/** Page one stands alone: the summary, the tiers and the state of each tool. */
export function reportDocument(source: ReportSource): TDocumentDefinitions {
  const { figures, sections, accent } = source;
  const { orgName, generatedAt, timeZone } = figures;
  const color = readableOn(LIGHT.surface, accent);
  const blocks = (onPageOne: boolean) =>
    sections
      .filter((section) => (section === 'tiers') === onPageOne)
      .map((section) => block(blockOf(section, figures), color));
  const details = blocks(false);
  const made = `Confidential · Figures as of ${instantText(generatedAt, timeZone)} (${timeZone})`;
  return {
    info: { title: `${TITLE}: ${orgName}`, author: orgName, creationDate: new Date(generatedAt) },
    language: 'en',
    pageSize: 'A4',
    pageMargins: [MARGIN, MARGIN, MARGIN, MARGIN + 8],
    defaultStyle: { fontSize: 10, lineHeight: 1.15, color: LIGHT.ink },
    styles: { note: { fontSize: 8, color: LIGHT.muted } },
    header: (page) =>
      page > 1
        ? {
            text: printable(orgName),
            style: 'note',
            margin: [MARGIN, 28, MARGIN, 0],
          }
        : null,
    footer: (page, pages) => ({
      style: 'note',
      margin: [MARGIN, 16, MARGIN, 0],
      columns: [made, { text: `Page ${page} of ${pages}`, alignment: 'right', width: 70 }],
    }),
    content: [
      masthead(source),
      headlines(figures),
      heading('Summary', color),
      ...summaryOf(figures).map((text) => ({ text, fontSize: 10.5, marginBottom: 5 })),
      ...blocks(true),
      coverage(figures, color),
      ...(details.length > 0 ? [{ stack: details, pageBreak: 'before' as const }] : []),
      { stack: [{ text: METHOD, style: 'note' }], unbreakable: true, marginTop: 16 },
    ],
  };
}
