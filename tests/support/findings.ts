import { sql } from 'kysely';
import { expect } from 'vitest';
import { eraseCredentials } from '@/services/server/features/integrations/erase';
import { unlessOrgDeleted } from '@/services/server/features/orgs/each-org';
import type { ApiClient } from './api';
import { connect, syncOrg } from './integrations';
import type { TestServer } from './server';

export const EVERY_STATUS = 'status=open,in_progress,accepted,resolved&defaults=off';
export const NO_FLEET = {
  region: 'us-1',
  hosts: 0,
  findings: 0,
  programsPerHost: 0,
  detections: 0,
};

/** Each query lists the rows of a rollup that differ from a count of the findings themselves. */
const DIFFERENCES = {
  flaws: [
    `select id, s.status, s.n from flaws, lateral (values ('open', open), ('in_progress', in_progress),
      ('accepted', accepted), ('resolved', resolved)) s (status, n) where n <> 0`,
    `select flaw_id, status, count(*) from findings group by 1, 2`,
  ],
  assets: [
    `select subject, tool, asset_count from subject_assets`,
    `select named, tool, count(distinct asset_id) from findings join flaws on flaws.id = flaw_id,
      unnest(cve_ids || subject) named where status <> 'resolved' group by 1, 2`,
  ],
  badges: [
    `select cve_id from org_cve_matches where confidence = 'confirmed'`,
    `select subject from subject_assets where subject like 'CVE-%'`,
  ],
  days: [
    `select day, s.kind, sum(n) from finding_days, lateral (values ('new', first_seen), ('fixed', fixed),
      ('by_hand', by_hand), ('out_of_scope', out_of_scope)) s (kind, n) where n <> 0 group by 1, 2`,
    `select at::date, kind, count(*) from findings, lateral (values ('new', first_seen),
      (resolution, resolved_at)) s (kind, at) where kind is not null group by 1, 2`,
  ],
};

export function expectExactRollups({ ctx }: TestServer, orgId: string) {
  return ctx.db.withOrg(orgId, async (tx) => {
    for (const [name, [kept, counted]] of Object.entries(DIFFERENCES)) {
      const query = `((${kept}) except (${counted})) union all ((${counted}) except (${kept}))`;
      expect({ [name]: (await sql.raw(query).execute(tx.db)).rows }).toEqual({ [name]: [] });
    }
  });
}

/** What the API says of an organization, without what depends on its ids or on when it synced. */
export async function stateOf(client: ApiClient, path: string) {
  const findings = await client.all(`${path}/findings?${EVERY_STATUS}`);
  const groups = await client.all(`${path}/findings/groups`);
  const { takenAt: _, trend: __, ...fleet } = await client.get(`${path}/fleet`);
  return {
    findings: Object.fromEntries(
      findings.map(({ id: _, orgId: __, assetId: ___, lastSeen: ____, ...rest }) => [
        rest.externalId,
        rest,
      ]),
    ),
    groups: groups.map((g) => `${g.cveId ?? g.title} ${g.findingCount} ${g.assetCount}`).sort(),
    counts: await client.get(`${path}/findings/counts`),
    fleet,
  };
}

let orgs = 0;
const created: string[] = [];

/** Keeps the organizations of earlier tests from syncing again whenever the clock moves. */
export async function disconnectTestOrgs({ ctx }: TestServer) {
  for (const id of created.splice(0))
    await unlessOrgDeleted(() => ctx.db.withOrg(id, (tx) => eraseCredentials(tx)));
}

/** A new organization, with short ways to sync it and to read its findings. */
export async function testOrg(server: TestServer) {
  const email = `owner-${++orgs}@acme-test.dev`;
  const org = {
    ...(await server.createOrg(email)),
    /** Moves the clock, which outlasts the Owner's token. */
    async wait(ms: number) {
      server.clock.advance(ms);
      org.owner = await server.signIn(email);
    },
    connect: (tool: Parameters<typeof connect>[2], options?: Parameters<typeof connect>[3]) =>
      connect(server, org, tool, options),
    async sync() {
      await syncOrg(server, org);
      await expectExactRollups(server, org.id);
    },
    get: (path: string) => org.owner.get(org.path + path),
    list: (query = EVERY_STATUS) => org.owner.all(`${org.path}/findings?${query}`),
    /** The detail of the finding with this id in the tool. */
    async finding(externalId: string) {
      const row = (await org.list()).find((finding) => finding.externalId === externalId);
      return row && org.get(`/findings/${row.id}`);
    },
    async setStatus(externalId: string, status: string, note?: string) {
      const { id } = await org.finding(externalId);
      return org.owner.patch(`${org.path}/findings/${id}`, { status, note });
    },
    card: async (tool = 'endpoint') =>
      (await org.get('/integrations')).items.find((card: any) => card.tool === tool),
  };
  created.push(org.id);
  return org;
}

export type TestOrg = Awaited<ReturnType<typeof testOrg>>;
