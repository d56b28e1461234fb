import type { Task } from './task';

export const parentTasks: Task[] = [];
