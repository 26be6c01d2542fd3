import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { Integration, saveIntegration } from '@/lib/contract/integrations';
import type { Parsed } from '@/lib/contract/route';
import { INTEGRATIONS } from '@/lib/domain/integrations';
import type { Connection } from '../../connectors/connector';
import type { Context } from '../../context';
import { toJson } from '../../db/json';
import { ApiError } from '../../errors';
import { sealCredentials, UnreadableCredentialsError } from '../auth/secrets';
import { insertRows } from '../findings/sql';
import { breadthOf, connectionOf } from './connection';
import { changeCard, storedTool, type Target } from './manage';
import { updateIntegration } from './modules';
import { probe, recordProbe, refusalOf } from './probe';
import type { ToolState } from './state';

type Settings = Parsed<typeof saveIntegration, 'body'>;

/** Of a shorter value, 4 characters would give away too much. */
const SHORTEST_HINTED = 8;

function checked<T>(schema: z.ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const reasons = result.error.issues.map(({ message }) => message);
  throw new ApiError('invalid_request', [...new Set(reasons)].slice(0, 5).join('. '));
}

function savedCredentials(ctx: Context, stored: ToolState | undefined, typed: unknown) {
  try {
    return stored && connectionOf(ctx, stored).credentials;
  } catch (error) {
    if (!(error instanceof UnreadableCredentialsError)) throw error;
    if (typed) return undefined;
    throw new ApiError('invalid_request', error.message);
  }
}

/** Saves, tests and enables an integration, and syncs it at once. What is left out stays. */
export async function save(ctx: Context, target: Target, settings: Settings): Promise<Integration> {
  const { tool } = target;
  const declared = INTEGRATIONS[tool];
  const stored = await storedTool(ctx, target);
  const saved = savedCredentials(ctx, stored, settings.credentials);
  const connection: Connection = {
    credentials: checked<Connection['credentials']>(declared.credentials, {
      ...saved,
      ...settings.credentials,
    }),
    region: checked<string>(declared.region, settings.region ?? stored?.region),
    filters: checked<Connection['filters']>(declared.filters, settings.filters ?? stored?.filters),
  };
  const { credentials, region, filters } = connection;

  const isNewKey = region !== stored?.region || !isDeepStrictEqual(credentials, saved);
  const isNewScope = isNewKey || breadthOf(tool, filters) !== breadthOf(tool, stored.filters);
  const needsSync = isNewScope || stored.status !== 'ok' || settings.credentials !== undefined;
  const probed = needsSync ? await probe(ctx, target, () => connection) : null;

  // Saved credentials cannot be read back, so a slip must not cost the Admin a set that works.
  const refusal = probed && refusalOf(probed);
  if (refusal && isNewKey && saved && stored?.last_error === null) {
    const cause = refusal.replace(/\.$/, '');
    throw new ApiError('invalid_request', `${cause}. The saved credentials were kept.`);
  }

  return changeCard(ctx, target, async (tx, state) => {
    if (state?.revision !== stored?.revision)
      throw new ApiError('conflict', 'A colleague has just changed this integration. Try again.');
    if (!probed) {
      await updateIntegration(tx, tool, { filters: toJson(filters) });
      return 'Changed the filters of';
    }

    const hints = Object.entries(credentials).map(([name, value]) => [
      name,
      value.length < SHORTEST_HINTED ? '' : value.slice(-4),
    ]);
    const row = {
      tool,
      status: 'ok',
      region,
      filters,
      sealed_credentials: sealCredentials(ctx, target, credentials),
      last_four: Object.fromEntries(hints),
    };
    const replaced = Object.keys(row).map(
      (name) => sql`${sql.id(name)} = ${sql.id('excluded', name)}`,
    );
    await insertRows(
      tx,
      'integrations',
      [row],
      sql`on conflict (org_id, tool) do update set ${sql.join(replaced)},
        revision = integrations.revision + 1, requested = true, running_since = null`,
    );
    await recordProbe(tx, tool, state, probed, isNewScope);
    if (!stored) return 'Connected';
    return isNewKey ? 'Changed the credentials of' : 'Changed the settings of';
  });
}
