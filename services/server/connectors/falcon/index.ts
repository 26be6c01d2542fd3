import { createHash } from 'node:crypto';
import { INTEGRATIONS } from '@/lib/domain/integrations';
import type { Io } from '../../net/io';
import type { Connection, Connector } from '../connector';
import { runProbes } from '../failures';
import { connect } from './api';
import { detections } from './detections';
import { discover } from './discover';
import { hosts } from './hosts';
import { sensorBuilds } from './sensor-builds';
import { spotlight } from './spotlight';

const declared = INTEGRATIONS.endpoint;

async function signIn(io: Io, connection: Connection) {
  const credentials = declared.credentials.parse(connection.credentials);
  const scope = declared.filters.parse(connection.filters).spotlight;
  const api = await connect(io, credentials, declared.region.parse(connection.region));
  return {
    api,
    // No read scope names the tenant, and a parent's records carry its children's ids. An API
    // client belongs to one tenant, so it stands for it.
    account: createHash('sha256').update(credentials.clientId).digest('hex').slice(0, 16),
    modules: [hosts(api), sensorBuilds(api), detections(api), spotlight(api, scope), discover(api)],
  };
}

export const falcon: Connector = {
  tool: 'endpoint',
  async test(io, connection) {
    const { api, modules } = await signIn(io, connection);
    const checks = await runProbes(modules);
    return { region: api.region(), checks };
  },
  async open(io, connection) {
    const { api, account, modules } = await signIn(io, connection);
    return { account, region: api.region(), modules };
  },
  covers(filters, { severity, watched }) {
    const scope = declared.filters.parse(filters).spotlight;
    if (watched || scope === 'all') return true;
    return scope === 'critical_high' && (severity === 'critical' || severity === 'high');
  },
};
