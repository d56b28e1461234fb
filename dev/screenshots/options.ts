import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import {
  PALETTE_NAMES,
  SCREEN_SIZE_NAMES,
  TEXT_SIZE_NAMES,
} from '../preview/displayOptions';

const USAGE =
  'Usage: npm run screenshots -- OUTPUT_DIRECTORY [--scenario LIST] [--palette LIST] [--size LIST] [--text LIST]';

export type ScreenshotOptions = ReturnType<typeof parseOptions>;

/** Parses a comma-separated list. Without one, every name is selected. */
function selectNames<Name extends string>(
  optionName: string,
  list: string | undefined,
  names: Name[],
): Name[] {
  return (list?.split(',') ?? names).map(value => {
    const name = names.find(candidate => candidate === value.trim());
    if (!name) {
      throw new Error(
        `--${optionName} accepts ${names.join(', ')}; received ${value}`,
      );
    }
    return name;
  });
}

export function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      scenario: { type: 'string' },
      palette: { type: 'string' },
      size: { type: 'string' },
      text: { type: 'string' },
    },
  });
  const [outputDirectory] = positionals;
  if (!outputDirectory || positionals.length > 1) {
    throw new Error(USAGE);
  }
  const scenarioNames = readdirSync(new URL('scenarios', import.meta.url))
    .filter(fileName => fileName.endsWith('.ts'))
    .map(fileName => path.basename(fileName, '.ts'));
  return {
    outputDirectory,
    scenarioNames: selectNames('scenario', values.scenario, scenarioNames),
    paletteNames: selectNames('palette', values.palette, PALETTE_NAMES),
    sizeNames: selectNames('size', values.size, SCREEN_SIZE_NAMES),
    textSizeNames: selectNames('text', values.text, TEXT_SIZE_NAMES),
  };
}
