import Camera from 'lucide-react-native/icons/camera';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '../../../components/IconBadge';
import { PressableArea } from '../../../components/PressableArea';
import { RoundButton } from '../../../components/RoundButton';
import { useSheets } from '../../../components/SheetProvider';
import { ThemedText } from '../../../components/ThemedText';
import type { LocalPhoto } from '../../../offline/pendingOperation';
import { RADIUS, SPACING } from '../../../theme/metrics';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/useStyles';
import { LocalImage } from '../../media/components/LocalImage';

interface WorkoutSnapFieldProps {
  photo: LocalPhoto | null;
  onAdd: () => void;
  onRemove: (snapId: string) => void;
}

export function WorkoutSnapField({
  photo,
  onAdd,
  onRemove,
}: WorkoutSnapFieldProps) {
  const styles = useStyles(buildStyles);
  const { showConfirmation } = useSheets();

  if (!photo) {
    return (
      <PressableArea
        label="Add a snap"
        onPress={onAdd}
        style={[styles.field, styles.empty]}
      >
        <IconBadge icon={Camera} color="primary" />
        <ThemedText variant="label" align="center">
          Add a snap
        </ThemedText>
      </PressableArea>
    );
  }

  const confirmRemoval = () =>
    showConfirmation({
      title: 'Remove this snap?',
      description: "It will be deleted, and you can't get it back.",
      confirmTitle: 'Remove',
      onConfirm: () => onRemove(photo.snapId),
    });

  return (
    <View style={styles.field}>
      <View
        accessible
        role="img"
        aria-label="Your snap"
        style={StyleSheet.absoluteFill}
      >
        <LocalImage path={photo.path} style={StyleSheet.absoluteFill} />
      </View>
      <RoundButton
        icon={X}
        label="Remove snap"
        onPress={confirmRemoval}
        style={styles.removeButton}
      />
    </View>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    field: {
      width: 108,
      minHeight: 136,
      overflow: 'hidden',
      padding: SPACING.xs,
      borderRadius: RADIUS.card,
    },
    empty: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.textSecondary,
    },
    removeButton: { alignSelf: 'flex-end' },
  });
