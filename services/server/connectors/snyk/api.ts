import { z } from 'zod';
import type { CredentialsOf, SnykRegion } from '@/lib/domain/integrations';
import { MINUTE } from '@/lib/domain/time';
import type { HttpResponse } from '../../net/http-response';
import type { Io } from '../../net/io';
import { failureOfStatus, UpstreamError } from '../../net/upstream-error';
import { quote } from '../failures';
import { lenient, text } from '../records';

const HOSTS: Record<SnykRegion, string> = {
  'us-01': 'api.snyk.io',
  'us-02': 'api.us.snyk.io',
  'eu-01': 'api.eu.snyk.io',
  'au-01': 'api.au.snyk.io',
};
/** The release that reports exploit maturity. */
const VERSION = '2024-10-15';
const MAX_REPLY_BYTES = 32 * 2 ** 20;
const PAGE_SIZE = 100;
const SMALLEST_PAGE = 10;

const LISTS = {
  projects: { query: { expand: 'target' }, permission: 'org.project.read' },
  issues: { query: {}, permission: 'org.project.snapshot.read' },
};
type ListName = keyof typeof LISTS;

const link = z.union([z.string(), z.object({ href: z.string() }).transform(({ href }) => href)]);
const page = z.object({
  data: z.array(z.unknown()),
  links: z.object({ next: link.nullish() }).nullish(),
});
const errorBody = z.object({ errors: lenient(z.array(z.object({ detail: text }))) });

export type SnykApi = {
  probe(list: ListName): Promise<unknown>;
  read(list: ListName): AsyncGenerator<unknown[]>;
};

export function snykApi(
  io: Io,
  { token, orgId }: CredentialsOf<'code_scanner'>,
  region: SnykRegion,
): SnykApi {
  async function refusal(response: HttpResponse, list: ListName): Promise<UpstreamError> {
    const { status } = response;
    const body = errorBody.safeParse(await response.json().catch(() => null)).data;
    const detail = quote(body?.errors?.[0]?.detail ?? '', [token, orgId]);
    if (status === 401) {
      return new UpstreamError(
        'auth',
        `Snyk did not accept the token in ${region}. Check the token and the region.`,
      );
    }
    if (status === 403) {
      return new UpstreamError(
        'permission',
        `The token lacks the permission "${LISTS[list].permission}" in this organization, or your Snyk plan has no API access.`,
      );
    }
    if (status === 404 || (status === 400 && /org_id|uuid/i.test(detail))) {
      return new UpstreamError(
        'auth',
        "Snyk knows no such organization for this token. Enter the ID from the organization's Settings, not its name.",
      );
    }
    const words = detail ? `: ${detail}` : '';
    return new UpstreamError(failureOfStatus(status), `Snyk answered ${status}${words}`);
  }

  async function get(list: ListName, limit: number, cursor?: string) {
    const query = new URLSearchParams({
      version: VERSION,
      limit: String(limit),
      ...LISTS[list].query,
      ...(cursor && { starting_after: cursor }),
    });
    const response = await io.http.request({
      url: `https://${HOSTS[region]}/rest/orgs/${encodeURIComponent(orgId)}/${list}?${query}`,
      headers: { accept: 'application/vnd.api+json' },
      secretHeaders: { authorization: `token ${token}` },
      redirect: 'manual',
      maxBytes: MAX_REPLY_BYTES,
      timeoutMs: MINUTE,
      // Snyk goes on refusing until the client has paused for a minute.
      retryDelayMs: (reply) =>
        reply.status === 429 && !reply.header('retry-after') ? MINUTE : undefined,
      signal: io.signal,
    });
    if (response.status !== 200) throw await refusal(response, list);
    const { data } = page.safeParse(await response.json());
    if (!data) throw new UpstreamError('bad-response', `Snyk's reply holds no list of ${list}`);
    return data;
  }

  return {
    probe: (list) => get(list, SMALLEST_PAGE),
    async *read(list) {
      const followed = new Set<string>();
      for (let cursor: string | undefined; ;) {
        const { data, links } = await get(list, PAGE_SIZE, cursor);
        yield data;
        if (!links?.next) return;
        // The link's path varies, and the token must stay on our host: only its cursor is taken.
        cursor = new URLSearchParams(links.next.split('?')[1]).get('starting_after') ?? '';
        if (!cursor || followed.has(cursor)) {
          throw new UpstreamError('bad-response', `Snyk's link to more ${list} leads nowhere new`);
        }
        followed.add(cursor);
      }
    },
  };
}
