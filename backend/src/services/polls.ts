import type { Message } from '@sameroll/contracts/messages';
import {
  type CreatePollInput,
  isPollClosed,
  type Poll,
} from '@sameroll/contracts/polls';

import type { Database } from '../db/database';
import { insertPoll, updateClosesAt, upsertVote } from '../repository/polls';
import { createNotFoundError, ServiceError } from '../utils/serviceError';
import { assertMessageSender } from './chatAccess';
import type { Dependencies } from './dependencies';
import {
  createInteractiveMessage,
  updateInteractiveMessage,
} from './interactiveMessages';
import { reviseMessage } from './messageLog';
import { loadPollBodies } from './pollBodies';

async function requirePoll(
  db: Database,
  viewerId: string,
  pollId: string,
  currentTime: Date,
): Promise<Poll> {
  const polls = await loadPollBodies(db, viewerId, [pollId], currentTime);
  const poll = polls.get(pollId);
  if (!poll) {
    throw createNotFoundError('poll', pollId);
  }
  return poll;
}

export function createPoll(
  dependencies: Dependencies,
  senderId: string,
  chatId: string,
  input: CreatePollInput,
): Promise<Message> {
  return createInteractiveMessage(
    dependencies,
    { id: input.id, senderId, chatId, kind: 'poll' },
    async (transaction, createdAt) => {
      if (isPollClosed(input.closesAt ?? null, createdAt)) {
        throw new ServiceError(
          'validation_failed',
          `closesAt must be after ${createdAt.toISOString()}, received ${input.closesAt}`,
        );
      }
      await insertPoll(transaction, input);
    },
  );
}

export function setVote(
  dependencies: Dependencies,
  userId: string,
  pollId: string,
  optionIndex: number,
): Promise<Message> {
  return updateInteractiveMessage(
    dependencies,
    userId,
    pollId,
    async transaction => {
      const currentTime = dependencies.clock.getCurrentTime();
      const poll = await requirePoll(transaction, userId, pollId, currentTime);
      if (poll.votes[userId] === optionIndex) {
        return;
      }
      if (poll.isClosed) {
        throw new ServiceError(
          'poll_closed',
          `poll ${pollId} closed at ${poll.closesAt}`,
        );
      }
      if (optionIndex >= poll.options.length) {
        throw new ServiceError(
          'validation_failed',
          `optionIndex must be less than ${poll.options.length}, received ${optionIndex}`,
        );
      }
      await upsertVote(transaction, pollId, userId, optionIndex);
      await reviseMessage(transaction, pollId);
    },
  );
}

export function closePoll(
  dependencies: Dependencies,
  userId: string,
  pollId: string,
): Promise<Message> {
  return updateInteractiveMessage(
    dependencies,
    userId,
    pollId,
    async (transaction, message) => {
      const currentTime = dependencies.clock.getCurrentTime();
      const poll = await requirePoll(transaction, userId, pollId, currentTime);
      assertMessageSender(message, userId);
      if (!poll.isClosed) {
        await updateClosesAt(transaction, pollId, currentTime);
        await reviseMessage(transaction, pollId);
      }
    },
  );
}
