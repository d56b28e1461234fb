// Runs the steps of an iOS and an Android release build that need neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import mobilePackage from '../../mobile/package.json';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
const PACKAGES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
const MAX_BYTECODE_MEGABYTES = 10;
const HERMESC_PATH_BY_HOST: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

async function runProgram(file: string, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(file, args, {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, SAMEROLL_API_URL: 'https://api.sameroll.example' },
    maxBuffer: Infinity,
  });
  return stdout;
}

function runReactNativeScript(script: string, args: string[]) {
  const scriptPath = path.join(PACKAGES_DIRECTORY, 'react-native', script);
  return runProgram(process.execPath, [scriptPath, ...args]);
}

async function hasNativeProject(
  packageName: string,
  platform: Platform,
): Promise<boolean> {
  const fileNames = await readdir(path.join(PACKAGES_DIRECTORY, packageName));
  return platform === 'ios'
    ? fileNames.some(name => name.endsWith('.podspec'))
    : fileNames.includes('android');
}

async function checkAutolinking(platform: Platform) {
  const config = JSON.parse(
    await runReactNativeScript('cli.js', ['config']),
  ) as AutolinkingConfig;
  const libraryNames = Object.keys(mobilePackage.dependencies).filter(
    name => name !== 'react-native',
  );
  let linkedCount = 0;
  for (const name of libraryNames) {
    if (await hasNativeProject(name, platform)) {
      assert(
        config.dependencies[name]?.platforms[platform],
        `${name} has ${platform} code but is not autolinked`,
      );
      linkedCount += 1;
    }
  }
  console.log(`${platform}: ${linkedCount} libraries autolinked`);
}

async function checkCodegen(platform: Platform, outputDirectory: string) {
  const codegenDirectory = path.join(outputDirectory, `codegen-${platform}`);
  await runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${MOBILE_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${codegenDirectory}`,
    // Without it, the output for React Native itself is written into node_modules.
    '--forceOutputPath',
  ]);
  const entries = await readdir(codegenDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  const fileCount = entries.filter(entry => entry.isFile()).length;
  assert(fileCount > 0, `Codegen wrote no files for ${platform}`);
  console.log(`${platform}: codegen wrote ${fileCount} files`);
}

/** Resolves the paths of the modules in the bundle. */
async function createBundle(
  platform: Platform,
  entryPath: string,
  bundlePath: string,
): Promise<string[]> {
  const sourceMapPath = `${bundlePath}.map`;
  await runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // Xcode and Gradle also leave minification to Hermes.
    '--minify=false',
    `--entry-file=${entryPath}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const sourceMap = JSON.parse(await readFile(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  return sourceMap.sources;
}

async function checkReleaseBundle(platform: Platform, bundlePath: string) {
  const entryPath = path.join(MOBILE_DIRECTORY, 'index.js');
  const modulePaths = await createBundle(platform, entryPath, bundlePath);
  // The search for dev/ modules is valid only while the source map has absolute paths.
  assert(
    modulePaths.includes(entryPath),
    `The source map does not list ${entryPath}`,
  );
  const devPaths = modulePaths.filter(modulePath =>
    modulePath.startsWith(DEV_DIRECTORY + path.sep),
  );
  assert(
    devPaths.length === 0,
    `The ${platform} release bundle contains ${devPaths.join(', ')}`,
  );
  console.log(
    `${platform}: release bundle has ${modulePaths.length} modules, none from dev/`,
  );
}

async function checkBytecode(platform: Platform, bundlePath: string) {
  const host = `${os.platform()}-${os.arch()}`;
  const hermescPath = HERMESC_PATH_BY_HOST[host];
  if (!hermescPath) {
    console.warn(
      `${platform}: SKIPPED bytecode, hermes-compiler has no binary for ${host}`,
    );
    return;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  await runProgram(
    path.join(PACKAGES_DIRECTORY, 'hermes-compiler/hermesc', hermescPath),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
  );
  const megabytes = (await stat(bytecodePath)).size / 1e6;
  console.log(`${platform}: Hermes bytecode is ${megabytes.toFixed(2)} MB`);
  assert(
    megabytes <= MAX_BYTECODE_MEGABYTES,
    `The ${platform} bytecode exceeds ${MAX_BYTECODE_MEGABYTES} MB`,
  );
}

async function checkSimulatorBundle(platform: Platform, bundlePath: string) {
  await createBundle(
    platform,
    path.join(DEV_DIRECTORY, 'simulator/index.js'),
    bundlePath,
  );
  console.log(`${platform}: simulator entry point bundles`);
}

const temporaryDirectory = await mkdtemp(
  path.join(os.tmpdir(), 'sameroll-phone-'),
);
try {
  for (const platform of PLATFORMS) {
    const bundlePath = path.join(temporaryDirectory, `${platform}.js`);
    await checkAutolinking(platform);
    await checkCodegen(platform, temporaryDirectory);
    await checkReleaseBundle(platform, bundlePath);
    await checkBytecode(platform, bundlePath);
    await checkSimulatorBundle(platform, bundlePath);
  }
} finally {
  await rm(temporaryDirectory, { recursive: true });
}
