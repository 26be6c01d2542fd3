import { TOOLS } from '@/lib/domain/vocabulary';
import { connect } from '../../support/integrations';
import type { Area, Row } from '../area';

const reconnect: Row['restore'] = (tenant, server) =>
  connect(server, tenant, 'cloud', { tenant: tenant.account });

const cloud = { params: { tool: 'cloud' } };

const filtered: Row = {
  access: 'member',
  calls: ({ ids, marker }) => [
    {},
    { query: { tool: 'code_scanner' } },
    { query: { q: marker } },
    { query: { q: 'CVE-2099-0003' } },
    { query: { group: 'CVE-2099-0003' } },
    { query: { assetId: ids.assetId } },
  ],
  foreignStatus: 200,
};

export const area: Area = {
  order: 0,
  async fill(tenant, server) {
    const { owner, path, marker, ids } = tenant;
    const falcon = server.standIn.falcon.tenant(tenant.account);
    const host = `${marker}-laptop`;
    if (!falcon.hostnames().includes(host)) {
      falcon.addHost(host);
      falcon.addFinding(host, 'CVE-2099-0003');
    }
    for (const tool of TOOLS) await connect(server, tenant, tool, { tenant: tenant.account });

    const [finding] = await owner.all(`${path}/findings?q=${host}`);
    await owner.patch(`${path}/findings/${finding.id}`, { status: 'in_progress', note: marker });
    Object.assign(ids, { findingId: finding.id, assetId: finding.assetId });
  },
  routes: {
    'GET /orgs/:id/tools': { access: 'member' },
    'GET /orgs/:id/integrations': { access: 'admin' },
    'PUT /orgs/:id/integrations/:tool': {
      access: 'admin',
      calls: (tenant, server) => [
        {
          ...cloud,
          body: { ...server.standIn.inspector.tenant(tenant.account).connection, filters: {} },
        },
      ],
      restore: reconnect,
    },
    'POST /orgs/:id/integrations/:tool/test': { access: 'admin', calls: () => [cloud] },
    'PATCH /orgs/:id/integrations/:tool': {
      access: 'admin',
      calls: () => [{ ...cloud, body: { enabled: false } }],
      restore: reconnect,
    },
    'DELETE /orgs/:id/integrations/:tool': {
      access: 'admin',
      calls: () => [cloud],
      restore: reconnect,
    },
    'POST /orgs/:id/sync': { access: 'admin', alsoAdmitted: [429] },

    'GET /orgs/:id/findings': filtered,
    'GET /orgs/:id/findings/counts': filtered,
    'GET /orgs/:id/findings/groups': filtered,
    'GET /orgs/:id/findings/export': { ...filtered, audited: true },
    'GET /orgs/:id/findings/:fid': {
      access: 'member',
      calls: ({ ids }) => [{ params: { fid: ids.findingId } }],
    },
    'PATCH /orgs/:id/findings/:fid': {
      access: 'member',
      calls: ({ ids }) => [
        { params: { fid: ids.findingId }, body: { status: 'accepted', note: 'Known' } },
      ],
    },
    'PATCH /orgs/:id/findings/groups/:key': {
      access: 'member',
      calls: ({ ids }) =>
        [{}, { assetId: ids.assetId }].map((query) => ({
          params: { key: 'CVE-2099-0003' },
          query,
          body: { status: 'in_progress', note: 'Patching' },
        })),
      foreignStatus: 200,
    },

    'GET /orgs/:id/fleet': { access: 'member' },
    'GET /orgs/:id/fleet/hosts': {
      access: 'member',
      calls: ({ marker }) => [{}, { query: { q: marker } }],
    },
    'GET /orgs/:id/fleet/hosts/:assetId': {
      access: 'member',
      calls: ({ ids }) => [{ params: { assetId: ids.assetId } }],
    },
  },
};
