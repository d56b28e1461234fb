import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { useSheets } from '../../../components/SheetProvider';
import { useAccount } from '../../../context/AccountContext';
import { useDevice } from '../../../context/DeviceContext';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { ThemeScope } from '../../../theme/ThemeScope';
import { useIsLocked } from '../../limits/hooks/useIsLocked';

/** Returns a function that asks, then deletes the draft and leaves the screen. Android's Back calls it too. */
export function useDiscardDraft(snapId: string): () => void {
  const { draftStore } = useAccount();
  const { backButton } = useDevice();
  const navigation = useRootNavigation();
  const { showSheet } = useSheets();
  const isLocked = useIsLocked();

  const confirmDiscard = useCallback(
    () =>
      showSheet(closeSheet => (
        <ThemeScope isAlwaysDark>
          <ConfirmationSheet
            title="Discard this snap?"
            description="It hasn't been posted or sent, and you can't get it back."
            confirmTitle="Discard"
            cancelTitle="Keep it"
            onConfirm={() => {
              void draftStore.deleteDraft(snapId);
              navigation.goBack();
            }}
            onClose={closeSheet}
          />
        </ThemeScope>
      )),
    [draftStore, navigation, showSheet, snapId],
  );

  useFocusEffect(
    useCallback(
      () =>
        backButton.subscribe(() => {
          if (!isLocked) {
            confirmDiscard();
          }
          return !isLocked;
        }),
      [backButton, confirmDiscard, isLocked],
    ),
  );

  return confirmDiscard;
}
