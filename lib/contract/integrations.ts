import { z } from 'zod';
import { TOOLS } from '../domain/vocabulary';
import { instant, orgParams, pageOf } from './common';
import { route } from './route';

export const tool = z.enum(TOOLS, `must be one of ${TOOLS.join(', ')}`);
const toolParams = orgParams.extend({ tool });

const integrationStatus = z.enum(['unconfigured', 'ok', 'failing', 'disabled']);
export type IntegrationStatus = z.infer<typeof integrationStatus>;

/** `unavailable`: not licensed or not permitted, which does not fail the integration. */
const moduleStatus = z.enum(['pending', 'ok', 'unavailable', 'failing']);
export type ModuleStatus = z.infer<typeof moduleStatus>;

const syncProgress = z.object({
  /** The module being read; null while the sync waits its turn or signs in. */
  label: z.string().nullable(),
  step: z.number(),
  steps: z.number(),
  read: z.number(),
  total: z.number().nullable(),
});
export type SyncProgress = z.infer<typeof syncProgress>;

const toolStatus = z.object({
  tool,
  status: integrationStatus,
  lastSyncAt: instant.nullable(),
  lastError: z.string().nullable(),
  /** Whether any of its findings may be out of date. */
  stale: z.boolean(),
  /** Null unless a sync is waiting or under way. */
  progress: syncProgress.nullable(),
  nextSyncAt: instant.nullable(),
  filters: z.record(z.string(), z.unknown()),
  modules: z.array(
    z.object({
      id: z.string(),
      label: z.string(),
      /** Null until the first sync. */
      provides: z.enum(['assets', 'findings', 'software', 'sensorBuilds']).nullable(),
      status: moduleStatus,
      error: z.string().nullable(),
      lastReadAt: instant.nullable(),
      /** Records of the last read that could not be understood. */
      rejected: z.number(),
    }),
  ),
});
export type ToolStatus = z.infer<typeof toolStatus>;

const integration = toolStatus.extend({
  region: z.string().nullable(),
  /** The last 4 characters of each credential, by field name. */
  lastFour: z.record(z.string(), z.string()),
  /** Null when "Sync now" is allowed. */
  syncAllowedAt: instant.nullable(),
});
export type Integration = z.infer<typeof integration>;

export const listToolStatuses = route({
  method: 'GET',
  path: '/orgs/:id/tools',
  summary: 'Whether each of the three tools is connected, and how fresh its data is',
  access: 'member',
  params: orgParams,
  reply: pageOf(toolStatus),
});

export const listIntegrations = route({
  method: 'GET',
  path: '/orgs/:id/integrations',
  summary: 'The three integration cards',
  access: 'admin',
  params: orgParams,
  reply: pageOf(integration),
});

export const saveIntegration = route({
  method: 'PUT',
  path: '/orgs/:id/integrations/:tool',
  summary:
    'Save, test and enable an integration. What is left out stays as it is. Credentials that the tool refuses never replace working ones',
  access: 'admin',
  params: toolParams,
  body: z.object({
    region: z.string().max(100).optional(),
    credentials: z.record(z.string(), z.unknown()).optional(),
    filters: z.record(z.string(), z.unknown()).optional(),
  }),
  reply: integration,
});

export const testIntegration = route({
  method: 'POST',
  path: '/orgs/:id/integrations/:tool/test',
  summary: 'Probe each module with the saved credentials. The result is in the card',
  access: 'admin',
  params: toolParams,
  reply: integration,
});

export const enableIntegration = route({
  method: 'PATCH',
  path: '/orgs/:id/integrations/:tool',
  summary: 'Disable or enable an integration. Its findings stay, marked stale',
  access: 'admin',
  params: toolParams,
  body: z.object({ enabled: z.boolean() }),
  reply: integration,
});

export const removeIntegration = route({
  method: 'DELETE',
  path: '/orgs/:id/integrations/:tool',
  summary: 'Erase the credentials, and close its findings as out of scope',
  access: 'admin',
  params: toolParams,
});

export const syncNow = route({
  method: 'POST',
  path: '/orgs/:id/sync',
  summary: 'Start a sync of every enabled integration, at most once in 5 minutes',
  access: 'admin',
  params: orgParams,
  status: 202,
  reply: z.object({ tools: z.array(tool), syncAllowedAt: instant }),
});
