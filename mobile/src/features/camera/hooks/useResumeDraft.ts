import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAccount } from '../../../context/AccountContext';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';

/** Reopens an unfinished photo when the screen gains the focus, as after the app was killed. */
export function useResumeDraft(): void {
  const { draftStore } = useAccount();
  const navigation = useRootNavigation();

  useFocusEffect(
    useCallback(() => {
      const [draft] = draftStore.drafts.getValue();
      if (draft) {
        // The screen that would receive a workout's photo is closed by now.
        const destination =
          draft.destination?.kind === 'workout' ? undefined : draft.destination;
        navigation.navigate('Developing', {
          snapId: draft.snapId,
          destination,
        });
      }
    }, [draftStore, navigation]),
  );
}
