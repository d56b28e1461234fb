import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';
import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type TaskList,
} from 'graphile-worker';

import type { Dependencies } from '../services/dependencies';
import { TASKS } from './tasks';

const JOB_CONCURRENCY = 3;
const RESTART_DELAY_MS = 1000;

export function createTaskList(dependencies: Dependencies): TaskList {
  return Object.fromEntries(
    TASKS.map(task => [
      task.name,
      (payload: unknown) => task.runTask(dependencies, payload),
    ]),
  );
}

function createRunner(
  dependencies: Dependencies,
  logger: FastifyBaseLogger,
): Promise<Runner> {
  const cronItems = TASKS.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  return run({
    connectionString: dependencies.config.DATABASE_URL,
    concurrency: JOB_CONCURRENCY,
    maxPoolSize: JOB_CONCURRENCY + 1,
    noHandleSignals: true,
    // Without batching, a failure to record a job's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: createTaskList(dependencies),
    parsedCronItems: parseCronItems(cronItems),
    logger: new Logger(() => (level, message) => {
      const method = (
        {
          error: 'error',
          warning: 'warn',
          info: 'debug',
          debug: 'debug',
        } as const
      )[level];
      logger[method](message);
    }),
  });
}

/** graphile-worker stops for good when it cannot record a job's result, so this replaces the runner. */
async function runJobsUntilAborted(
  dependencies: Dependencies,
  logger: FastifyBaseLogger,
  signal: AbortSignal,
): Promise<void> {
  const aborted = once(signal, 'abort');
  while (!signal.aborted) {
    try {
      const runner = await createRunner(dependencies, logger);
      await Promise.race([runner.promise, aborted]);
      if (signal.aborted) {
        return await runner.stop();
      }
    } catch (error) {
      logger.error({ err: error }, 'the job runner failed');
    }
    await sleep(RESTART_DELAY_MS);
  }
}

/** The result stops the runner once its jobs in progress have ended. */
export function startJobRunner(
  dependencies: Dependencies,
  logger: FastifyBaseLogger,
): () => Promise<void> {
  const controller = new AbortController();
  const completion = runJobsUntilAborted(
    dependencies,
    logger,
    controller.signal,
  );
  return () => {
    controller.abort();
    return completion;
  };
}
