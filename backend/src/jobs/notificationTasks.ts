import { deleteOldNotifications } from '../services/notifications';
import { defineScheduledTask, type Task } from './task';

export const notificationTasks: Task[] = [
  defineScheduledTask(
    'deleteOldNotifications',
    '50 * * * *',
    deleteOldNotifications,
  ),
];
