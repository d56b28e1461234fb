import type { Task } from './task';

export const instantTasks: Task[] = [];
