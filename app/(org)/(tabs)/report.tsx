import type { ReactNode } from 'react';
import { ReportScreen } from '@/components/report/report-screen';
import { RequireRole } from '@/components/shell/screen';

export default function Report(): ReactNode {
  return (
    <RequireRole tab needs="director" title="Report">
      <ReportScreen />
    </RequireRole>
  );
}
