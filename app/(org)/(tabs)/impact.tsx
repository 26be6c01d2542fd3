import type { ReactNode } from 'react';
import { Screen } from '@/components/shell/screen';

export default function Impact(): ReactNode {
  return (
    <Screen tab title="Impact">
      {null}
    </Screen>
  );
}
