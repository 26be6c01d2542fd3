import { SEVERITIES, type Tool } from '@/lib/domain/vocabulary';
import type { Connection } from '../../connectors/connector';
import { CONNECTORS } from '../../connectors/registry';
import type { Context } from '../../context';
import { UpstreamError } from '../../net/upstream-error';
import { openCredentials, UnreadableCredentialsError } from '../auth/secrets';
import type { Failure } from './modules';
import type { IntegrationRow } from './state';

export function connectionOf(ctx: Context, row: IntegrationRow): Connection {
  const owner = { orgId: row.org_id, tool: row.tool };
  return {
    region: row.region,
    filters: row.filters,
    credentials: openCredentials(ctx, owner, row.sealed_credentials ?? ''),
  };
}

/** Null for an error that is ours, and not the tool's or the credentials'. */
export function failureOf(error: unknown): Failure | null {
  if (error instanceof UnreadableCredentialsError) return { kind: 'auth', message: error.message };
  return error instanceof UpstreamError ? { kind: error.kind, message: error.message } : null;
}

/** The severities that a read holds apart from the watchlist. Filters that only shape a view have no say. */
export function breadthOf(tool: Tool, filters: Connection['filters']): string {
  const isRead = (severity: (typeof SEVERITIES)[number]) =>
    CONNECTORS[tool].covers(filters, { severity, watched: false });
  return SEVERITIES.filter(isRead).join();
}

export function followsWatchlist(tool: Tool, filters: Connection['filters']): boolean {
  return !CONNECTORS[tool].covers(filters, { severity: null, watched: false });
}
