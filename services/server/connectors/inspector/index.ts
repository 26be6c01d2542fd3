import { BatchGetAccountStatusCommand, ListFindingsCommand } from '@aws-sdk/client-inspector2';
import { INTEGRATIONS } from '@/lib/domain/integrations';
import type { Io } from '../../net/io';
import { UpstreamError } from '../../net/upstream-error';
import type { Connection, Connector, ObservedPage } from '../connector';
import { runProbes } from '../failures';
import { failureOf, inspectorClient } from './client';
import { toPage } from './findings';

const declared = INTEGRATIONS.cloud;
const MODULE = { id: 'findings', label: 'Findings' };
const PAGE_SIZE = 100;

function inspectorApi(io: Io, connection: Connection) {
  const credentials = declared.credentials.parse(connection.credentials);
  const region = declared.region.parse(connection.region);
  const client = inspectorClient(io, credentials, region);
  const failed = (action: string) => (error: unknown) => {
    io.signal.throwIfAborted();
    throw failureOf(error, action, Object.values(credentials));
  };
  return {
    region,
    /** Where Inspector is off it lists nothing, which would look clean. So that is a failure. */
    async enabledAccount(): Promise<string> {
      const { accounts } = await client
        .send(new BatchGetAccountStatusCommand({}))
        .catch(failed('BatchGetAccountStatus'));
      const { accountId, state } = accounts?.[0] ?? {};
      if (!accountId) {
        throw new UpstreamError('bad-response', 'Amazon Inspector gave no status for the account');
      }
      if (state?.status === 'ENABLED') return accountId;
      throw new UpstreamError(
        'permission',
        `Amazon Inspector is off in ${region} (${state?.status?.toLowerCase() ?? 'no status'}). Activate it there, or choose the region where it runs.`,
      );
    },
    list: (maxResults: number, nextToken?: string) =>
      client.send(new ListFindingsCommand({ maxResults, nextToken })).catch(failed('ListFindings')),
  };
}

async function* readFindings(api: ReturnType<typeof inspectorApi>): AsyncGenerator<ObservedPage> {
  const followed = new Set<string>();
  let cursor: string | undefined;
  do {
    const { findings, nextToken } = await api.list(PAGE_SIZE, cursor);
    if (!findings || (nextToken && followed.has(nextToken))) {
      throw new UpstreamError('bad-response', 'Amazon Inspector broke off its list of findings');
    }
    yield toPage(findings);
    cursor = nextToken;
    if (cursor) followed.add(cursor);
  } while (cursor);
}

export const inspector: Connector = {
  tool: 'cloud',
  async test(io, connection) {
    const api = inspectorApi(io, connection);
    const probe = () => api.enabledAccount().then(() => api.list(1));
    return { region: api.region, checks: await runProbes([{ ...MODULE, probe }]) };
  },
  async open(io, connection) {
    const api = inspectorApi(io, connection);
    return {
      account: await api.enabledAccount(),
      region: api.region,
      modules: [
        { ...MODULE, provides: 'findings', incremental: false, read: () => readFindings(api) },
      ],
    };
  },
  covers: () => true,
};
