import { randomUUID } from 'node:crypto';

import { hashPhoneNumber } from '@sameroll/contracts/phone';
import type { TestClient } from '@sameroll/dev/testing/testClient';
import { createTestImage } from '@sameroll/dev/testing/testMedia';
import { buildReportInput } from '@sameroll/dev/testing/testReports';
import {
  fillRouteParams,
  type RegisteredRoute,
} from '@sameroll/dev/testing/testRoutes';
import type { TestUser } from '@sameroll/dev/testing/testUser';
import {
  createTestRoute,
  createWorkoutInput,
} from '@sameroll/dev/testing/testWorkouts';

import type { RouteFixture } from './routeFixture';

interface SampleRequest {
  params: Record<string, string>;
  querystring: Record<string, string>;
  body?: object;
}

const IMAGE_BYTES = await createTestImage().jpeg().toBuffer();
const TIMESTAMP = '2099-05-06T08:10:00+01:00';
const TIME_ZONE = 'Europe/Lisbon';

/** A create repeats an existing id, since a repeat returns the stored result and must do so for its creator only. */
function buildBodies(
  { contentIds }: RouteFixture,
  otherUser: TestUser,
): Record<string, object> {
  const { postId, snapId, workoutId, mediaKey } = contentIds;
  const memberIds = [otherUser.id];
  const postFields = {
    caption: 'Hello',
    visibility: 'custom',
    audienceIds: memberIds,
  };
  return {
    'POST /auth/start': { email: 'sample@example.com' },
    'POST /auth/verify': { phone: '+12025550100', code: '123456' },
    'POST /account/addresses': { email: 'sample@example.com', code: '123456' },
    'POST /profile': {
      username: 'sample',
      displayName: 'Sam',
      birthYear: 1990,
      timeZone: TIME_ZONE,
      isParent: false,
    },
    'PATCH /profile': {
      displayName: 'Sam',
      timeZone: TIME_ZONE,
      isParent: false,
      swapTab: 'albums',
      defaultVisibility: 'all',
      isDiscoverableByPhone: false,
      mutedNotificationKinds: ['boost'],
    },
    'POST /friend-requests': { inviteCode: otherUser.profile.inviteCode },
    'POST /contacts/matches': {
      phoneHashes: [hashPhoneNumber('+12025550100')],
    },
    'POST /reports': buildReportInput('comment', contentIds.commentId),

    'PUT /media': IMAGE_BYTES,
    'POST /media/access-checks': { mediaKeys: [mediaKey] },
    'POST /snaps': {
      id: snapId,
      mediaKey,
      takenAt: TIMESTAMP,
      captionSuggestions: ['Hello'],
    },
    'POST /workouts': createWorkoutInput({
      id: workoutId,
      route: createTestRoute(2),
    }),
    'POST /posts': { id: postId, snapId, workoutId, ...postFields },
    'PATCH /posts/:postId': postFields,
    'POST /posts/:postId/comments': { id: contentIds.commentId, body: 'Hello' },
    'PUT /notifications/read-marker': { createdAt: TIMESTAMP },

    'POST /albums': { id: contentIds.albumId, name: 'Sample', memberIds },
    'PATCH /albums/:albumId': { name: 'Sample' },
    'POST /albums/:albumId/members': { memberIds },

    'POST /chats': {
      id: contentIds.chatId,
      kind: 'group',
      name: 'Sample',
      memberIds,
    },
    'PATCH /chats/:chatId': { name: 'Sample' },
    'POST /chats/:chatId/members': { memberIds },
    'PUT /chats/:chatId/read-marker': { sequenceNumber: 1 },
    'POST /chats/:chatId/messages': {
      id: contentIds.messageId,
      kind: 'text',
      body: { text: 'Hello' },
    },
    'POST /chats/:chatId/polls': {
      id: contentIds.pollId,
      question: 'Dinner?',
      options: ['Yes', 'No'],
      closesAt: TIMESTAMP,
    },
    'PUT /polls/:pollId/vote': { optionIndex: 0 },
    'POST /chats/:chatId/games': {
      id: contentIds.gameId,
      type: 'tictactoe',
      opponentId: otherUser.id,
    },
    'POST /games/:gameId/moves': { moveIndex: 0, cellIndex: 0 },
    'PUT /games/:gameId/guess': { guessedUserId: otherUser.id },
    'POST /instants': {
      id: contentIds.instantId,
      recipientId: otherUser.id,
      mediaKey,
    },
    'POST /instants/:instantId/open': { attemptId: randomUUID() },

    'POST /link-requests': { linkCode: 'ABCD2345' },
    'PATCH /parent-links/:userId': {
      timeZone: TIME_ZONE,
      dailyLimitMin: 240,
      quietStart: null,
      quietEnd: null,
      disabled: [],
    },
    'POST /usage': { sentAt: TIMESTAMP, epochMinutes: [1] },
  };
}

function buildQuerystrings({
  teen,
}: RouteFixture): Record<string, Record<string, string>> {
  return {
    'GET /chats/:chatId/changes': { afterRevision: '0' },
    'GET /users': { username: teen.profile.username },
  };
}

/** A request that passes the route's schemas and refers to the fixture's content. Its body names otherUser. */
export function buildSampleRequest(
  { name }: RegisteredRoute,
  fixture: RouteFixture,
  otherUser = fixture.teen,
): SampleRequest {
  const { contentIds } = fixture;
  const gameId = /\/(moves|resign)$/.test(name)
    ? contentIds.ticTacToeId
    : contentIds.gameId;
  return {
    params: { ...contentIds, gameId, userId: fixture.teen.id, emoji: '🔥' },
    querystring: buildQuerystrings(fixture)[name] ?? {},
    body: buildBodies(fixture, otherUser)[name],
  };
}

export function sendRequest(
  client: TestClient,
  { method, url }: RegisteredRoute,
  { params, querystring, body }: SampleRequest,
) {
  const search = new URLSearchParams(querystring).toString();
  return client[method](`${fillRouteParams(url, params)}?${search}`, body);
}
