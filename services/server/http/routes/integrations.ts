import {
  enableIntegration,
  listIntegrations,
  listToolStatuses,
  removeIntegration,
  saveIntegration,
  syncNow,
  testIntegration,
} from '@/lib/contract/integrations';
import type { Context } from '../../context';
import { readCards } from '../../features/integrations/cards';
import {
  remove,
  setEnabled,
  testConnection,
  type Target,
} from '../../features/integrations/manage';
import { save } from '../../features/integrations/save';
import { startSync } from '../../features/integrations/sync-now';
import type { OrgAccess } from '../access';
import type { Call, Serve } from '../api';

type AtCard = Pick<Call<typeof testIntegration>, 'org' | 'user' | 'params'>;

function targetOf({ org, user, params }: AtCard): Target {
  return { orgId: org.id, tool: params.tool, actor: user };
}

export function integrationsRoutes(serve: Serve, ctx: Context): void {
  const cards = (org: OrgAccess) => org.run((tx) => readCards(tx, ctx.now()));

  serve(listToolStatuses, async ({ org }) => ({
    items: (await cards(org)).map((card) => listToolStatuses.reply.shape.items.element.parse(card)),
    nextCursor: null,
  }));
  serve(listIntegrations, async ({ org }) => ({ items: await cards(org), nextCursor: null }));
  serve(saveIntegration, (call) => save(ctx, targetOf(call), call.body));
  serve(testIntegration, (call) => testConnection(ctx, targetOf(call)));
  serve(enableIntegration, (call) => setEnabled(ctx, targetOf(call), call.body.enabled));
  serve(removeIntegration, (call) => remove(ctx, targetOf(call)));
  serve(syncNow, ({ org }) => startSync(ctx, org.id));
}
