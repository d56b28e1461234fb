import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorText } from '../../api/errorText';
import { InlineError } from '../../components/InlineError';
import { PillButton } from '../../components/PillButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { SectionLabel } from '../../components/SectionLabel';
import { TitleBar } from '../../components/TitleBar';
import { useFriends } from '../../features/friends/hooks/useFriends';
import { InstantSummary } from '../../features/instants/components/InstantSummary';
import { RecipientList } from '../../features/instants/components/RecipientList';
import { useScreenshotNotice } from '../../features/instants/hooks/useScreenshotNotice';
import { useSendInstant } from '../../features/instants/hooks/useSendInstant';
import type { ScreenProps } from '../../navigation/routes/rootRoutes';
import { SPACING } from '../../theme/metrics';

export function SendInstantScreen({ route }: ScreenProps<'SendInstant'>) {
  const { photo } = route.params;
  const [selectedId, setSelectedId] = useState(route.params.recipientId);
  const sendMutation = useSendInstant(photo);
  const requireNotice = useScreenshotNotice();
  // During a send the screen names its recipient, whichever row is pressed.
  const recipientId = sendMutation.isPending
    ? sendMutation.variables
    : selectedId;
  const recipient = useFriends().data?.find(({ id }) => id === recipientId);

  return (
    <ScreenFrame
      header={
        <TitleBar
          variant="centered"
          dismissButton="back"
          title="Send Instant"
        />
      }
      footer={
        <>
          <InlineError
            text={sendMutation.error && getErrorText(sendMutation.error)}
          />
          <PillButton
            title={
              recipient ? `Send to ${recipient.displayName}` : 'Pick a friend'
            }
            icon={Timer}
            isBusy={sendMutation.isPending}
            isDisabled={!recipient}
            onPress={() =>
              recipient &&
              requireNotice(() => sendMutation.mutate(recipient.id))
            }
          />
        </>
      }
    >
      <RecipientList
        selectedId={recipientId}
        onSelect={setSelectedId}
        header={
          <View style={styles.header}>
            <InstantSummary photo={photo} />
            <SectionLabel title="Who gets it" />
          </View>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.xs },
});
