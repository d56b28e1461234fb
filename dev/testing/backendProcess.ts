import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

export interface BackendProcessOptions {
  databaseUrl: string;
  mediaDirectory: string;
  /** Defaults to a free port. */
  port?: number;
  /** Overrides variables, such as LOG_LEVEL. */
  environment?: Record<string, string>;
  /** Receives each line of stdout and stderr. Defaults to console.error. */
  onLogLine?: (line: string) => void;
}

export interface BackendProcess {
  url: string;
  port: number;
  processId: number;
  /** Linux only. The peak covers the whole life of the process. */
  readMemory: () => Promise<{
    residentByteCount: number;
    peakResidentByteCount: number;
  }>;
  isRunning: () => boolean;
  /** Sends SIGTERM and resolves the exit code. */
  stopProcess: () => Promise<number | null>;
  /** Sends SIGKILL and waits for the exit. */
  killProcess: () => Promise<unknown>;
}

const MAIN_PATH = fileURLToPath(
  new URL('../../backend/dist/main.js', import.meta.url),
);
// As in `npm start` and the Dockerfile.
const ALLOCATOR_ENVIRONMENT = {
  MALLOC_ARENA_MAX: '2',
  MALLOC_MMAP_THRESHOLD_: '1048576',
};
const START_TIMEOUT_MS = 60_000;
const HEALTH_POLL_INTERVAL_MS = 25;

/** The required variables. Pass them to loadConfig for an in-process server on the same data. */
export function buildBackendEnvironment(
  options: BackendProcessOptions,
): Record<string, string> {
  return {
    DATABASE_URL: options.databaseUrl,
    MEDIA_DIRECTORY: options.mediaDirectory,
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'codes@sameroll.test',
    AUTH_SECRET: 'shared-by-the-backend-processes-of-a-test',
    LOG_LEVEL: 'error',
    ...options.environment,
  };
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function readProcessMemory(processId: number) {
  const status = await readFile(`/proc/${processId}/status`, 'utf8');
  const parseByteCount = (fieldName: string) =>
    Number(status.match(new RegExp(`${fieldName}:\\s+(\\d+) kB`))?.[1]) * 1024;
  return {
    residentByteCount: parseByteCount('VmRSS'),
    peakResidentByteCount: parseByteCount('VmHWM'),
  };
}

function isListening(url: string): Promise<boolean> {
  return fetch(`${url}/health`, { method: 'HEAD' }).then(
    () => true,
    () => false,
  );
}

/** Starts the production build on loopback, and resolves when it answers. Run `npm run build` first. */
export async function startBackendProcess(
  options: BackendProcessOptions,
): Promise<BackendProcess> {
  const { onLogLine = console.error } = options;
  const port = options.port ?? (await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ['--enable-source-maps', MAIN_PATH], {
    env: {
      ...ALLOCATOR_ENVIRONMENT,
      ...buildBackendEnvironment(options),
      PORT: String(port),
    },
  });
  await once(child, 'spawn');
  const processId = Number(child.pid);
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', onLogLine);
  }

  const killOrphan = () => child.kill('SIGKILL');
  process.on('exit', killOrphan);
  const exitCode = new Promise<number | null>(resolve =>
    child.on('exit', resolve),
  ).finally(() => process.off('exit', killOrphan));
  const isRunning = () => child.exitCode === null && child.signalCode === null;
  function sendSignal(signal: NodeJS.Signals) {
    child.kill(signal);
    return exitCode;
  }

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isListening(url))) {
    if (!isRunning() || Date.now() > deadline) {
      throw new Error(
        `${MAIN_PATH} did not listen on port ${port}; exit code ${await sendSignal('SIGKILL')}`,
      );
    }
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }

  return {
    url,
    port,
    processId,
    readMemory: () => readProcessMemory(processId),
    isRunning,
    stopProcess: () => sendSignal('SIGTERM'),
    killProcess: () => sendSignal('SIGKILL'),
  };
}
