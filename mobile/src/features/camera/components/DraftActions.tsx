import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '../../../components/PillButton';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import type { CaptureDestination } from '../../../offline/DraftStore';
import type { LocalPhoto } from '../../../offline/pendingOperation';
import { SPACING } from '../../../theme/metrics';
import { useIsFeatureEnabled } from '../../limits/hooks/useIsFeatureEnabled';
import { useSubmitPhoto } from '../hooks/useSubmitPhoto';

const PRIMARY_BUTTONS = {
  post: { title: 'Post', icon: ArrowUp },
  album: { title: 'Add to album', icon: ImagePlus },
  chat: { title: 'Send', icon: ArrowUp },
  workout: { title: 'Use this snap', icon: Check },
};

interface DraftActionsProps {
  /** Null while the photo is developing. */
  photo: LocalPhoto | null;
  destination?: CaptureDestination;
}

export function DraftActions({ photo, destination }: DraftActionsProps) {
  const navigation = useRootNavigation();
  const submission = useSubmitPhoto(destination);
  const recipientId =
    destination?.kind === 'chat' ? destination.instantRecipientId : undefined;
  const canSendInstant =
    useIsFeatureEnabled('instants') &&
    (!destination || recipientId !== undefined);

  return (
    <View style={styles.row}>
      <PillButton
        {...PRIMARY_BUTTONS[destination?.kind ?? 'post']}
        isDisabled={!photo || submission.isPending}
        onPress={() => photo && submission.mutate(photo)}
        style={styles.button}
      />
      {canSendInstant && (
        <PillButton
          title="Send as Instant"
          icon={Timer}
          variant="secondary"
          isDisabled={!photo || submission.isPending}
          onPress={() =>
            photo && navigation.navigate('SendInstant', { photo, recipientId })
          }
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
