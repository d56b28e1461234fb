import type { Chat } from '@sameroll/contracts/chats';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHATS_QUERY_KEY } from '../../api/chats';
import { ChipRow } from '../../components/ChipRow';
import { ChoiceChip } from '../../components/ChoiceChip';
import { QueryList } from '../../components/QueryList';
import { RoundButton } from '../../components/RoundButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { SkeletonUserRows } from '../../components/SkeletonShape';
import { StatusMessage } from '../../components/StatusMessage';
import { TitleBar } from '../../components/TitleBar';
import { ChatListItem } from '../../features/chats/components/ChatListItem';
import {
  useChats,
  useEnabledChatKinds,
} from '../../features/chats/hooks/useChats';
import { useNewChatMenu } from '../../features/chats/hooks/useNewChatMenu';
import {
  buildChatRows,
  listUndeliverable,
} from '../../features/chats/lib/chatRows';
import { UndeliverableMessages } from '../../features/messages/components/UndeliverableMessages';
import { usePendingOperations } from '../../features/queue/hooks/usePendingOperations';
import { messageOperation } from '../../offline/operations/messageOperation';
import { SPACING } from '../../theme/metrics';
import { useRefetchOnFocus } from '../../utils/useRefetchOnFocus';

interface ChatFilter {
  title: string;
  emptyTitle: string;
  kind?: Chat['kind'];
}

const ALL_CHATS_FILTER: ChatFilter = {
  title: 'All',
  emptyTitle: 'No chats yet',
};
const FILTERS: ChatFilter[] = [
  ALL_CHATS_FILTER,
  { title: 'Direct', emptyTitle: 'No direct messages yet', kind: 'dm' },
  { title: 'Groups', emptyTitle: 'No groups yet', kind: 'group' },
];

/** The locked screen opens it on the stack, with a dismissButton. */
export function ChatsScreen({ dismissButton }: { dismissButton?: 'back' }) {
  const chats = useChats();
  const pendingMessages = usePendingOperations(messageOperation);
  const enabledKinds = useEnabledChatKinds();
  const openNewChatMenu = useNewChatMenu();
  const [selectedFilter, setSelectedFilter] = useState(ALL_CHATS_FILTER);
  useRefetchOnFocus(CHATS_QUERY_KEY);

  const hasFilters =
    enabledKinds.dm && enabledKinds.group && chats.data?.length !== 0;
  const activeFilter = hasFilters ? selectedFilter : ALL_CHATS_FILTER;
  const rows =
    chats.data && buildChatRows(chats.data, pendingMessages, activeFilter.kind);
  const undeliverable = chats.data
    ? listUndeliverable(chats.data, pendingMessages)
    : [];

  return (
    <ScreenFrame
      header={
        <TitleBar
          title="Chats"
          dismissButton={dismissButton}
          trailing={
            openNewChatMenu && (
              <RoundButton
                icon={SquarePen}
                label="New chat"
                onPress={openNewChatMenu}
              />
            )
          }
        />
      }
    >
      {hasFilters && (
        <View style={styles.filters}>
          <ChipRow role="tablist">
            {FILTERS.map(filter => (
              <ChoiceChip
                key={filter.title}
                role="tab"
                title={filter.title}
                isSelected={filter === activeFilter}
                onPress={() => setSelectedFilter(filter)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <QueryList
        query={{ ...chats, data: rows }}
        keyExtractor={row => row.chat.id}
        renderItem={({ item }) => <ChatListItem {...item} />}
        estimatedItemSize={86}
        header={
          undeliverable.length > 0 ? (
            <UndeliverableMessages operations={undeliverable} />
          ) : undefined
        }
        skeleton={<SkeletonUserRows />}
        emptyMessage={
          enabledKinds.dm || enabledKinds.group ? (
            <StatusMessage
              icon={MessageCircle}
              title={activeFilter.emptyTitle}
              description="Your conversations with friends show up here."
              action={
                openNewChatMenu && {
                  title: 'Start a chat',
                  onPress: openNewChatMenu,
                }
              }
            />
          ) : (
            <StatusMessage
              icon={MessageCircleOff}
              title="Chats are turned off"
              description="Your parent can turn them back on."
            />
          )
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
