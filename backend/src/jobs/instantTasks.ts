import {
  deleteUnsentInstantUploads,
  expireOverdueInstants,
} from '../services/instantExpiry';
import { completeInstantOpening } from '../services/instantOpening';
import { recalculateStreaks } from '../services/streaks';
import { defineQueuedTask, defineScheduledTask, type Task } from './task';

export const instantTasks: Task[] = [
  defineQueuedTask('completeInstantOpening', (dependencies, { instantId }) =>
    completeInstantOpening(dependencies, instantId),
  ),
  defineScheduledTask(
    'expireOverdueInstants',
    '* * * * *',
    expireOverdueInstants,
  ),
  defineScheduledTask(
    'deleteUnsentInstantUploads',
    '*/5 * * * *',
    deleteUnsentInstantUploads,
  ),
  // The midnight of every zone falls on a quarter hour of UTC.
  defineScheduledTask('recalculateStreaks', '*/15 * * * *', recalculateStreaks),
];
