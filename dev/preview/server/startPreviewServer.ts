import path from 'node:path';

import react from '@vitejs/plugin-react';
import { createServer } from 'vite';

import type { DevBackend } from '../../backend/startDevBackend';
import { createBackendPlugin } from './backendPlugin';
import { createWorkletsPlugin } from './workletsPlugin';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '..');

// `.web.js` selects the browser implementations that the libraries ship.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const GLOBALS = { global: 'globalThis', __DEV__: 'true' };

interface PreviewServerOptions {
  /** 0 selects a free port. */
  port: number;
  watchesFiles: boolean;
}

export async function startPreviewServer(
  backend: DevBackend,
  { port, watchesFiles }: PreviewServerOptions,
) {
  const server = await createServer({
    configFile: false,
    root: PREVIEW_DIRECTORY,
    cacheDir: path.join(PREVIEW_DIRECTORY, '../.data/vite'),
    appType: 'mpa',
    logLevel: 'warn',
    clearScreen: false,
    define: GLOBALS,
    plugins: [
      react({ exclude: /\/(node_modules|\.data)\// }),
      createWorkletsPlugin(),
      createBackendPlugin(backend),
    ],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        transform: { define: GLOBALS },
      },
    },
    server: {
      // The panel signs anyone in as a seeded user, so the preview stays on loopback.
      host: '127.0.0.1',
      port,
      strictPort: true,
      watch: watchesFiles ? {} : null,
    },
  });
  await server.listen();
  return {
    url: new URL(server.resolvedUrls?.local[0] ?? '').origin,
    close: () => server.close(),
  };
}
