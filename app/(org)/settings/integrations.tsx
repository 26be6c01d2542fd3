import type { ReactNode } from 'react';
import { IntegrationsScreen } from '@/components/integrations/integrations-screen';
import { RequireRole } from '@/components/shell/screen';

export default function Integrations(): ReactNode {
  return (
    <RequireRole needs="admin" title="Integrations">
      <IntegrationsScreen />
    </RequireRole>
  );
}
