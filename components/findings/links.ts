import type { Href } from 'expo-router';
import type { Tool } from '@/lib/domain/vocabulary';

/** One tool's findings of a CVE, also those that its default view hides. `q` narrows them. */
export function cveFindingsHref(cveId: string, tool: Tool, q?: string): Href {
  const params = { key: cveId, tool, defaults: 'off', ...(q && { q }) };
  return { pathname: '/finding/group/[key]', params };
}
