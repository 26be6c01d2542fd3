import type { Connection, Connector, ReadRequest } from '@/services/server/connectors/connector';
import type { Io } from '@/services/server/net/io';
import { collect } from './upstream';

/** Opens a session and reads one module to its end, with the pages joined. */
export async function readModule(
  connector: Connector,
  io: Io,
  connection: Omit<Connection, 'filters'> & Partial<Connection>,
  id: string,
  request: Partial<ReadRequest> = {},
) {
  const { modules } = await connector.open(io, { filters: {}, ...connection });
  const module = modules.find((candidate) => candidate.id === id)!;
  const pages = await collect(
    module.read({ since: null, watchlist: [], newlyWatched: [], ...request }),
  );
  return {
    pages,
    assets: pages.flatMap((page) => page.assets ?? []),
    findings: pages.flatMap((page) => page.findings ?? []),
    software: pages.flatMap((page) => page.software ?? []),
    sensorBuilds: pages.flatMap((page) => page.sensorBuilds ?? []),
    rejected: pages.flatMap((page) => page.rejected ?? []),
  };
}
