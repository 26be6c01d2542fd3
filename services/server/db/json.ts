const UNSTORABLE = /\\u0000|\\ud[89a-f][0-9a-f]{2}|\\\\/g;

/** JSON that PostgreSQL accepts: it refuses NUL and half a surrogate pair, so those are dropped. */
export function toJson(value: unknown): string {
  const json = JSON.stringify(value);
  if (!json.includes('\\u')) return json;
  // An escaped backslash is matched too, so that the text after it is not taken for an escape.
  return json.replace(UNSTORABLE, (escape) => (escape === '\\\\' ? escape : ''));
}
