import { needsReconciling, reconcileOrg } from '../features/impact/reconcile';
import { orgTask } from './org-task';

export const reconcile = orgTask(4, needsReconciling, reconcileOrg);
