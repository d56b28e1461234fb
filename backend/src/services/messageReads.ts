import {
  type Message,
  MESSAGE_CHANGES_PAGE_SIZE,
  MESSAGE_PAGE_SIZE,
  type MessageChanges,
  type MessageChangesQuery,
  type MessagePage,
} from '@sameroll/contracts/messages';

import type { Database } from '../db/database';
import {
  countMessages,
  findMessagesBefore,
  findMessagesRevisedAfter,
  findMessageWithViewers,
  type InteractiveKind,
  type MessageRow,
} from '../repository/messageReads';
import { requireMembership, requireVisibleMessageRow } from './chatAccess';
import type { Dependencies } from './dependencies';
import { loadGameBodies } from './gameBodies';
import { loadInstantBodies } from './instantBodies';
import { loadPollBodies } from './pollBodies';

type ReadDependencies = Pick<Dependencies, 'db' | 'clock'>;

type BodyLoader<Body> = (
  db: Database,
  viewerId: string,
  messageIds: string[],
  currentTime: Date,
) => Promise<Map<string, Body>>;

type InteractiveBodies = Awaited<ReturnType<typeof loadInteractiveBodies>>;

/** Queries only the kinds that occur in rows. */
async function loadInteractiveBodies(
  { db, clock }: ReadDependencies,
  viewerId: string,
  rows: MessageRow[],
) {
  async function loadKind<Body>(kind: InteractiveKind, load: BodyLoader<Body>) {
    const messageIds = rows.filter(row => row.kind === kind).map(row => row.id);
    return messageIds.length > 0
      ? load(db, viewerId, messageIds, clock.getCurrentTime())
      : new Map<string, Body>();
  }

  return {
    instant: await loadKind('instant', loadInstantBodies),
    poll: await loadKind('poll', loadPollBodies),
    game: await loadKind('game', loadGameBodies),
  };
}

function attachBody(row: MessageRow, bodies: InteractiveBodies): Message {
  if (row.kind === 'text' || row.kind === 'snap' || row.kind === 'deleted') {
    return row;
  }
  const body = bodies[row.kind].get(row.id);
  // The body is missing when the message was deleted between the two queries.
  return body ? ({ ...row, body } as Message) : { ...row, kind: 'deleted' };
}

/** Completes rows that viewerId may see with the bodies that depend on the viewer. */
export async function buildMessages(
  dependencies: ReadDependencies,
  viewerId: string,
  rows: MessageRow[],
): Promise<Message[]> {
  const bodies = await loadInteractiveBodies(dependencies, viewerId, rows);
  return rows.map(row => attachBody(row, bodies));
}

export async function buildMessage(
  dependencies: ReadDependencies,
  viewerId: string,
  row: MessageRow,
): Promise<Message> {
  return attachBody(
    row,
    await loadInteractiveBodies(dependencies, viewerId, [row]),
  );
}

export async function getVisibleMessage(
  dependencies: ReadDependencies,
  viewerId: string,
  messageId: string,
): Promise<Message> {
  const row = await requireVisibleMessageRow(
    dependencies.db,
    viewerId,
    messageId,
  );
  return buildMessage(dependencies, viewerId, row);
}

/** The message as each of candidateIds sees it, without those who may not. A text or a snap takes one query. */
export async function loadMessageByViewer(
  dependencies: ReadDependencies,
  messageId: string,
  candidateIds: string[],
): Promise<Map<string, Message>> {
  const messageByViewer = new Map<string, Message>();
  const result = await findMessageWithViewers(
    dependencies.db,
    messageId,
    candidateIds,
  );
  if (result) {
    for (const viewerId of result.viewerIds) {
      const message = await buildMessage(dependencies, viewerId, result.row);
      messageByViewer.set(viewerId, message);
    }
  }
  return messageByViewer;
}

export async function listMessages(
  dependencies: ReadDependencies,
  viewerId: string,
  chatId: string,
  cursor?: number,
): Promise<MessagePage> {
  // The revision is read before the messages, so a concurrent change is repeated by the next catch-up, never skipped.
  const membership = await requireMembership(dependencies.db, viewerId, chatId);
  const rows = await findMessagesBefore(
    dependencies.db,
    membership,
    cursor || membership.revision + 1,
    MESSAGE_PAGE_SIZE + 1,
  );
  const pageRows = rows.slice(0, MESSAGE_PAGE_SIZE);
  const cursorRow = rows.length > pageRows.length ? pageRows.at(-1) : undefined;
  return {
    items: await buildMessages(dependencies, viewerId, pageRows),
    nextCursor: cursorRow ? String(cursorRow.sequenceNumber) : null,
    revision: membership.revision,
  };
}

export async function listMessageChanges(
  dependencies: ReadDependencies,
  viewerId: string,
  chatId: string,
  { afterRevision, fromSequenceNumber }: MessageChangesQuery,
): Promise<MessageChanges> {
  const { db } = dependencies;
  const membership = await requireMembership(db, viewerId, chatId);
  const rows = await findMessagesRevisedAfter(
    db,
    membership,
    afterRevision,
    MESSAGE_CHANGES_PAGE_SIZE + 1,
  );
  const pageRows = rows.slice(0, MESSAGE_CHANGES_PAGE_SIZE);
  const cursorRow = rows.length > pageRows.length ? pageRows.at(-1) : undefined;
  const revision = cursorRow?.revision ?? membership.revision;
  return {
    items: await buildMessages(dependencies, viewerId, pageRows),
    revision,
    hasMore: cursorRow !== undefined,
    messageCount: await countMessages(db, membership, {
      first: fromSequenceNumber,
      last: revision,
    }),
  };
}
