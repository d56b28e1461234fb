import { randomUUID } from 'node:crypto';

import { setUpDm } from '@sameroll/dev/testing/testChats';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

import { queryRows } from '../db/database';
import { buildChatVisibleSql } from './chatPredicates';

const backend = await setUpTestBackend();

test('evaluates without an error on a DM that the viewer is not in', async () => {
  await setUpDm(backend);

  const rows = await queryRows(
    backend.db,
    `select ${buildChatVisibleSql('chats', ':viewerId')} from chats`,
    { viewerId: randomUUID() },
  );

  expect(rows).toHaveLength(1);
});
