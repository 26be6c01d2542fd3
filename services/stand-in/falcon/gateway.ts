import { randomBytes } from 'node:crypto';
import { MINUTE, SECOND } from '@/lib/domain/time';
import { Refusal } from '../vendors';
import type { World } from '../world';
import type { Scope } from './lists';
import type { FalconTenant } from './tenant';

export const API_HOSTS: Record<string, string> = {
  'us-1': 'api.crowdstrike.com',
  'us-2': 'api.us-2.crowdstrike.com',
  'us-3': 'api.us-3.crowdstrike.com',
  'eu-1': 'api.eu-1.crowdstrike.com',
  'us-gov-1': 'api.laggar.gcw.crowdstrike.com',
  'us-gov-2': 'api.us-gov-2.crowdstrike.mil',
};

const TOKEN_SECONDS = 1799;
const CURSOR_MS = 2 * MINUTE;

export class WrongRegion extends Error {
  constructor(readonly region: string) {
    super(`The tenant is in ${region}`);
  }
}

/** Things handed out under a random name, for a time. */
class Expiring<T> {
  private readonly entries = new Map<string, { value: T; until: number }>();

  constructor(
    private readonly world: World,
    private readonly lifeMs: number,
  ) {}

  /** Names hold `+`, `/` and `=`, as Falcon's do, so they must be encoded in an address. */
  issue(value: T, name = `+/${randomBytes(16).toString('base64')}`): string {
    const now = this.world.now().getTime();
    for (const [old, { until }] of this.entries) {
      if (until > now) break;
      this.entries.delete(old);
    }
    this.entries.set(name, { value, until: now + this.lifeMs });
    return name;
  }

  get(name: string): T | undefined {
    const entry = this.entries.get(name);
    return entry && entry.until > this.world.now().getTime() ? entry.value : undefined;
  }

  clear(): void {
    this.entries.clear();
  }
}

/** Tokens, regions, scopes and cursors: what stands before every endpoint. */
export class Gateway {
  readonly tokens: Expiring<FalconTenant>;
  readonly cursors: Expiring<{ query: string; state: unknown }>;

  constructor(
    world: World,
    private readonly tenants: FalconTenant[],
  ) {
    this.tokens = new Expiring(world, TOKEN_SECONDS * SECOND);
    this.cursors = new Expiring(world, CURSOR_MS);
  }

  signIn(region: string, form: URLSearchParams): object {
    const id = form.get('client_id');
    const tenant = this.tenants.find(({ connection }) => connection.credentials.clientId === id);
    const home = tenant?.connection.region ?? '';
    // A government cloud and the others know nothing of each other's clients.
    if (!tenant || (home !== region && `${home}${region}`.includes('gov'))) {
      throw new Refusal(400, `Failed to generate access token for clientID=${id}.`);
    }
    if (home !== region) throw new WrongRegion(home);
    if (form.get('client_secret') !== tenant.connection.credentials.clientSecret) {
      throw new Refusal(403, 'Failed to issue access token - Not Authorized');
    }
    const access_token = this.tokens.issue(tenant);
    return { access_token, token_type: 'bearer', expires_in: TOKEN_SECONDS };
  }

  admit(region: string, authorization: string | undefined, scope: Scope): FalconTenant {
    const tenant = this.tokens.get(/^Bearer (.+)$/i.exec(authorization ?? '')?.[1] ?? '');
    if (!tenant) throw new Refusal(401, 'access denied, invalid bearer token');
    if (tenant.connection.region !== region) throw new WrongRegion(tenant.connection.region);
    const status = tenant.denied.get(scope);
    if (status) throw new Refusal(status, 'access denied, authorization failed');
    return tenant;
  }

  /** What was stored under a cursor, which holds only for the query that it was issued for. */
  resume<State>(cursor: string, query: string): State {
    const entry = this.cursors.get(cursor);
    if (!entry) throw new Refusal(404, "Search context expired, 'after' key no longer valid");
    if (entry.query !== query) throw new Refusal(400, 'The cursor belongs to another query');
    return entry.state as State;
  }
}
