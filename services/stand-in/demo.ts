import { TOOLS, type Tool } from '@/lib/domain/vocabulary';
import type { StandIn } from './server';

export const DEMO_ORGS = [
  {
    name: 'Acme Test',
    domain: 'acme-test.dev',
    accent: '#2563eb',
    roles: ['owner', 'admin', 'director', 'member'],
  },
  { name: 'Borealis Test', domain: 'borealis-test.dev', accent: '#0f766e', roles: ['owner'] },
] as const;

const VENDORS = { endpoint: 'falcon', code_scanner: 'snyk', cloud: 'inspector' } as const;

/** What an Admin enters to connect `tool` to one of the stand-in's accounts. */
export function connectionTo(
  standIn: StandIn,
  tool: Tool,
  tenant = 0,
): { region: string; credentials: object } {
  return standIn[VENDORS[tool]].tenant(tenant).connection;
}

type Listed = { id: string };
type Me = { orgs: Listed[]; invitations: Listed[] };
type Call = <Reply>(method: string, path: string, body?: object) => Promise<Reply>;

function caller(url: string, token = ''): Call {
  return async <Reply>(method: string, path: string, body?: object) => {
    const response = await fetch(url + path, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        ...(body && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${path}: ${await response.text()}`);
    return (await response.json()) as Reply;
  };
}

/**
 * Creates the organizations through the API as their Owners would, reading the sign-in codes from
 * what the server has `printed`. An organization from an earlier run is left as it is.
 */
export async function seedDemo(url: string, standIn: StandIn, printed: string[]): Promise<void> {
  async function signIn(email: string): Promise<Call> {
    await caller(url)('POST', '/auth/code', { email });
    const code = printed.findLast((line) => line.includes(` ${email}: `))?.slice(-6);
    const { accessToken } = await caller(url)<{ accessToken: string }>('POST', '/auth/verify', {
      email,
      code,
    });
    return caller(url, accessToken);
  }

  for (const [tenant, { name, domain, accent, roles }] of DEMO_ORGS.entries()) {
    const owner = await signIn(`owner@${domain}`);
    if ((await owner<Me>('GET', '/me')).orgs.length > 0) continue;
    const path = `/orgs/${(await owner<Listed>('POST', '/orgs', { name, domain })).id}`;
    await owner('PATCH', path, { accent });

    const guests = tenant === 0 ? [] : [{ email: `owner@${DEMO_ORGS[0].domain}`, role: 'member' }];
    const staff = roles.slice(1).map((role) => ({ email: `${role}@${domain}`, role }));
    for (const invitation of [...staff, ...guests]) {
      await owner('POST', `${path}/invitations`, invitation);
      const invited = await signIn(invitation.email);
      for (const { id } of (await invited<Me>('GET', '/me')).invitations) {
        await invited('POST', `/me/invitations/${id}/accept`);
      }
    }
    for (const tool of TOOLS)
      await owner('PUT', `${path}/integrations/${tool}`, connectionTo(standIn, tool, tenant));
  }
}
