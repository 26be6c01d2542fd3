import assert from 'node:assert/strict';
import { DAY, shift } from '@/lib/domain/time';
import { sendDigest } from '@/services/server/features/notifications/digest';
import type { Area } from '../area';
import { forSharedCves } from './intel';

export const area: Area = {
  async fill({ owner, path, ids }) {
    const [item] = await owner.all(`${path}/inbox`);
    ids.inboxId = item.id;
    await owner.post(`${path}/inbox/read`, { ids: [item.id] });
    await owner.patch(`${path}/notifications`, { kevAdded: false });
  },
  async observe({ id, owner, path }, { ctx }, instant) {
    await sendDigest({ ...ctx, now: () => shift(instant, 7 * DAY) }, id);
    const [{ kind, body }] = await owner.all(`${path}/inbox`);
    assert.equal(kind, 'digest');
    await ctx.db.withOrg(id, async ({ db }) => {
      for (const table of ['sent_alerts', 'inbox_items'] as const)
        await db.deleteFrom(table).where('org_id', '=', id).where('kind', '=', 'digest').execute();
    });
    return body;
  },
  plant: [
    `insert into pending_recounts (org_id, cve_id) values (current_org(), 'CVE-2099-0002')`,
    `insert into mail_outbox (org_id, user_id, kind, title, body, cve_ids, created_at, due_at)
      select org_id, user_id, kind, title, body, cve_ids, now(), now() from inbox_items`,
  ],
  routes: {
    'GET /orgs/:id/cves/:cveId/assets': { access: 'member', calls: forSharedCves },
    'GET /orgs/:id/cves/:cveId/verdict': {
      access: 'member',
      calls: () => [...forSharedCves(), { params: { cveId: 'CVE-2099-0002' } }],
    },
    'GET /orgs/:id/impact': { access: 'member' },
    'GET /orgs/:id/impact/summary': { access: 'member' },
    'GET /orgs/:id/inbox': { access: 'member' },
    'GET /orgs/:id/inbox/unread': { access: 'member' },
    'POST /orgs/:id/inbox/read': {
      access: 'member',
      calls: ({ ids }) => [{ body: { ids: [ids.inboxId] } }, { body: { all: true } }],
      foreignStatus: 200,
    },
    'GET /orgs/:id/notifications': { access: 'member' },
    'PATCH /orgs/:id/notifications': {
      access: 'member',
      calls: () => [{ body: { zeroDay: false } }],
    },
  },
};
