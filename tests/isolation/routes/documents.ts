import { ask, last30Days, logoBody, picture } from '../../support/documents';
import type { Area, Row, Tenant } from '../area';

const question = ({ ids, marker }: Tenant) => ({
  contextType: 'finding',
  contextId: ids.findingId,
  message: `Write a brief on ${marker}-laptop`,
});

async function setLogo({ owner, path, account }: Tenant) {
  await owner.post(`${path}/logo`, await logoBody(picture(40 + account, 40).png()));
}

/** Chats are personal, so each caller is given one of their own. */
const ownChat = (params = {}): Row => ({
  access: 'member',
  calls: async (tenant, _, caller) => [
    { params: { chatId: (await ask(caller, tenant, question(tenant))).chatId, ...params } },
  ],
});

export const area: Area = {
  order: 2,
  async fill(tenant, { clock }) {
    const { owner, path, ids } = tenant;
    await setLogo(tenant);
    for (let twice = 0; twice < 2; twice++) {
      ids.chatId = (await ask(owner, tenant, question(tenant))).chatId;
      await owner.post(`${path}/reports`, last30Days(clock.now()));
    }
  },
  routes: {
    'POST /orgs/:id/ai/chat': {
      access: 'member',
      calls: (tenant, _, caller) => [
        { body: question(tenant) },
        { body: { contextType: 'cve', contextId: 'CVE-2099-0003', message: 'Write a brief' } },
        { body: { contextType: 'none', message: 'Write a brief' } },
        ...(caller === tenant.owner
          ? [{ body: { contextType: 'none', chatId: tenant.ids.chatId, message: 'Go on' } }]
          : []),
      ],
    },
    'GET /orgs/:id/ai/chats': { access: 'member' },
    'GET /orgs/:id/ai/chats/:chatId': ownChat(),
    'GET /orgs/:id/ai/chats/:chatId/sent/:turn': ownChat({ turn: '1' }),
    'DELETE /orgs/:id/ai/chats/:chatId': ownChat(),

    'GET /orgs/:id/reports': { access: 'director' },
    'GET /orgs/:id/reports/preview': {
      access: 'director',
      calls: (_, { clock }) => [{ query: last30Days(clock.now()) }],
    },
    'POST /orgs/:id/reports': {
      access: 'director',
      calls: (_, { clock }) => [{ body: { ...last30Days(clock.now()), sections: ['tiers'] } }],
    },

    'GET /orgs/:id/logo': { access: 'member' },
    'POST /orgs/:id/logo': { access: 'admin', calls: async () => [{ body: await logoBody() }] },
    'DELETE /orgs/:id/logo': { access: 'admin', restore: setLogo },
  },
};
