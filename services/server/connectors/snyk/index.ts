import { INTEGRATIONS } from '@/lib/domain/integrations';
import type { Io } from '../../net/io';
import type { Connection, Connector, Module } from '../connector';
import { runProbes, type Probe } from '../failures';
import { readRecords } from '../records';
import { snykApi, type SnykApi } from './api';
import { issue, toFinding } from './issues';
import { project, toProject, unlistedProject, type Project } from './projects';

const declared = INTEGRATIONS.code_scanner;

async function listProjects(api: SnykApi) {
  const byId = new Map<string, Project>();
  const rejected = [];
  for await (const records of api.read('projects')) {
    const read = readRecords(records, project, 'id');
    for (const record of read.items) byId.set(record.id, toProject(record));
    rejected.push(...read.rejected);
  }
  return { byId, rejected };
}

function modulesOf(api: SnykApi): (Module & Probe)[] {
  let listed: Awaited<ReturnType<typeof listProjects>> | undefined;
  return [
    {
      id: 'projects',
      label: 'Projects',
      provides: 'assets',
      incremental: false,
      probe: () => api.probe('projects'),
      async *read() {
        listed = await listProjects(api);
        const repositories = [...listed.byId.values()].map(({ repository }) => repository);
        const assets = new Map(repositories.map((asset) => [asset.externalId, asset]));
        yield { assets: [...assets.values()], rejected: listed.rejected };
      },
    },
    {
      id: 'issues',
      label: 'Issues',
      provides: 'findings',
      // Snyk does not promise that a new exploit or a deleted project moves `updated_at`.
      incremental: false,
      probe: () => api.probe('issues'),
      async *read() {
        // Without the projects every issue would move to a nameless asset, so their failure is ours.
        const { byId } = listed ?? (await listProjects(api));
        for await (const records of api.read('issues')) {
          const { items, rejected } = readRecords(records, issue, 'id');
          const findings = items.map((record) => {
            const { id } = record.relationships.scan_item.data;
            return toFinding(record, byId.get(id) ?? unlistedProject(id));
          });
          yield { findings, rejected };
        }
      },
    },
  ];
}

function sessionOf(io: Io, connection: Connection) {
  const credentials = declared.credentials.parse(connection.credentials);
  const region = declared.region.parse(connection.region);
  const orgId = credentials.orgId.toLowerCase();
  const modules = modulesOf(snykApi(io, { ...credentials, orgId }, region));
  return { account: orgId, region, modules };
}

export const snyk: Connector = {
  tool: 'code_scanner',
  async test(io, connection) {
    const { region, modules } = sessionOf(io, connection);
    return { region, checks: await runProbes(modules) };
  },
  open: async (io, connection) => sessionOf(io, connection),
  // Every severity is read; the filters only shape the default view.
  covers: () => true,
};
