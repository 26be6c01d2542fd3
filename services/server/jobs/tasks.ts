import type { TaskName } from '../context';
import { deliver } from './deliver';
import { digest } from './digest';
import { poll } from './poll';
import { purge } from './purge';
import { reconcile } from './reconcile';
import { sync } from './sync';
import type { Task } from './task';
import { tidy } from './tidy';

export const TASKS: Record<TaskName, Task> = {
  poll,
  sync,
  reconcile,
  digest,
  deliver,
  purge,
  tidy,
};

export const TASK_NAMES = Object.keys(TASKS) as TaskName[];
