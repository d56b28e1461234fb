import { randomUUID } from 'node:crypto';

import type { Instant } from '@sameroll/contracts/instants';
import type { MessageOfKind } from '@sameroll/contracts/messages';

import type { InjectableBackend } from './testBackend';
import { fetchMessages, setUpDm } from './testChats';
import { requireSuccess, type TestClient } from './testClient';
import { uploadTestImage } from './testMedia';
import type { TestUser } from './testUser';

/** Uploads an image, and returns the body of POST /instants for it. */
export async function prepareInstantInput(
  sender: TestClient,
  recipient: TestUser,
  image?: Buffer,
) {
  const { mediaKey } = await uploadTestImage(sender, {
    purpose: 'instant',
    image,
  });
  return { id: randomUUID(), recipientId: recipient.id, mediaKey };
}

/** Resolves the message, with the mediaKey of its upload. */
export async function sendTestInstant(
  sender: TestClient,
  recipient: TestUser,
  image?: Buffer,
) {
  const input = await prepareInstantInput(sender, recipient, image);
  const message = await requireSuccess(
    sender.post<MessageOfKind<'instant'>>('/instants', input),
  );
  return { ...message, mediaKey: input.mediaKey };
}

export function requestOpen(
  user: TestClient,
  instantId: string,
  attemptId: string = randomUUID(),
) {
  return user.post<Buffer>(`/instants/${instantId}/open`, { attemptId });
}

/** Opens and acknowledges. */
export async function viewInstant(
  recipient: TestClient,
  instantId: string,
): Promise<void> {
  await requireSuccess(requestOpen(recipient, instantId));
  await requireSuccess(recipient.post(`/instants/${instantId}/acknowledge`));
}

/** An unopened Instant from Rosa to her friend Maya. */
export async function setUpInstant(backend: InjectableBackend) {
  const { user: sender, friend: recipient } = await setUpDm(backend);
  return {
    sender,
    recipient,
    instant: await sendTestInstant(sender, recipient),
  };
}

/** The body that the viewer's thread holds for the Instant. */
export async function fetchInstant(
  viewer: TestClient,
  { id, chatId }: { id: string; chatId: string },
): Promise<Instant | undefined> {
  const messages = await fetchMessages(viewer, chatId);
  const message = messages.find(candidate => candidate.id === id);
  return message?.kind === 'instant' ? message.body : undefined;
}
