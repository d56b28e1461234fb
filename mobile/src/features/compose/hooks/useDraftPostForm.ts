import { useEffect } from 'react';

import { useAccount } from '../../../context/AccountContext';
import { usePostForm } from './usePostForm';

/** A post form whose values are stored in its photo's draft, so that they outlast going back or a restart. */
export function useDraftPostForm(snapId: string | undefined) {
  const { draftStore } = useAccount();
  const form = usePostForm(snapId ? draftStore.findDraft(snapId) : undefined);
  const { getValues, subscribe } = form;

  useEffect(() => {
    if (snapId) {
      const storeValues = () => draftStore.storePostForm(snapId, getValues());
      // A workout's photo can be added after its caption.
      storeValues();
      return subscribe({ formState: { values: true }, callback: storeValues });
    }
  }, [draftStore, getValues, snapId, subscribe]);

  return form;
}
