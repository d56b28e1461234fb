import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAccount } from '../../../context/AccountContext';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { useIsLocked } from '../../limits/hooks/useIsLocked';

/** Reopens an unfinished photo when the screen gains the focus, as after the app was killed. */
export function useResumeDraft(): void {
  const { draftStore } = useAccount();
  const navigation = useRootNavigation();
  const isLocked = useIsLocked();

  useFocusEffect(
    useCallback(() => {
      const [draft] = draftStore.drafts.getValue();
      if (draft && !isLocked) {
        // The screen that would receive a workout's photo is closed by now.
        const destination =
          draft.destination?.kind === 'workout' ? undefined : draft.destination;
        navigation.navigate('Developing', {
          snapId: draft.snapId,
          destination,
        });
      }
    }, [draftStore, isLocked, navigation]),
  );
}
