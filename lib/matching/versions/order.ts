/** Less, equal or greater; null when the two cannot be compared. Never guess an order. */
export type Order = -1 | 0 | 1 | null;
export type Comparator = (a: string, b: string) => Order;

export const isNumber = (text: string): boolean => /^\d+$/.test(text);

export function compareValues<Value extends string | number>(a: Value, b: Value): -1 | 0 | 1 {
  return a < b ? -1 : a > b ? 1 : 0;
}

/** Compares runs of digits of any length. A missing one is zero. */
export function compareNumbers(a = '', b = ''): -1 | 0 | 1 {
  const [left, right] = [a.replace(/^0+/, ''), b.replace(/^0+/, '')];
  return compareValues(left.length, right.length) || compareValues(left, right);
}

/** The first difference between two lists, in which the shorter is padded with undefined. */
export function compareLists<Item>(
  a: Item[],
  b: Item[],
  compare: (left: Item | undefined, right: Item | undefined) => Order,
): Order {
  for (let index = 0; index < Math.max(a.length, b.length); index++) {
    const order = compare(a[index], b[index]);
    if (order !== 0) return order;
  }
  return 0;
}

/** The numbers that a version starts with: [1, 2, 3] for "v1.2.3-beta". */
export function leadingNumbers(version: string): string[] {
  return /^v?(\d+(?:\.\d+)*)/i.exec(version)?.[1]?.split('.') ?? [];
}
