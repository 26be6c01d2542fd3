import { useState, type ReactNode } from 'react';
import { Button, formatCount } from '@/components/ui';

const FEW = 5;

/** The first few of a list, and a button for the rest. Some CVEs have hundreds of products or links. */
export function FirstFew({ children }: { children: ReactNode[] }): ReactNode {
  const [all, setAll] = useState(false);
  if (all || children.length <= FEW + 1) return children;
  return (
    <>
      {children.slice(0, FEW)}
      <Button
        variant="plain"
        label={`Show all ${formatCount(children.length)}`}
        onPress={() => setAll(true)}
      />
    </>
  );
}
