import { GROUP_MAX_MEMBER_COUNT } from '@sameroll/contracts/chats';
import { StyleSheet, View } from 'react-native';

import { removeHiddenGroupMembers } from '../../api/chats';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionLabel } from '../../components/SectionLabel';
import { SkeletonUserRows } from '../../components/SkeletonShape';
import { SurfaceCard } from '../../components/SurfaceCard';
import { ThemedText } from '../../components/ThemedText';
import { TitleBar } from '../../components/TitleBar';
import { useAccount } from '../../context/AccountContext';
import { ChatAvatar } from '../../features/chats/components/ChatAvatar';
import { ChatFallback } from '../../features/chats/components/ChatFallback';
import { GroupMemberLine } from '../../features/chats/components/GroupMemberLine';
import { GroupSettingsCard } from '../../features/chats/components/GroupSettingsCard';
import { LeaveGroupButton } from '../../features/chats/components/LeaveGroupButton';
import { useChatMutation } from '../../features/chats/hooks/useChatMutation';
import { useChat } from '../../features/chats/hooks/useChats';
import { getChatTitle } from '../../features/chats/lib/chatNames';
import { HiddenMembersRow } from '../../features/friends/components/HiddenMembersRow';
import type { ScreenProps } from '../../navigation/routes/rootRoutes';
import { SPACING } from '../../theme/metrics';

export function GroupDetailsScreen({ route }: ScreenProps<'GroupDetails'>) {
  const { userId } = useAccount();
  const chatQuery = useChat(route.params.chatId);
  const hiddenMemberRemoval = useChatMutation(removeHiddenGroupMembers);
  const chat = chatQuery.data;

  if (!chat) {
    return <ChatFallback query={chatQuery} skeleton={<SkeletonUserRows />} />;
  }
  return (
    <ScreenFrame
      header={
        <TitleBar
          title="Group details"
          variant="centered"
          dismissButton="back"
        />
      }
    >
      <ScrollBody onRefresh={chatQuery.refetch}>
        <View style={styles.identity}>
          <ChatAvatar chat={chat} size={62} />
          <ThemedText role="heading" variant="title" align="center">
            {getChatTitle(chat, userId)}
          </ThemedText>
        </View>
        <GroupSettingsCard chat={chat} />
        <SectionLabel
          title={`Members · ${chat.members.length + chat.hiddenMemberCount} of ${GROUP_MAX_MEMBER_COUNT}`}
        />
        <SurfaceCard style={styles.members}>
          {chat.members.map(member => (
            <GroupMemberLine key={member.id} chat={chat} member={member} />
          ))}
          <HiddenMembersRow
            memberCount={chat.hiddenMemberCount}
            consequence="They won't see this group or its messages any more."
            onRemove={() => hiddenMemberRemoval.mutate(chat.id)}
          />
        </SurfaceCard>
        <LeaveGroupButton chat={chat} />
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.sm },
  members: { paddingRight: SPACING.xs },
});
