import path from 'node:path';

import {
  build,
  createServer,
  mergeConfig,
  preview,
  type PreviewServer,
  type ViteDevServer,
} from 'vite';

import type { DevBackend } from '../../backend/startDevBackend';
import { createBackendPlugin } from './backendPlugin';
import {
  createPreviewConfig,
  PREVIEW_DIRECTORY,
  PREVIEW_HOST,
} from './previewConfig';

function createServerHandle(server: ViteDevServer | PreviewServer) {
  return {
    url: new URL(server.resolvedUrls?.local[0] ?? '').origin,
    close: () => server.close(),
  };
}

/** Serves the preview from source, and reloads it when a file changes. */
export async function startPreviewServer(backend: DevBackend, port: number) {
  const server = await createServer(
    mergeConfig(createPreviewConfig({ isDevelopment: true }), {
      plugins: [createBackendPlugin(backend)],
      server: { host: PREVIEW_HOST, port, strictPort: true },
    }),
  );
  return createServerHandle(await server.listen());
}

/** Writes a production build of the preview, which loads and renders faster than the source. */
export async function buildPreview(buildDirectory: string): Promise<void> {
  const input = ['index.html', 'phone.html'].map(fileName =>
    path.join(PREVIEW_DIRECTORY, fileName),
  );
  await build({
    ...createPreviewConfig({ isDevelopment: false }),
    build: {
      outDir: buildDirectory,
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: { input },
    },
  });
}

/** Serves the output of buildPreview on a free port. */
export async function servePreviewBuild(
  backend: DevBackend,
  buildDirectory: string,
) {
  return createServerHandle(
    await preview({
      ...createPreviewConfig({ isDevelopment: false }),
      plugins: [createBackendPlugin(backend)],
      build: { outDir: buildDirectory },
      preview: { host: PREVIEW_HOST, port: 0 },
    }),
  );
}
