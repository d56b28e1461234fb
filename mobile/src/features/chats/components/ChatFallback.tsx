import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactNode } from 'react';

import { QueryFallback } from '../../../components/QueryFallback';
import { ScreenFrame } from '../../../components/ScreenFrame';
import { ScrollBody } from '../../../components/ScrollBody';
import { StatusMessage } from '../../../components/StatusMessage';
import { TitleBar } from '../../../components/TitleBar';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import type { ChatQuery } from '../hooks/useChats';

/** The whole screen while its chat is loading, has failed to load, or is no longer visible. */
export function ChatFallback({
  query,
  skeleton,
}: {
  query: ChatQuery;
  skeleton: ReactNode;
}) {
  const navigation = useRootNavigation();
  return (
    <ScreenFrame
      header={<TitleBar title="Chat" variant="centered" dismissButton="back" />}
    >
      <ScrollBody onRefresh={query.refetch}>
        {query.isUnavailable ? (
          <StatusMessage
            isError
            icon={MessageCircleOff}
            title="This chat isn't available"
            action={{ title: 'Go back', onPress: () => navigation.goBack() }}
          />
        ) : (
          <QueryFallback query={query} skeleton={skeleton} />
        )}
      </ScrollBody>
    </ScreenFrame>
  );
}
