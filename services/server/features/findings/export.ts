import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import type { Finding, FindingFilter } from '@/lib/contract/findings';
import type { Context } from '../../context';
import type { SignedInUser } from '../auth/authenticate';
import { recordAudit } from '../orgs/audit';
import { readFindings } from './list';

const ROWS_PER_READ = 1000;
const HEADERS = {
  tier: 'Tier',
  score: 'Score',
  title: 'Title',
  cveId: 'CVE',
  assetName: 'Asset',
  assetType: 'Asset type',
  tool: 'Tool',
  kind: 'Kind',
  severity: 'Severity',
  exploitMaturity: 'Exploit maturity',
  kev: 'KEV',
  status: 'Status',
  resolution: 'Resolution',
  firstSeen: 'First seen',
  lastSeen: 'Last seen',
  stale: 'Stale',
  externalId: 'ID in the tool',
} satisfies Partial<Record<keyof Finding, string>>;

/** The list as CSV, read a page at a time as the client takes it. No cell can be a formula. */
export async function exportCsv(
  ctx: Context,
  orgId: string,
  actor: SignedInUser,
  filter: FindingFilter,
): Promise<Readable> {
  await ctx.db.withOrg(orgId, (tx) =>
    recordAudit(tx, {
      actor,
      at: ctx.now(),
      action: 'export',
      summary: 'Exported findings as CSV',
    }),
  );

  async function* pages(): AsyncGenerator<string> {
    let cursor: string | undefined;
    do {
      const query = { ...filter, cursor, limit: ROWS_PER_READ };
      const page = await ctx.db.withOrg(orgId, (tx) => readFindings(tx, query, ctx.now()));
      yield stringify(page.items, {
        columns: HEADERS,
        header: !cursor,
        // Without the mark, Excel misreads accented names.
        bom: !cursor,
        record_delimiter: 'windows',
        quoted_match: /[\r\n;\t]/,
        escape_formulas: true,
        cast: { boolean: (value) => (value ? 'yes' : 'no') },
      });
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }
  return Readable.from(pages(), { objectMode: false });
}
