import type { ReactNode } from 'react';
import { Screen } from '@/components/shell/screen';

export default function Feed(): ReactNode {
  return (
    <Screen tab title="Feed">
      {null}
    </Screen>
  );
}
