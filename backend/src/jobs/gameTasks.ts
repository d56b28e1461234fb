import type { Task } from './task';

export const gameTasks: Task[] = [];
