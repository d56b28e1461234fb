import { deleteExpiredLinkRequests } from '../services/linkRequests';
import { endLinksOfFormerTeens } from '../services/parentLinks';
import { deleteExpiredUsage } from '../services/usage';
import { defineScheduledTask, type Task } from './task';

export const parentTasks: Task[] = [
  // Ages change at midnight UTC on 1 January. The hourly repeat covers a missed run.
  defineScheduledTask(
    'endLinksOfFormerTeens',
    '0 * * * *',
    endLinksOfFormerTeens,
  ),
  defineScheduledTask(
    'deleteExpiredLinkRequests',
    '50 * * * *',
    deleteExpiredLinkRequests,
  ),
  defineScheduledTask('deleteExpiredUsage', '50 * * * *', deleteExpiredUsage),
];
