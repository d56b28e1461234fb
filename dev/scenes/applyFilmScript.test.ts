import { spawnSync } from 'node:child_process';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createSolidJpeg, inspectImage } from '../fakes/jpegImages';

let inputDirectory;
let outputDirectory;

beforeEach(() => {
  inputDirectory = mkdtempSync(path.join(tmpdir(), 'sameroll-film-'));
  outputDirectory = path.join(inputDirectory, 'output');
  writeFileSync(
    path.join(inputDirectory, 'gray card.JPEG'),
    createSolidJpeg('#808080'),
    'base64',
  );
});

afterEach(() => rmSync(inputDirectory, { recursive: true }));

function runScript(...parameters) {
  return spawnSync('npm', ['run', 'film:apply', '--', ...parameters], {
    encoding: 'utf8',
  });
}

test('writes a warm BASENAME.jpg for each image', () => {
  const { status } = runScript(inputDirectory, outputDirectory);

  const { red, blue } = inspectImage(
    readFileSync(path.join(outputDirectory, 'gray card.jpg'), 'base64'),
  );
  expect(status).toBe(0);
  expect(red - blue).toBeGreaterThanOrEqual(15);
});

test('names a damaged image and continues with the others', () => {
  writeFileSync(path.join(inputDirectory, 'damaged.png'), 'not an image');

  const { status, stderr } = runScript(inputDirectory, outputDirectory);

  expect(status).toBe(1);
  expect(stderr).toContain('Skipped damaged.png');
  expect(readdirSync(outputDirectory)).toEqual(['gray card.jpg']);
});

test('refuses to write into the input directory', () => {
  const { stderr } = runScript(inputDirectory, inputDirectory);

  expect(stderr).toContain('OUTPUT_DIRECTORY must differ');
  expect(readdirSync(inputDirectory)).toEqual(['gray card.JPEG']);
});
