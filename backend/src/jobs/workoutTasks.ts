import type { Task } from './task';

export const workoutTasks: Task[] = [];
