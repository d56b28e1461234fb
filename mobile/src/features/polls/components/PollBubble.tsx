import { StyleSheet, View } from 'react-native';

import { closePoll, type PollMessage, setVote } from '../../../api/polls';
import { ThemedText } from '../../../components/ThemedText';
import { useTimeText } from '../../../components/useTimeText';
import { useHasTimePassed } from '../../../utils/useHasTimePassed';
import { useIsLocked } from '../../limits/hooks/useIsLocked';
import { MessageCard } from '../../messages/components/MessageCard';
import { MessageCardFooter } from '../../messages/components/MessageCardFooter';
import { useMessageMutation } from '../../messages/hooks/useMessageMutation';
import { useProfile } from '../../profile/hooks/useProfile';
import { calculateResults } from '../lib/pollResults';
import { describeOpenPoll, formatVoteCount } from '../lib/pollText';
import { PollOptionRow } from './PollOptionRow';

export function PollBubble({ message }: { message: PollMessage }) {
  const poll = message.body;
  const profile = useProfile();
  const isLocked = useIsLocked();
  const isClosed = useHasTimePassed(poll.closesAt) || poll.isClosed;
  const voteMutation = useMessageMutation(message, setVote);
  const closeMutation = useMessageMutation(message, closePoll);
  const pendingIndex = voteMutation.isPending
    ? voteMutation.variables
    : undefined;
  const results = calculateResults(poll, profile, pendingIndex);
  const hasVoted = results.some(result => result.isSelected);
  const footerText = useTimeText(() =>
    isClosed
      ? `Poll closed · ${formatVoteCount(poll.voters.length)}`
      : describeOpenPoll(poll.closesAt, hasVoted),
  );

  return (
    <MessageCard message={message} kindTitle="Poll">
      <ThemedText variant="strong" align="left">
        {poll.question}
      </ThemedText>
      <View role="radiogroup" aria-label={poll.question} style={styles.options}>
        {results.map((result, optionIndex) => (
          <PollOptionRow
            key={result.text}
            {...result}
            isReadOnly={isClosed || isLocked}
            onVote={() => voteMutation.mutate(optionIndex)}
          />
        ))}
      </View>
      <MessageCardFooter
        text={footerText}
        endAction={{
          title: 'Close poll',
          isAvailable: !isClosed && message.senderId === profile.id,
          isPending: closeMutation.isPending,
          confirmation: {
            title: 'Close this poll?',
            description: 'Nobody can vote or change their vote after that.',
            confirmTitle: 'Close for everyone',
            onConfirm: () => closeMutation.mutate(),
          },
        }}
      />
    </MessageCard>
  );
}

const styles = StyleSheet.create({
  options: { gap: 6 },
});
