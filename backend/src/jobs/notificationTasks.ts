import type { Task } from './task';

export const notificationTasks: Task[] = [];
