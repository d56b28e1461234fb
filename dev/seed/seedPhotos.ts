import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { loadSkiaInNode } from '../scenes/loadSkiaInNode';
import { SCENE_NAMES, type SceneName } from '../scenes/sceneCatalog';

/** Without a GPU the film filter's time grows with the pixel count; this keeps the first start short. */
const SEED_PHOTO_WIDTH = 660;
const CACHE_DIRECTORY = fileURLToPath(
  new URL('../.data/seed-photos', import.meta.url),
);

/** Returns every scene as a JPEG with the film look. Only scenes missing from the cache are rendered. */
export async function createSeedPhotos(): Promise<Map<SceneName, Buffer>> {
  const missingNames = SCENE_NAMES.filter(
    name => !existsSync(getCachePath(name)),
  );
  if (missingNames.length > 0) {
    await renderIntoCache(missingNames);
  }
  const photos = new Map<SceneName, Buffer>();
  for (const name of SCENE_NAMES) {
    photos.set(name, await readFile(getCachePath(name)));
  }
  return photos;
}

async function renderIntoCache(names: SceneName[]): Promise<void> {
  const renderer = await loadSkiaInNode();
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  for (const name of names) {
    const scene = renderer.renderScene(name, SEED_PHOTO_WIDTH);
    // The rename keeps an interrupted run from leaving a truncated JPEG in the cache.
    const temporaryPath = `${getCachePath(name)}.${process.pid}.tmp`;
    await writeFile(
      temporaryPath,
      renderer.applyFilmFilter(scene, SCENE_NAMES.indexOf(name)),
    );
    await rename(temporaryPath, getCachePath(name));
  }
}

function getCachePath(name: SceneName): string {
  return path.join(CACHE_DIRECTORY, `${name}.jpg`);
}
