import { randomUUID } from 'node:crypto';
import { printedCode } from '../../support/api';
import type { Area, Row } from '../area';

const invitationToCaller: Row = {
  access: 'user',
  async calls({ marker }, server, caller) {
    const { user } = await caller.get('/me');
    const host = await server.createOrg(`${randomUUID()}@${marker}.dev`);
    const { id } = await host.owner.post(`${host.path}/invitations`, { email: user.email });
    return [{ params: { invitationId: id } }];
  },
};

const someone = () => `${randomUUID()}@visitor-test.dev`;

const withRefreshToken: Row = {
  access: 'public',
  async calls(_, server) {
    const { tokens } = await server.signIn(someone());
    return [{ body: { refreshToken: tokens.refreshToken } }];
  },
};

export const area: Area = {
  routes: {
    'GET /health': { access: 'public' },
    'POST /auth/code': { access: 'public', calls: () => [{ body: { email: someone() } }] },
    'POST /auth/verify': {
      access: 'public',
      async calls(_, server) {
        const email = someone();
        await server.anonymous.post('/auth/code', { email });
        return [{ body: { email, code: printedCode(server.printed, email) } }];
      },
    },
    'POST /auth/refresh': withRefreshToken,
    'POST /auth/logout': withRefreshToken,
    'GET /me': { access: 'user' },
    'PATCH /me': { access: 'user', calls: () => [{ body: { displayName: null } }] },
    'POST /me/push-tokens': { access: 'user', calls: () => [{ body: { token: randomUUID() } }] },
    'POST /me/invitations/:invitationId/accept': invitationToCaller,
    'POST /me/invitations/:invitationId/decline': invitationToCaller,
  },
};
