import type { ReactNode } from 'react';
import { AuditScreen } from '@/components/settings/audit-screen';
import { RequireRole } from '@/components/shell/screen';

export default function Audit(): ReactNode {
  return (
    <RequireRole needs="admin" title="Audit log">
      <AuditScreen />
    </RequireRole>
  );
}
