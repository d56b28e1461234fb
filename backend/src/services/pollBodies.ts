import { isPollClosed, type Poll } from '@sameroll/contracts/polls';

import type { Database } from '../db/database';
import { findPolls, type PollRow } from '../repository/polls';

function buildPoll(
  { question, options, closesAt, votes }: PollRow,
  currentTime: Date,
): Poll {
  return {
    question,
    options,
    votes: Object.fromEntries(
      votes.map(vote => [vote.voter.id, vote.optionIndex]),
    ),
    voters: votes.map(vote => vote.voter),
    closesAt,
    isClosed: isPollClosed(closesAt, currentTime),
  };
}

/** The body of each message as the viewer sees it, by message id. The caller has checked access. */
export async function loadPollBodies(
  db: Database,
  viewerId: string,
  messageIds: string[],
  currentTime: Date,
): Promise<Map<string, Poll>> {
  const rows = await findPolls(db, viewerId, messageIds);
  return new Map(rows.map(row => [row.id, buildPoll(row, currentTime)]));
}
