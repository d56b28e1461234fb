/** The variables that Babel inlines into src/config/buildConfig.ts. */
const BUILD_VARIABLE_NAMES = [
  'SAMEROLL_API_URL',
  'SAMEROLL_FACEBOOK_APP_ID',
  'SAMEROLL_GOOGLE_MAPS_API_KEY',
];

/** Metro's transform cache ignores the environment, so the inlined values must be part of its key. */
function getCacheVersion(environment) {
  return JSON.stringify(BUILD_VARIABLE_NAMES.map(name => environment[name]));
}

function assertReleaseEnvironment(environment) {
  const apiUrl = environment.SAMEROLL_API_URL?.trim() ?? '';
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(
      `SAMEROLL_API_URL must be an https:// URL in a release build, received "${apiUrl}"`,
    );
  }
}

module.exports = { assertReleaseEnvironment, getCacheVersion };
