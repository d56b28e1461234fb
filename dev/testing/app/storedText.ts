import { waitFor } from '@testing-library/react-native';

import type { TestDevice } from './testDevice';

/** Every value in the device's key-value store. */
export function readStoredText({ keyValueStore }: TestDevice): string {
  return [...keyValueStore.values.values()].join();
}

/** The app stores its queries at most once a second, so call this before a restart that needs them. */
export function waitForStoredText(
  device: TestDevice,
  pattern: string | RegExp,
): Promise<void> {
  return waitFor(() => expect(readStoredText(device)).toMatch(pattern));
}
