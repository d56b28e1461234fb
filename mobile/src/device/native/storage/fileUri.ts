// Android libraries return both file:/path and file:///path.
const FILE_SCHEME_PATTERN = /^file:\/+/;

export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** Returns a value without the file scheme unchanged, since some libraries return a URI on one platform and a path on the other. */
export function convertUriToPath(uri: string): string {
  return FILE_SCHEME_PATTERN.test(uri)
    ? decodeURIComponent(uri.replace(FILE_SCHEME_PATTERN, '/'))
    : uri;
}
