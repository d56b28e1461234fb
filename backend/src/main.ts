import closeWithGrace from 'close-with-grace';

import { loadConfig } from './config/config';
import { createProductionDependencies } from './server/productionDependencies';
import { startBackend } from './server/startBackend';

const SHUTDOWN_TIMEOUT_MS = 20_000;

try {
  const { stopBackend } = await startBackend(
    createProductionDependencies(loadConfig()),
  );
  // startJobRunner logs unhandled rejections.
  closeWithGrace(
    { delay: SHUTDOWN_TIMEOUT_MS, skip: ['unhandledRejection'] },
    async ({ err }) => {
      if (err) {
        console.error(err);
      }
      await stopBackend();
    },
  );
} catch (error) {
  console.error(String(error));
  process.exit(1);
}
