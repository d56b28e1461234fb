import type { Task } from './task';

export const accountTasks: Task[] = [];
