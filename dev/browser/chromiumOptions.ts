import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Fits the phone frame beside the panel. */
export const VIEWPORT = { width: 960, height: 920 };

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true })).find(
      Boolean,
    );
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Set CHROMIUM_PATH to the executable.`,
    );
  }
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  // Skia draws with WebGL, which needs SwiftShader on a machine without a GPU.
  return {
    executablePath: findChromium(),
    args: ['--enable-unsafe-swiftshader'],
  };
}
