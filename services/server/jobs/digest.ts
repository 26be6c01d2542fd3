import { digestDue, sendDigest } from '../features/notifications/digest';
import { orgTask } from './org-task';

export const digest = orgTask(
  1,
  async (tx, now) => (await digestDue(tx, now)) !== null,
  sendDigest,
);
