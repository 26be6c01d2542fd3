import type { exportReport } from '@/lib/contract/reports';
import type { Parsed } from '@/lib/contract/route';
import { REPORT_SECTIONS } from '@/lib/domain/report';
import { rangeText } from '@/lib/domain/report-text';
import { MINUTE } from '@/lib/domain/time';
import type { Context } from '../../context';
import { spend, type Limit } from '../auth/rate-limit';
import { readLogo } from '../branding/logo';
import { recordAudit } from '../orgs/audit';
import type { Actor } from '../orgs/change';
import { orgProfile } from '../orgs/directory';
import { readFigures } from './figures';
import { reportDocument } from './pdf/document';
import { renderPdf } from './pdf/render';

const EXPORTS: Limit = {
  name: 'reports',
  max: 60,
  windowMs: 10 * MINUTE,
  refusal: 'Too many reports',
};

export async function exportPdf(
  ctx: Context,
  { user, org }: Actor,
  request: Parsed<typeof exportReport, 'body'>,
): Promise<{ fileName: string; pdf: Buffer }> {
  await spend(ctx, [EXPORTS, user.id]);
  const at = ctx.now();
  const sections = REPORT_SECTIONS.filter((section) => request.sections.includes(section));
  const source = await ctx.db.withOrg(org.id, async (tx) => ({
    figures: await readFigures(tx, request, at),
    accent: (await orgProfile(tx)).accent,
    logo: await readLogo(tx),
  }));
  const pdf = await renderPdf(reportDocument({ ...source, sections }));

  const { rangeFrom, rangeTo } = source.figures;
  await ctx.db.withOrg(org.id, async (tx) => {
    const row = { created_by: user.id, range_from: rangeFrom, range_to: rangeTo, sections };
    await tx.db
      .insertInto('reports')
      .values({ org_id: tx.orgId, ...row, created_at: at })
      .execute();
    const summary = `Exported the report for ${rangeText(source.figures)}`;
    await recordAudit(tx, { actor: user, at, action: 'export', summary });
  });
  return { fileName: `security-report-${rangeFrom}-to-${rangeTo}.pdf`, pdf };
}
