import fc from 'fast-check';

import * as albums from './albumOperations';
import * as groups from './groupOperations';
import * as messages from './messageOperations';
import * as posts from './postOperations';
import type { Operation } from './StepContext';
import * as users from './userOperations';

const CHOICES_PER_STEP = 24;

const WEIGHTED_OPERATIONS: [operation: Operation, weight: number][] = [
  [users.addFriend, 18],
  [users.requestFriendship, 3],
  [users.removeFriend, 3],
  [users.starFriend, 10],
  [users.unstarFriend, 3],
  [users.blockUser, 5],
  [users.unblockUser, 10],
  [users.setDisabledFeatures, 6],
  [users.deleteAccount, 1],
  [users.runPurgeJob, 2],
  [posts.createPost, 14],
  [posts.changeVisibility, 6],
  [posts.deletePost, 3],
  [posts.addBoost, 10],
  [posts.addComment, 10],
  [posts.deleteComment, 2],
  [albums.createAlbum, 4],
  [albums.addAlbumMember, 10],
  [albums.removeAlbumMember, 2],
  [albums.addAlbumSnap, 14],
  [albums.removeAlbumSnap, 2],
  [albums.deleteAlbum, 1],
  [groups.createChat, 7],
  [groups.addGroupMember, 12],
  [groups.removeGroupMember, 3],
  [messages.sendText, 6],
  [messages.sendSnap, 10],
  [messages.sendInstant, 4],
  [messages.deleteMessage, 3],
  [messages.createPoll, 3],
  [messages.castVote, 8],
  [messages.startGuessGame, 8],
];

export const OPERATION_NAMES = WEIGHTED_OPERATIONS.map(([{ name }]) => name);

export interface Step {
  operation: Operation;
  /** Decide who acts on what, and which reads follow. */
  choices: number[];
}

export const stepArbitrary: fc.Arbitrary<Step> = fc
  .record({
    operation: fc.oneof(
      ...WEIGHTED_OPERATIONS.map(([operation, weight]) => ({
        arbitrary: fc.constant(operation),
        weight,
      })),
    ),
    choices: fc.noShrink(
      fc.array(fc.nat(), {
        minLength: CHOICES_PER_STEP,
        maxLength: CHOICES_PER_STEP,
      }),
    ),
  })
  .map(step => ({ ...step, [fc.toStringMethod]: () => step.operation.name }));
