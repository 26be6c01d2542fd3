import type { Tool } from '@/lib/domain/vocabulary';
import { requestSyncs, syncKey } from '@/services/server/features/sync/schedule';
import { connectionTo } from '@/services/stand-in/demo';
import type { ApiClient } from './api';
import type { TestServer } from './server';

type Org = { id: string; path: string; owner: ApiClient };

/** Saves the credentials of one of the stand-in's accounts, and waits for the sync and what follows. */
export async function connect(
  server: TestServer,
  org: Org,
  tool: Tool,
  { tenant = 0, filters }: { tenant?: number; filters?: object } = {},
) {
  const connection = connectionTo(server.standIn, tool, tenant);
  await org.owner.put(`${org.path}/integrations/${tool}`, { ...connection, filters });
  await server.settle();
}

/** Syncs the organization's tools now, whatever the schedule, and waits for what follows. */
export async function syncOrg(server: TestServer, { id }: { id: string }) {
  const tools = await server.ctx.db.withOrg(id, requestSyncs);
  await server.ctx.queue.wake(
    'sync',
    tools.map((tool) => syncKey(id, tool)),
  );
  await server.settle();
}
