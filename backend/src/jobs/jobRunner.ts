import type { FastifyBaseLogger } from 'fastify';
import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type TaskList,
} from 'graphile-worker';
import pg from 'pg';

import type { Dependencies } from '../services/dependencies';
import { TASKS } from './tasks';

const JOB_CONCURRENCY = 3;

export function createTaskList(dependencies: Dependencies): TaskList {
  return Object.fromEntries(
    TASKS.map(task => [
      task.name,
      (payload: unknown) => task.runTask(dependencies, payload),
    ]),
  );
}

/** graphile-worker's own pool is not awaited when it stops, and loses its error listener before it has closed. */
export function createJobPool(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
): pg.Pool {
  return new pg.Pool({
    connectionString: databaseUrl,
    max: JOB_CONCURRENCY + 1,
  })
    .on('error', onConnectionError)
    .on('connect', client => client.on('error', onConnectionError));
}

function createRunner(
  dependencies: Dependencies,
  pgPool: pg.Pool,
  logger: FastifyBaseLogger,
): Promise<Runner> {
  const cronItems = TASKS.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  return run({
    pgPool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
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

/** The result stops the runner once its jobs in progress have ended. */
export async function startJobRunner(
  dependencies: Dependencies,
  logger: FastifyBaseLogger,
): Promise<() => Promise<void>> {
  // graphile-worker does not await the query that records a job's result, so a dropped connection
  // would end the process. The job stays locked until unlockAbandonedJobs releases it.
  const logRejection = (error: unknown) =>
    logger.error({ err: error }, 'unhandled rejection');
  process.on('unhandledRejection', logRejection);
  const pgPool = createJobPool(dependencies.config.DATABASE_URL, error =>
    logger.error({ err: error }, 'a job connection to PostgreSQL failed'),
  );
  const runner = await createRunner(dependencies, pgPool, logger);
  return async () => {
    await runner.stop();
    await pgPool.end();
  };
}
