import { MAX_NAME_LENGTH } from './names';

const MOST_NAMED = 30;
const BRACKETED = /^([^()]+) \(([^()]+)\)$/;

/** The items of "iOS, iPadOS, and macOS" or "NG/MF". */
export function splitList(text: string): string[] {
  return text.split(/, and |, | and | & |\//, MOST_NAMED);
}

function abbreviates(short: string, long: string): boolean {
  if (!/^[A-Z]{3,6}$/.test(short)) return false;
  const initials = long.toUpperCase().match(/\b[A-Z]/g) ?? [];
  return initials.length > 1 && initials[0] === short[0] && initials.at(-1) === short.at(-1);
}

/** The other names that one name holds: the items of a list, or both halves of "Loom Hub Server (LHS)". */
export function namesWithin(product: string): string[] {
  const text = product.slice(0, MAX_NAME_LENGTH);
  const [, before = '', inside = ''] = BRACKETED.exec(text) ?? [];
  if (abbreviates(inside, before) || abbreviates(before, inside)) return [inside];
  // "Loom for Word and Excel" is one product, and "owner/repository" is no list.
  if (/ (for|on|with) |[(:]|^\S*$/i.test(text)) return [];
  const items = splitList(text);
  return items.length > 1 ? items : [];
}
