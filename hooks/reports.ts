import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  exportReport,
  previewReport,
  type ReportFigures,
  type ReportRange,
} from '@/lib/contract/reports';
import type { ReportSection } from '@/lib/domain/report';
import { rangeText } from '@/lib/domain/report-text';
import { download } from '@/services/client/api';
import { shareFile } from '@/services/client/files';
import { mailFile } from '@/services/client/mail';
import { useOrg } from './org';
import { useOrgQuery } from './org-query';
import { useSession } from './session';

export function useReportPreview(
  range: ReportRange,
  enabled: boolean,
): UseQueryResult<ReportFigures> {
  return useOrgQuery(previewReport, { query: range }, { enabled });
}

type Export = ReportRange & { sections: ReportSection[]; via: 'share' | 'mail' };

/** Its data is what is left for the user to do, if anything. */
export function useExportReport(): UseMutationResult<string | null, Error, Export> {
  const { id, name } = useOrg();
  return useMutation({
    async mutationFn({ via, ...body }) {
      const file = await download(exportReport, { params: { id }, body });
      // One organization's report must not open under another.
      if (useSession.getState().orgId !== id) return null;
      if (via === 'share') return shareFile(file).then(() => null);
      const subject = `Security report: ${name}, ${rangeText(body)}`;
      return mailFile({ subject, body: 'The security report is attached.', file });
    },
  });
}
