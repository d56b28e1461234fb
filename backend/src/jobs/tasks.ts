import { accountTasks } from './accountTasks';
import { cleanupTasks } from './cleanupTasks';
import { gameTasks } from './gameTasks';
import { instantTasks } from './instantTasks';
import { notificationTasks } from './notificationTasks';
import { parentTasks } from './parentTasks';
import type { Task } from './task';
import { workoutTasks } from './workoutTasks';

export const TASKS: Task[] = [
  ...accountTasks,
  ...cleanupTasks,
  ...gameTasks,
  ...instantTasks,
  ...notificationTasks,
  ...parentTasks,
  ...workoutTasks,
];
