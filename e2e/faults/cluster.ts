import { mkdir, rename, symlink } from 'node:fs/promises';
import path from 'node:path';

import { queryRows } from '@sameroll/backend/db/database';
import { startBackendProcess } from '@sameroll/dev/testing/backendProcess';
import type { TestBackend } from '@sameroll/dev/testing/testBackend';

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
type Replica = Awaited<ReturnType<typeof startReplica>>;

async function startReplica(
  { db, config }: TestBackend,
  name: string,
  onLogLine: (line: string) => void,
) {
  const databaseUrl = new URL(config.DATABASE_URL);
  databaseUrl.searchParams.set('application_name', name);
  const options = {
    databaseUrl: databaseUrl.href,
    mediaDirectory: config.MEDIA_DIRECTORY,
    onLogLine,
  };
  let backendProcess = await startBackendProcess(options);
  const url = new URL(backendProcess.url);
  const terminatedProcessIds: number[] = [];

  return {
    /** Where the replica's phones connect. */
    url,
    /** The PostgreSQL process of each connection that dropDatabaseConnections has ended. */
    terminatedProcessIds,
    assertRunning() {
      if (!backendProcess.isRunning()) {
        throw new Error(`${name} exited without being signalled`);
      }
    },
    killProcess: () => backendProcess.killProcess(),
    /** The phones use the other replica in the meantime, as behind a load balancer. */
    async restartProcess(signal: 'SIGKILL' | 'SIGTERM', failoverUrl: URL) {
      url.port = failoverUrl.port;
      if (signal === 'SIGKILL') {
        await backendProcess.killProcess();
      } else if ((await backendProcess.stopProcess()) !== 0) {
        throw new Error(`${name} did not exit with code 0 on SIGTERM`);
      }
      backendProcess = await startBackendProcess(options);
      url.port = String(backendProcess.port);
    },
    async dropDatabaseConnections() {
      const rows = await queryRows<{ pid: number }>(
        db,
        `select pid, pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and application_name = :name`,
        { name },
      );
      terminatedProcessIds.push(...rows.map(row => row.pid));
    },
  };
}

/** Two production processes on the database and the media directory of backend. */
export async function startCluster(
  backend: TestBackend,
  onLogLine: (line: string) => void,
) {
  const snapDirectory = path.join(backend.config.MEDIA_DIRECTORY, 'snaps');
  const volumeDirectory = `${snapDirectory}-volume`;

  /** Atomically repoints a symbolic link. File permissions would not stop a process that runs as root. */
  async function setMediaAvailable(isAvailable: boolean): Promise<void> {
    await symlink(
      isAvailable ? volumeDirectory : '/dev/null',
      `${snapDirectory}-link`,
    );
    await rename(`${snapDirectory}-link`, snapDirectory);
  }

  await mkdir(snapDirectory, { recursive: true });
  await rename(snapDirectory, volumeDirectory);
  await setMediaAvailable(true);
  const replicas: [Replica, Replica] = await Promise.all([
    startReplica(backend, 'replica_a', onLogLine),
    startReplica(backend, 'replica_b', onLogLine),
  ]);
  return { replicas, setMediaAvailable };
}
