import type { UserSummary } from '@sameroll/contracts/users';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import moment from 'moment';

import type { PollMessage } from '../../../api/polls';
import type { IconGlyph } from '../../../components/Icon';
import { formatCount } from '../../../utils/formatCount';
import { getMemberName } from '../../../utils/formatNames';

/** "18:20", "tomorrow, 18:20", "Friday, 18:20", "3 May, 18:20". */
function formatDeadline(timestamp: string, currentTime = moment()): string {
  return moment(timestamp).calendar(currentTime, {
    sameDay: 'HH:mm',
    nextDay: '[tomorrow], HH:mm',
    nextWeek: 'dddd, HH:mm',
    sameElse: 'D MMM, HH:mm',
  });
}

export function formatVoteCount(voteCount: number): string {
  return voteCount === 0 ? 'No votes' : formatCount(voteCount, 'vote');
}

/** "3 votes: You, Amara, Maya". */
export function describeVoters(
  voters: UserSummary[],
  viewerId: string,
): string {
  const names = voters.map(voter => getMemberName(voter, viewerId)).join(', ');
  return [formatVoteCount(voters.length), names].filter(Boolean).join(': ');
}

export function describeOpenPoll(
  closesAt: string | null,
  hasVoted: boolean,
): string {
  if (!closesAt) {
    return hasVoted ? 'You can change your vote' : 'Pick one';
  }
  return `${hasVoted ? 'Change your vote' : 'Vote'} until ${formatDeadline(closesAt)}`;
}

export function getPollPreview(
  { sender, body }: PollMessage,
  viewerId: string,
): { icon: IconGlyph; text: string } {
  return {
    icon: ChartNoAxesColumn,
    text: `${getMemberName(sender, viewerId)}: ${body.question}`,
  };
}
