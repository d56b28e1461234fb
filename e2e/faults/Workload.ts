import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { SendMessageInput } from '@sameroll/contracts/messages';
import { createLabelledJpeg } from '@sameroll/dev/testing/testMedia';

import {
  isTransientError,
  RequestError,
} from '../../mobile/src/api/RequestError';
import { enqueueAlbumSnap } from '../../mobile/src/offline/operations/albumSnapOperation';
import { commentOperation } from '../../mobile/src/offline/operations/commentOperation';
import { messageOperation } from '../../mobile/src/offline/operations/messageOperation';
import { postOperation } from '../../mobile/src/offline/operations/postOperation';
import type { LocalPhoto } from '../../mobile/src/offline/pendingOperation';
import type { Phone } from './phone';
import { pickRandom } from './random';

const MAX_BATCH_SIZE = 8;
const QUEUE_POLL_INTERVAL_MS = 10;
const QUEUE_TIMEOUT_MS = 120_000;
const PHOTO_SIZE = { width: 48, height: 64 };

const KIND_WEIGHTS = { text: 14, comment: 2, post: 2, snap: 1, albumSnap: 1 };

type WriteKind = keyof typeof KIND_WEIGHTS;

export interface Write {
  kind: WriteKind;
  /** Also the write's text or snap id, so that a copy stored under another id is still recognized. */
  id: string;
}

const WEIGHTED_KINDS = Object.entries(KIND_WEIGHTS).flatMap(([kind, weight]) =>
  Array<WriteKind>(weight).fill(kind as WriteKind),
);

async function capturePhoto(
  { device: { fileStore } }: Phone,
  snapId: string,
): Promise<LocalPhoto> {
  const path = `${fileStore.cacheDirectory}/capture.jpg`;
  const jpeg = await createLabelledJpeg(snapId);
  await fileStore.writeBase64(path, jpeg.toString('base64'));
  return {
    ...PHOTO_SIZE,
    snapId,
    path,
    takenAt: new Date().toISOString(),
    captionSuggestions: [],
  };
}

function enqueueMessage(
  phone: Phone,
  input: SendMessageInput,
  photo?: LocalPhoto,
): Promise<void> {
  return phone.account.queue.enqueueOperation(messageOperation, {
    id: input.id,
    payload: { chatId: pickRandom(phone.chatIds), input },
    photo,
  });
}

/** Random writes through each phone's PendingOperationQueue. A write is acknowledged when it has left the queue. */
export class Workload {
  readonly acknowledgedWrites: Write[] = [];
  /** How often a write used up its automatic retries, so that its user had to tap it. */
  manualRetryCount = 0;

  constructor(private readonly posts: { id: string; authorId: string }[]) {}

  async runPhone(phone: Phone, isFinished: () => boolean): Promise<void> {
    while (!isFinished()) {
      const writes = Array.from(
        { length: 1 + randomInt(MAX_BATCH_SIZE) },
        () => ({
          kind: pickRandom(WEIGHTED_KINDS),
          id: randomUUID(),
        }),
      );
      for (const write of writes) {
        await this.enqueueWrite(phone, write);
      }
      await this.waitForEmptyQueue(phone);
      this.acknowledgedWrites.push(...writes);
      for (const { id } of writes.filter(({ kind }) => kind === 'post')) {
        this.posts.push({ id, authorId: phone.user.id });
      }
    }
  }

  private pickVisiblePostId({ friendIds }: Phone): string {
    return pickRandom(
      this.posts.filter(post => friendIds.includes(post.authorId)),
    ).id;
  }

  private async enqueueWrite(phone: Phone, { kind, id }: Write): Promise<void> {
    const { queue } = phone.account;
    switch (kind) {
      case 'text':
        return enqueueMessage(phone, { id, kind, body: { text: id } });
      case 'snap':
        return enqueueMessage(
          phone,
          { id, kind, body: { snapId: id } },
          await capturePhoto(phone, id),
        );
      case 'comment':
        return queue.enqueueOperation(commentOperation, {
          id,
          payload: { postId: this.pickVisiblePostId(phone), body: id },
        });
      case 'post':
        return queue.enqueueOperation(postOperation, {
          id,
          payload: { caption: id, visibility: 'all', audienceIds: [] },
          photo: await capturePhoto(phone, id),
        });
      case 'albumSnap':
        return enqueueAlbumSnap(
          queue,
          pickRandom(phone.albumIds),
          await capturePhoto(phone, id),
        );
    }
  }

  private async waitForEmptyQueue({
    account: { queue },
  }: Phone): Promise<void> {
    const deadline = Date.now() + QUEUE_TIMEOUT_MS;
    while (queue.operations.getValue().length > 0) {
      if (Date.now() > deadline) {
        throw new Error(`a queue did not empty within ${QUEUE_TIMEOUT_MS} ms`);
      }
      for (const { id, kind, errorCode } of queue.operations.getValue()) {
        if (errorCode) {
          const error = new RequestError(
            errorCode,
            `${kind} ${id} was refused`,
          );
          if (!isTransientError(error)) {
            throw error;
          }
          this.manualRetryCount += 1;
          await queue.retryOperation(id);
        }
      }
      await sleep(QUEUE_POLL_INTERVAL_MS);
    }
  }
}
