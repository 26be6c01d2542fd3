import { deliverMail, waitingMail } from '../features/notifications/deliver';
import { orgTask } from './org-task';

export const deliver = orgTask(
  4,
  async (tx, now) => (await waitingMail(tx, now)).length > 0,
  deliverMail,
);
