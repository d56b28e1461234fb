// Usage: tsx dev/scripts/generateWelcomeArtwork.ts
// Regenerates the three prints on the Welcome screen.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import { loadSkiaInNode } from '../scenes/loadSkiaInNode';
import type { SceneName } from '../scenes/sceneCatalog';

const PRINT_WIDTH = 660;
const JPEG_QUALITY = 80;
const OUTPUT_DIRECTORY = fileURLToPath(
  new URL('../../mobile/assets/welcome', import.meta.url),
);
const SCENES_BY_FILE_NAME: Record<string, SceneName> = {
  'left.jpg': 'mountainLake',
  'center.jpg': 'beachSunset',
  'right.jpg': 'hotAirBalloons',
};

const renderer = await loadSkiaInNode();
await mkdir(OUTPUT_DIRECTORY, { recursive: true });

for (const [fileName, sceneName] of Object.entries(SCENES_BY_FILE_NAME)) {
  const photo = renderer.applyFilmFilter(
    renderer.renderScene(sceneName, PRINT_WIDTH),
    0,
  );
  await sharp(photo)
    .jpeg({ quality: JPEG_QUALITY, mozjpeg: true })
    .toFile(path.join(OUTPUT_DIRECTORY, fileName));
}
