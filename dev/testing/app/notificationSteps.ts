import { act, screen, waitFor } from '@testing-library/react-native';

import type { TestBackend } from '../testBackend';
import { createTestUser, type TestUser } from '../testUser';
import type { TestDevice } from './testDevice';

/** Sends user a friend request and presses its notification, which opens Friends above the current screen. */
export async function openNewNotification(
  backend: TestBackend,
  { pushGateway }: TestDevice,
  user: TestUser,
): Promise<void> {
  const sender = await createTestUser(backend, { displayName: 'Noor' });
  await sender.post('/friend-requests', { userId: user.id });
  const event = await waitFor(() => {
    const match = pushGateway.events.find(({ title }) => title === 'Noor');
    if (!match) {
      throw new Error('pushGateway has no event with the title Noor');
    }
    return match;
  });
  await act(async () => pushGateway.pressNotification(event));
  await screen.findByRole('heading', { name: 'Friends' });
}
