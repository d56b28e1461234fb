import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import {
  fetchMessages,
  sendSnap,
  sendText,
  setUpDm,
} from '@sameroll/dev/testing/testChats';
import { listIds } from '@sameroll/dev/testing/testClient';
import { createTestSnap } from '@sameroll/dev/testing/testPosts';
import {
  createPostWithViewers,
  createTestComment,
} from '@sameroll/dev/testing/testReactions';
import { createTestReport } from '@sameroll/dev/testing/testReports';
import { createAdditionalSession } from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

import { runOperatorCommand } from './operatorCommands';

const backend = await setUpTestBackend();

function runCommand(...values) {
  return runOperatorCommand(backend, values);
}

async function createReportedPost() {
  const { friend, post, ...users } = await createPostWithViewers(backend);
  const reportId = await createTestReport(friend, 'post', post.id);
  return { ...users, friend, post, reportId };
}

async function createReportedComment(body) {
  const { author, friend, post } = await createPostWithViewers(backend);
  const comment = await createTestComment(friend, post.id, body);
  const reportId = await createTestReport(author, 'comment', comment.id);
  return { friend, comment, reportId, listUrl: `/posts/${post.id}/comments` };
}

test('lists the text of a comment that its author has since deleted', async () => {
  const { friend, comment, listUrl } = await createReportedComment('An insult');
  await friend.delete(`${listUrl}/${comment.id}`);

  expect(await runCommand('reports')).toContain("comment 'An insult'");
});

test('escapes line breaks and terminal codes in reported text', async () => {
  await createReportedComment('one\ntwo\u001B[2J');

  expect(await runCommand('reports')).toContain("'one\\ntwo\\x1B[2J'");
});

test('writes the reported photo to a file', async () => {
  const { author, post, reportId } = await createReportedPost();
  const outputPath = path.join(backend.config.MEDIA_DIRECTORY, 'report.jpg');

  await runCommand('photo', reportId, outputPath);

  expect(await readFile(outputPath)).toEqual(
    (await author.get(`/media/${post.snap.mediaKey}`)).body,
  );
});

test('closes a dismissed report and keeps its content', async () => {
  const { friend, post, reportId } = await createReportedPost();

  await runCommand('dismiss', reportId);

  expect(await runCommand('reports')).not.toContain(reportId);
  expect(await listIds(friend, '/feed')).toEqual([post.id]);
});

test.each([
  ['post', 'id'],
  ['snap', 'snapId'],
])('deletes the post when its %s is removed', async (kind, idField) => {
  const { author, friend, post } = await createPostWithViewers(backend);

  await runCommand(
    'remove',
    await createTestReport(friend, kind, post[idField]),
  );

  expect(await listIds(author, '/journal')).toEqual([]);
});

test('closes the other reports about removed content', async () => {
  const { otherFriend, post, reportId } = await createReportedPost();
  const otherReportId = await createTestReport(otherFriend, 'post', post.id);

  await runCommand('remove', reportId);

  expect(await runCommand('reports')).not.toContain(otherReportId);
});

test('removes a comment', async () => {
  const { friend, reportId, listUrl } = await createReportedComment('Spam');

  await runCommand('remove', reportId);

  expect(await listIds(friend, listUrl)).toEqual([]);
});

test('removes a message', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  const message = await sendText(friend, chat.id);

  await runCommand(
    'remove',
    await createTestReport(user, 'message', message.id),
  );

  expect(await fetchMessages(user, chat.id)).toMatchObject([
    { kind: 'deleted' },
  ]);
});

test('deletes the photo of a removed message', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  const snap = await createTestSnap(friend);
  const message = await sendSnap(friend, chat.id, snap.id);

  await runCommand(
    'remove',
    await createTestReport(user, 'message', message.id),
  );

  expect((await friend.get(`/media/${snap.mediaKey}`)).status).toBe(404);
});

test('signs a suspended account out and refuses a new sign-in', async () => {
  const { author } = await createReportedPost();

  await runCommand('suspend', `@${author.profile.username.toUpperCase()}`);

  expect((await author.get('/profile')).status).toBe(401);
  await expect(createAdditionalSession(backend, author)).rejects.toMatchObject({
    code: 'account_suspended',
  });
});

test('hides the posts of a suspended account until it is restored', async () => {
  const { author, friend, post } = await createReportedPost();

  await runCommand('suspend', author.profile.username);
  expect(await listIds(friend, '/feed')).toEqual([]);

  await runCommand('restore', author.profile.username);
  expect(await listIds(friend, '/feed')).toEqual([post.id]);
});

test('does not restore a deleted account', async () => {
  const { author } = await createReportedPost();
  await author.delete('/account');

  await expect(runCommand('restore', author.profile.username)).rejects.toThrow(
    'was not found',
  );
});

test.each([
  [[], 'npm run operator -- suspend USERNAME'],
  [['remove'], 'npm run operator -- remove REPORT_ID'],
  [['remove', '12'], 'REPORT_ID must be a UUID'],
  [['dismiss', randomUUID()], 'was not found'],
])('explains invalid arguments, case %#', async (values, expectedMessage) => {
  await expect(runCommand(...values)).rejects.toThrow(expectedMessage);
});
