import type { ReactNode } from 'react';
import { Screen } from '@/components/shell/screen';
import { AccentSection } from './accent-section';
import { LogoSection } from './logo-section';

export function BrandingScreen(): ReactNode {
  return (
    <Screen title="Branding">
      <LogoSection />
      <AccentSection />
    </Screen>
  );
}
