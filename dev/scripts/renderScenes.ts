// Usage: tsx dev/scripts/renderScenes.ts OUTPUT_DIRECTORY SCENE_NAME...
// Writes SCENE_NAME.jpg, with the film look, for each named scene.
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { loadSkiaInNode } from '../scenes/loadSkiaInNode';
import { SCENE_NAMES } from '../scenes/sceneCatalog';

const PHOTO_WIDTH = Number(process.env.SEED_PHOTO_WIDTH ?? 720);

const [outputDirectory = '.', ...requestedNames] = process.argv.slice(2);
const renderer = await loadSkiaInNode();
await mkdir(outputDirectory, { recursive: true });

for (const [index, name] of SCENE_NAMES.entries()) {
  if (requestedNames.includes(name)) {
    const photo = renderer.applyFilmFilter(
      renderer.renderScene(name, PHOTO_WIDTH),
      index,
    );
    // The rename keeps an interrupted run from leaving a truncated JPEG behind.
    const outputPath = path.join(outputDirectory, `${name}.jpg`);
    const temporaryPath = `${outputPath}.${process.pid}.tmp`;
    await writeFile(temporaryPath, photo);
    await rename(temporaryPath, outputPath);
  }
}
