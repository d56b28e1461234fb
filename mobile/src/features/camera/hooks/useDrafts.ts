import { useAccount } from '../../../context/AccountContext';
import type { Draft } from '../../../offline/DraftStore';
import type { LocalPhoto } from '../../../offline/pendingOperation';
import { useObservedValue } from '../../../utils/useObservedValue';

/** The captured photos that are not posted, sent or discarded yet. */
export function useDrafts(): Draft[] {
  return useObservedValue(useAccount().draftStore.drafts);
}

/** The newest photo that was taken for the workout with this sourceId. */
export function useWorkoutDraftPhoto(sourceId: string): LocalPhoto | null {
  const { draftStore } = useAccount();
  const draft = useDrafts()
    .filter(
      ({ destination }) =>
        destination?.kind === 'workout' && destination.sourceId === sourceId,
    )
    .at(-1);
  return draft ? draftStore.getLocalPhoto(draft) : null;
}
