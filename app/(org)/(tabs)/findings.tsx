import type { ReactNode } from 'react';
import { Screen } from '@/components/shell/screen';

export default function Findings(): ReactNode {
  return (
    <Screen tab title="Findings">
      {null}
    </Screen>
  );
}
