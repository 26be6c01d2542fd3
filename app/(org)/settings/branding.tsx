import type { ReactNode } from 'react';
import { BrandingScreen } from '@/components/branding/branding-screen';
import { RequireRole } from '@/components/shell/screen';

export default function Branding(): ReactNode {
  return (
    <RequireRole needs="admin" title="Branding">
      <BrandingScreen />
    </RequireRole>
  );
}
