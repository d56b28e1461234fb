import { existsSync, statSync } from 'node:fs';
import { mkdir, readdir, realpath, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { FULL_SIZE_MAX_EDGE_PIXELS } from '@sameroll/contracts/media';
import sharp from 'sharp';

import { loadSkiaInNode } from '../scenes/loadSkiaInNode';

const USAGE = 'Usage: npm run film:apply -- INPUT_DIRECTORY OUTPUT_DIRECTORY';
const IMAGE_EXTENSION_PATTERN = /\.(jpe?g|png|webp)$/i;

async function listImageFiles(directory: string): Promise<string[]> {
  if (!existsSync(directory) || !statSync(directory).isDirectory()) {
    throw new Error(`INPUT_DIRECTORY is not a directory: ${directory}`);
  }
  const fileNames = (await readdir(directory)).filter(name =>
    IMAGE_EXTENSION_PATTERN.test(name),
  );
  if (fileNames.length === 0) {
    throw new Error(
      `INPUT_DIRECTORY has no JPEG, PNG or WebP file: ${directory}`,
    );
  }
  return fileNames.sort();
}

/** Does what the phone's image compressor does before the filter runs. */
function readResizedImage(inputPath: string): Promise<Buffer> {
  return sharp(inputPath)
    .autoOrient()
    .resize(FULL_SIZE_MAX_EDGE_PIXELS, FULL_SIZE_MAX_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .png({ compressionLevel: 1 })
    .toBuffer();
}

function reportError(error: unknown, prefix = ''): void {
  console.error(
    prefix + (error instanceof Error ? error.message : String(error)),
  );
  process.exitCode = 1;
}

async function filterDirectory(
  inputDirectory: string,
  outputDirectory: string,
): Promise<void> {
  const fileNames = await listImageFiles(inputDirectory);
  await mkdir(outputDirectory, { recursive: true });
  if ((await realpath(inputDirectory)) === (await realpath(outputDirectory))) {
    throw new Error(
      'OUTPUT_DIRECTORY must differ from INPUT_DIRECTORY, or the originals would be overwritten',
    );
  }

  const renderer = await loadSkiaInNode();
  const writtenPaths = new Set<string>();
  for (const [index, fileName] of fileNames.entries()) {
    const outputPath = path.join(
      outputDirectory,
      `${path.parse(fileName).name}.jpg`,
    );
    try {
      if (writtenPaths.has(outputPath)) {
        throw new Error(
          `another input with the same base name was written to ${outputPath}`,
        );
      }
      const image = await readResizedImage(path.join(inputDirectory, fileName));
      await writeFile(outputPath, renderer.applyFilmFilter(image, index));
      writtenPaths.add(outputPath);
      console.log(outputPath);
    } catch (error) {
      reportError(error, `Skipped ${fileName}: `);
    }
  }
}

// npm runs scripts in the repository root and keeps the caller's directory in INIT_CWD.
const [inputDirectory, outputDirectory] = process.argv
  .slice(2)
  .map(argument => path.resolve(process.env.INIT_CWD ?? '.', argument));
if (inputDirectory && outputDirectory) {
  await filterDirectory(inputDirectory, outputDirectory).catch(reportError);
} else {
  reportError(USAGE);
}
