import { screen } from '@testing-library/react-native';

import { pressButton, pressByRole } from './interactions';

/** status is the bubble's title, such as "Sent" or "Opened". */
export function findInstantBubble(status: string) {
  return screen.findByRole('button', {
    name: new RegExp(`^${status}, Instant`),
  });
}

export function findInstantPhoto() {
  return screen.findByRole('button', { name: /^Instant from/ });
}

/** Starts in a thread with one unopened Instant, and resolves when its photo shows. */
export async function openInstantViewer(): Promise<void> {
  await pressButton(/^Tap to view/);
  await findInstantPhoto();
}

/** Starts on the Send Instant screen. */
export async function sendInstantTo(name: string): Promise<void> {
  await pressByRole('radio', new RegExp(`^${name},`));
  await pressButton(`Send to ${name}`);
}

/** As sendInstantTo, and accepts the notice that precedes a first Instant. */
export async function sendFirstInstantTo(name: string): Promise<void> {
  await sendInstantTo(name);
  await pressButton('Got it, send');
}
