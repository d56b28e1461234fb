import { useEffect } from 'react';

import { useAccount } from '../../../context/AccountContext';
import { usePostForm } from './usePostForm';

/** A post form whose values are stored in the draft, so that going back or a restart loses nothing. */
export function useDraftPostForm(snapId: string) {
  const { draftStore } = useAccount();
  const form = usePostForm(draftStore.findDraft(snapId));
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => draftStore.storePostForm(snapId, values),
      }),
    [draftStore, snapId, subscribe],
  );

  return form;
}
