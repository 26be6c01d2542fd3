import { deletedOrgIds, purgeOrg } from '../features/orgs/purge';
import type { Task } from './task';

export const purge: Task = { concurrency: 1, due: deletedOrgIds, run: purgeOrg };
