import { Refusal } from '../vendors';

export type Wire = Record<string, unknown>;
export type Filter = (record: Wire) => boolean;

/** The fields that a list can be filtered by, each with its path in a record. */
export type Fields = Record<string, string>;

const VALUE = String.raw`'[^'*]*'|true|false|null`;
const TERM = new RegExp(
  String.raw`^([\w.]+):(!|>=|<=|>|<)?(${VALUE}|\[(?:${VALUE})(?:,(?:${VALUE}))*\])$`,
);
const RANGES: Record<string, (difference: number) => boolean> = {
  '>=': (difference) => difference >= 0,
  '<=': (difference) => difference <= 0,
  '>': (difference) => difference > 0,
  '<': (difference) => difference < 0,
};

function parseTerm(term: string, fields: Fields): Filter {
  const [, field = '', operator = '', written = ''] = TERM.exec(term) ?? [];
  const path = fields[field]?.split('.');
  if (!path) throw new Refusal(400, `Invalid filter: ${term}`);
  const valueOf = (record: Wire) =>
    path.reduce<unknown>((value, key) => (value as Wire | undefined)?.[key], record);
  const values = [JSON.parse(written.replaceAll("'", '"'))].flat();

  const inRange = RANGES[operator];
  if (inRange) {
    const bound = Date.parse(values[0]);
    if (Number.isNaN(bound)) throw new Refusal(400, `Invalid time in filter: ${term}`);
    return (record) => inRange(Date.parse(String(valueOf(record))) - bound);
  }
  const wanted = new Set(values);
  return (record) => wanted.has(valueOf(record) ?? null) !== (operator === '!');
}

/** The part of Falcon's query language that joins terms with `+`. Anything else is refused. */
export function parseFilter(filter: string, fields: Fields): Filter {
  const terms = filter.split('+').map((term) => parseTerm(term, fields));
  return (record) => terms.every((term) => term(record));
}
