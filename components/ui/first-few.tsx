import { useState, type ReactNode } from 'react';
import { Button } from './button';
import { formatCount } from './format';

/** The first few of a list, and the button that shows the rest. It never hides just one. */
export function useFirstFew<Item>(items: Item[], few = 5): [shown: Item[], showAll: ReactNode] {
  const [all, setAll] = useState(false);
  if (all || items.length <= few + 1) return [items, null];
  const label = `Show all ${formatCount(items.length)}`;
  return [
    items.slice(0, few),
    <Button key="all" variant="plain" label={label} onPress={() => setAll(true)} />,
  ];
}

/** Some CVEs have hundreds of products or links. */
export function FirstFew({ few, children }: { few?: number; children: ReactNode[] }): ReactNode {
  const [shown, showAll] = useFirstFew(children, few);
  return [...shown, showAll];
}
