import type { CreateGameInput } from '@sameroll/contracts/games';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorText } from '../../../api/errorText';
import { startGame } from '../../../api/games';
import { InlineError } from '../../../components/InlineError';
import { ModalSheet } from '../../../components/ModalSheet';
import { PillButton } from '../../../components/PillButton';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../theme/metrics';
import { generateId } from '../../../utils/generateId';
import { useCreateMessage } from '../../messages/hooks/useCreateMessage';

interface NewGameSheetProps {
  chatId: string;
  title: string;
  description: string;
  /** Undefined until the game's settings are complete. */
  buildInput?: (id: string) => CreateGameInput;
  onClose: () => void;
  children?: ReactNode;
}

export function NewGameSheet({
  chatId,
  title,
  description,
  buildInput,
  onClose,
  children,
}: NewGameSheetProps) {
  // One id for every attempt, so that a retry after a lost response starts no second game.
  const [id] = useState(generateId);
  const creation = useCreateMessage(chatId, startGame);
  const input = buildInput?.(id);

  return (
    <ModalSheet title={title} onClose={onClose}>
      <ThemedText color="textSecondary" style={styles.description}>
        {description}
      </ThemedText>
      {children}
      <InlineError text={creation.error && getErrorText(creation.error)} />
      <PillButton
        title="Start game"
        isDisabled={!input}
        isBusy={creation.isPending}
        onPress={() => input && creation.mutate(input, { onSuccess: onClose })}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  description: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
});
