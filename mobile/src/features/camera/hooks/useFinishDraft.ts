import { StackActions } from '@react-navigation/native';

import { useAccount } from '../../../context/AccountContext';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';

const CAPTURE_FLOW_ROUTES = ['Capture', 'Developing', 'Compose', 'SendInstant'];

/**
 * Returns the function that a stack screen calls once a draft's photo is queued or sent.
 * It deletes the draft and closes the capture flow's screens at the top of the stack.
 */
export function useFinishDraft(): (snapId: string) => void {
  const { draftStore } = useAccount();
  const navigation = useRootNavigation();

  return snapId => {
    // After a failed deletion the draft is offered again at the next start.
    draftStore.deleteDraft(snapId).catch(() => undefined);
    const flowScreenCount = [...navigation.getState().routes]
      .reverse()
      .findIndex(route => !CAPTURE_FLOW_ROUTES.includes(route.name));
    if (flowScreenCount > 0) {
      navigation.dispatch(StackActions.pop(flowScreenCount));
    }
  };
}
