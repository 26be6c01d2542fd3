import { randomUUID } from 'node:crypto';
import { addMember } from '../../support/members';
import type { Area, Tenant } from '../area';

const newcomer = ({ marker }: Tenant) => `${randomUUID()}@${marker}.dev`;

const invite = (tenant: Tenant) =>
  tenant.owner.post(`${tenant.path}/invitations`, { email: newcomer(tenant) });

export const area: Area = {
  order: 0,
  async fill(tenant, server) {
    tenant.ids.memberId = (await addMember(server, tenant, newcomer(tenant))).memberId;
    await invite(tenant);
    await invite(tenant);
  },
  routes: {
    'POST /orgs': { access: 'user', calls: () => [{ body: { name: 'One More' } }] },
    'GET /orgs/:id': { access: 'member' },
    'PATCH /orgs/:id': { access: 'admin', calls: () => [{ body: { accent: '#0f766e' } }] },
    'DELETE /orgs/:id': { access: 'owner', destructive: true },
    'GET /orgs/:id/members': {
      access: 'admin',
      calls: ({ marker }) => [{}, { query: { q: marker } }],
    },
    'PATCH /orgs/:id/members/:memberId': {
      access: 'admin',
      calls: ({ ids }) => [{ params: { memberId: ids.memberId }, body: { role: 'director' } }],
    },
    'DELETE /orgs/:id/members/:memberId': {
      access: 'admin',
      async calls(tenant, server) {
        const { memberId } = await addMember(server, tenant, newcomer(tenant));
        return [{ params: { memberId } }];
      },
    },
    'POST /orgs/:id/leave': { access: 'member', destructive: true, alsoAdmitted: [409] },
    'POST /orgs/:id/transfer': {
      access: 'owner',
      destructive: true,
      async calls(tenant, server) {
        const { memberId } = await addMember(server, tenant, newcomer(tenant));
        return [{ body: { memberId } }];
      },
    },
    'POST /orgs/:id/invitations': {
      access: 'admin',
      calls: () => [{ body: { email: `guest-${randomUUID().slice(0, 8)}@visitor-test.dev` } }],
    },
    'GET /orgs/:id/invitations': { access: 'admin' },
    'DELETE /orgs/:id/invitations/:invitationId': {
      access: 'admin',
      calls: async (tenant) => [{ params: { invitationId: (await invite(tenant)).id } }],
    },
    'GET /orgs/:id/audit': { access: 'admin' },
  },
};
