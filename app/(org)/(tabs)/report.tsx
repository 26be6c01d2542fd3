import type { ReactNode } from 'react';
import { Screen } from '@/components/shell/screen';

export default function Report(): ReactNode {
  return (
    <Screen tab title="Report">
      {null}
    </Screen>
  );
}
