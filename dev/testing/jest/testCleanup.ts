const cleanups: (() => void)[] = [];

/** Runs cleanup after the current test, once its components are unmounted. */
export function addTestCleanup(cleanup: () => void): void {
  cleanups.push(cleanup);
}

export function runTestCleanups(): void {
  cleanups.splice(0).forEach(cleanup => cleanup());
}
