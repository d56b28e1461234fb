import path from 'node:path';

import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';

import { createWorkletsPlugin } from './workletsPlugin';

export const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '..');

// The panel signs anyone in as a seeded user, so the preview stays on loopback.
export const PREVIEW_HOST = '127.0.0.1';

// `.web.js` selects the browser implementations that the libraries ship.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** The Vite options that the dev server and the static build share. */
export function createPreviewConfig({
  isDevelopment,
}: {
  isDevelopment: boolean;
}): InlineConfig {
  const globals = { global: 'globalThis', __DEV__: String(isDevelopment) };
  return {
    configFile: false,
    root: PREVIEW_DIRECTORY,
    cacheDir: path.join(PREVIEW_DIRECTORY, '../.data/vite'),
    appType: 'mpa',
    logLevel: isDevelopment ? 'warn' : 'error',
    clearScreen: false,
    define: globals,
    plugins: [
      react({ exclude: /\/(node_modules|\.data)\// }),
      createWorkletsPlugin(),
    ],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        transform: { define: globals },
      },
    },
  };
}
