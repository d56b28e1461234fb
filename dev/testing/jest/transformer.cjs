const { hash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const { createTransformer } = require('babel-jest');
const writeFileAtomic = require('write-file-atomic');

const BABEL_CONFIG_PATH = require.resolve('../../../mobile/babel.config');
const LOCK_FILE_PATH = require.resolve('../../../package-lock.json');

const TOOLCHAIN_HASH = [__filename, BABEL_CONFIG_PATH, LOCK_FILE_PATH]
  .map(filePath => hash('sha1', fs.readFileSync(filePath)))
  .join();

const babelTransformer = createTransformer({
  babelrc: false,
  configFile: false,
  presets: [
    [
      'module:@react-native/babel-preset',
      {
        // Like Metro's inline requires, lazy imports evaluate a module on its first use.
        lazyImportExportTransform: () => true,
        // The profile that Metro uses for the phone.
        unstable_transformProfile: 'hermes-stable',
      },
    ],
  ],
  plugins: require(BABEL_CONFIG_PATH).plugins,
});

function getCacheKey(source, filePath, { config, instrument }) {
  const relativePath = path.relative(config.rootDir, filePath);
  return hash(
    'sha1',
    [TOOLCHAIN_HASH, instrument, relativePath, source].join(),
  );
}

/** Jest caches each project separately. This cache lets both platforms share one Babel run. */
function transformSource(source, filePath, options) {
  const cacheKey = getCacheKey(source, filePath, options);
  const cachePath = path.join(options.config.cacheDirectory, 'babel', cacheKey);
  if (fs.existsSync(cachePath)) {
    return JSON.parse(fs.readFileSync(cachePath, 'utf8'));
  }
  const result = babelTransformer.process(source, filePath, {
    ...options,
    instrument: false,
  });
  fs.mkdirSync(path.dirname(cachePath), { recursive: true });
  writeFileAtomic.sync(cachePath, JSON.stringify(result), { fsync: false });
  return result;
}

module.exports = { getCacheKey, process: transformSource };
