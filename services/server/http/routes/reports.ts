import { exportReport, listReports, previewReport } from '@/lib/contract/reports';
import type { Context } from '../../context';
import { exportPdf } from '../../features/reports/export';
import { readFigures } from '../../features/reports/figures';
import { readReports } from '../../features/reports/records';
import type { Serve } from '../api';

export function reportsRoutes(serve: Serve, ctx: Context): void {
  serve(previewReport, ({ org, query }) => org.run((tx) => readFigures(tx, query, ctx.now())));
  serve(listReports, ({ org, query }) => org.run((tx) => readReports(tx, query)));
  serve(exportReport, async ({ org, user, body, reply }) => {
    const { fileName, pdf } = await exportPdf(ctx, { org, user }, body);
    reply.header('content-disposition', `attachment; filename="${fileName}"`);
    return pdf;
  });
}
