import { purgeAccount } from '../services/accounts';
import { defineQueuedTask, type Task } from './task';

export const accountTasks: Task[] = [
  defineQueuedTask('purgeAccount', (dependencies, { accountId }) =>
    purgeAccount(dependencies, accountId),
  ),
];
