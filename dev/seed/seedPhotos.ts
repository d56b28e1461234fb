import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { SCENE_NAMES, type SceneName } from '../scenes/sceneCatalog';

const MAX_PROCESS_COUNT = 4;
const DEV_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
// renderScenes.ts reads SEED_PHOTO_WIDTH, so each value has a cache of its own.
const CACHE_DIRECTORY = path.join(
  DEV_DIRECTORY,
  '.data/seed-photos',
  process.env.SEED_PHOTO_WIDTH ?? '',
);

/** Returns every scene as a JPEG with the film look. Only scenes missing from the cache are rendered. */
export async function createSeedPhotos(): Promise<Map<SceneName, Buffer>> {
  await renderIntoCache(
    SCENE_NAMES.filter(name => !existsSync(getCachePath(name))),
  );
  const photos = new Map<SceneName, Buffer>();
  for (const name of SCENE_NAMES) {
    photos.set(name, await readFile(getCachePath(name)));
  }
  return photos;
}

/** Without a GPU the filter blocks its thread for about 2 s per photo, so it runs in child processes. */
async function renderIntoCache(names: SceneName[]): Promise<void> {
  const processCount = Math.min(
    names.length,
    availableParallelism(),
    MAX_PROCESS_COUNT,
  );
  const batches = Array.from({ length: processCount }, (_, processIndex) =>
    names.filter((_name, index) => index % processCount === processIndex),
  );
  await Promise.all(
    batches.map(batch =>
      promisify(execFile)(
        process.execPath,
        [
          '--import',
          'tsx',
          'scripts/renderScenes.ts',
          CACHE_DIRECTORY,
          ...batch,
        ],
        { cwd: DEV_DIRECTORY },
      ),
    ),
  );
}

function getCachePath(name: SceneName): string {
  return path.join(CACHE_DIRECTORY, `${name}.jpg`);
}
