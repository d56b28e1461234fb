import type { Poll } from '@sameroll/contracts/polls';
import type { UserSummary } from '@sameroll/contracts/users';

export interface OptionResult {
  text: string;
  /** The viewer first. */
  voters: UserSummary[];
  /** The fraction of all votes, from 0 to 1. */
  voteShare: number;
  isSelected: boolean;
}

/** pendingIndex is a vote of the viewer that the server has not confirmed yet. */
export function calculateResults(
  { options, votes, voters }: Poll,
  viewer: UserSummary,
  pendingIndex?: number,
): OptionResult[] {
  const selectedIndex = pendingIndex ?? votes[viewer.id];
  const otherVoters = voters.filter(voter => voter.id !== viewer.id);
  const voteCount = otherVoters.length + (selectedIndex === undefined ? 0 : 1);

  return options.map((text, optionIndex) => {
    const isSelected = optionIndex === selectedIndex;
    const optionVoters = [
      ...(isSelected ? [viewer] : []),
      ...otherVoters.filter(voter => votes[voter.id] === optionIndex),
    ];
    const voteShare = optionVoters.length / Math.max(voteCount, 1);
    return { text, voters: optionVoters, voteShare, isSelected };
  });
}
