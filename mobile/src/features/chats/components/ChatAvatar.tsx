import type { Chat } from '@sameroll/contracts/chats';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '../../../components/IconBadge';
import { UserAvatar } from '../../../components/UserAvatar';
import { useAccount } from '../../../context/AccountContext';
import { RADIUS } from '../../../theme/metrics';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/useStyles';
import { findPeer, listOtherMembers } from '../lib/chatNames';

const GROUP_MEMBER_SCALE = 0.62;

/** The peer of a DM, or two overlapping members of a group. */
export function ChatAvatar({ chat, size }: { chat: Chat; size: number }) {
  const styles = useStyles(buildStyles);
  const { userId } = useAccount();
  const peer = findPeer(chat, userId);
  if (peer) {
    return <UserAvatar user={peer} size={size} />;
  }
  const otherMembers = listOtherMembers(chat, userId);
  const [backMember, frontMember] =
    otherMembers.length >= 2 ? otherMembers : chat.members;
  if (!backMember || !frontMember) {
    return <IconBadge icon={Users} size={size} />;
  }
  const memberSize = Math.round(size * GROUP_MEMBER_SCALE);
  return (
    <View style={{ width: size, height: size }}>
      <UserAvatar user={backMember} size={memberSize} />
      <View style={styles.front}>
        <UserAvatar user={frontMember} size={memberSize} />
      </View>
    </View>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    front: {
      position: 'absolute',
      right: -2,
      bottom: -2,
      borderRadius: RADIUS.pill,
      borderWidth: 2,
      borderColor: colors.surface,
    },
  });
