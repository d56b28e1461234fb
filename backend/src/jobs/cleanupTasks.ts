import { unlockAbandonedJobs } from '../services/jobs';
import { deleteMediaFiles, deleteUnreferencedMedia } from '../services/media';
import { deleteExpiredCredentials } from '../services/sessions';
import { defineQueuedTask, defineScheduledTask, type Task } from './task';

export const cleanupTasks: Task[] = [
  defineQueuedTask('deleteMediaFiles', (dependencies, { mediaKeys }) =>
    deleteMediaFiles(dependencies, mediaKeys),
  ),
  defineScheduledTask(
    'deleteUnreferencedMedia',
    '20 * * * *',
    deleteUnreferencedMedia,
  ),
  defineScheduledTask(
    'deleteExpiredCredentials',
    '40 * * * *',
    deleteExpiredCredentials,
  ),
  defineScheduledTask('unlockAbandonedJobs', '* * * * *', unlockAbandonedJobs),
];
