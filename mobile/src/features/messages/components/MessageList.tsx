import { KeyboardAwareLegendList } from '@legendapp/list/keyboard';
import type { LegendListRef } from '@legendapp/list/react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '../../../components/RoundButton';
import { useAccount } from '../../../context/AccountContext';
import { useDisplayPreferences } from '../../../context/DeviceContext';
import { SPACING } from '../../../theme/metrics';
import type { Thread } from '../hooks/useThread';
import { getSenderId, type ThreadRow } from '../lib/threadRows';
import { MessageListItem } from './MessageListItem';
import { OlderMessagesStatus } from './OlderMessagesStatus';

interface MessageListProps {
  rows: ThreadRow[];
  thread: Thread;
  isInGroup: boolean;
}

export function MessageList({ rows, thread, isInGroup }: MessageListProps) {
  const insets = useSafeAreaInsets();
  const animated = !useDisplayPreferences().isReducedMotion;
  const listRef = useRef<LegendListRef>(null);
  const [isNearEnd, setIsNearEnd] = useState(true);
  const { hasOlderMessages, olderPage } = thread;
  const lastEntry = rows.at(-1)?.entry;
  const { userId } = useAccount();
  const lastOwnId =
    lastEntry && getSenderId(lastEntry, userId) === userId && lastEntry.id;
  const previousOwnId = useRef(lastOwnId);

  useEffect(
    () => listRef.current?.getState().listen('isNearEnd', setIsNearEnd),
    [],
  );

  // Sending returns to the end of the thread. An incoming message leaves the scroll position alone.
  useEffect(() => {
    if (lastOwnId && lastOwnId !== previousOwnId.current) {
      void listRef.current?.scrollToEnd({ animated });
    }
    previousOwnId.current = lastOwnId;
  }, [animated, lastOwnId]);

  function loadOlderPage() {
    if (hasOlderMessages && !olderPage.isPending) {
      olderPage.mutate();
    }
  }

  return (
    <>
      <KeyboardAwareLegendList
        ref={listRef}
        data={rows}
        keyExtractor={row => row.entry.id}
        getItemType={row => row.entry.kind}
        renderItem={({ item }) => (
          <MessageListItem {...item} isInGroup={isInGroup} />
        )}
        estimatedItemSize={64}
        recycleItems={false}
        alignItemsAtEnd
        initialScrollAtEnd
        maintainScrollAtEnd
        maintainVisibleContentPosition
        onStartReached={loadOlderPage}
        onStartReachedThreshold={1}
        ListHeaderComponent={<OlderMessagesStatus thread={thread} />}
        // The composer gives up the home indicator's inset above the keyboard, so the list rises that much less.
        keyboardOffset={insets.bottom}
        keyboardDismissMode="interactive"
        style={styles.list}
      />
      {!isNearEnd && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={styles.endButton}
        >
          <RoundButton
            icon={ChevronDown}
            label="Go to the latest message"
            onPress={() => listRef.current?.scrollToEnd({ animated })}
          />
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  endButton: { position: 'absolute', right: SPACING.lg, bottom: SPACING.sm },
});
