import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/metrics';
import { ModalSheet } from './ModalSheet';
import { PillButton } from './PillButton';
import { ThemedText } from './ThemedText';

export interface Confirmation {
  title: string;
  description: string;
  confirmTitle: string;
  cancelTitle?: string;
  /** Defaults to true. */
  isDestructive?: boolean;
  onConfirm: () => unknown;
}

export function ConfirmationSheet({
  title,
  description,
  confirmTitle,
  cancelTitle = 'Cancel',
  isDestructive = true,
  onConfirm,
  onClose,
}: Confirmation & { onClose: () => void }) {
  function handleConfirm() {
    onClose();
    onConfirm();
  }

  return (
    <ModalSheet title={title} onClose={onClose}>
      <ThemedText color="textSecondary" style={styles.description}>
        {description}
      </ThemedText>
      <PillButton
        title={confirmTitle}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={handleConfirm}
      />
      <PillButton title={cancelTitle} variant="secondary" onPress={onClose} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  description: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
});
