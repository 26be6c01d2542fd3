import { foldDashes, parseCveId } from '@/lib/domain/cve-id';

const CVE_MENTION = /CVE[\s_-]{0,3}\d{4}[\s_-]{1,3}\d{4,19}/i;

/** The first CVE that a question names, however its id is typed. */
export function cveNamedIn(text: string): string | null {
  return parseCveId(CVE_MENTION.exec(foldDashes(text))?.[0] ?? '');
}
