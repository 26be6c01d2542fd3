/** The fields of a CPE name that matching reads, unescaped. "Any" and "not applicable" are ''. */
export type Cpe = {
  /** `a` for an application, `o` for an operating system, `h` for hardware. */
  part: string;
  vendor: string;
  product: string;
  version: string;
  update: string;
  swEdition: string;
  targetSw: string;
};

const FORMATTED = 'cpe:2.3:';
const URI = 'cpe:/';

function formattedFields(text: string): string[] {
  if (!text.includes('\\')) return text.split(':');
  const fields = [''];
  for (let at = 0; at < text.length; at++) {
    if (text[at] === ':') fields.push('');
    else fields[fields.length - 1] += text.charAt(text[at] === '\\' ? ++at : at);
  }
  return fields;
}

function uriFields(text: string): string[] {
  const unescape = (_: string, hex: string) => String.fromCharCode(parseInt(hex, 16));
  return text.split(':').map((field) => field.replace(/%([0-9a-f]{2})/g, unescape));
}

/** Reads a CPE 2.3 name or the older URI form; null when it is neither or names no product. */
export function parseCpe(name: string): Cpe | null {
  const text = name.trim().toLowerCase();
  let fields: string[] = [];
  if (text.startsWith(FORMATTED)) fields = formattedFields(text.slice(FORMATTED.length));
  else if (text.startsWith(URI)) fields = uriFields(text.slice(URI.length));
  const field = (index: number) => {
    const value = fields[index] ?? '';
    return value === '*' || value === '-' ? '' : value;
  };
  if (!field(2)) return null;
  return {
    part: field(0),
    vendor: field(1),
    product: field(2),
    version: field(3),
    update: field(4),
    swEdition: field(7),
    targetSw: field(8),
  };
}
