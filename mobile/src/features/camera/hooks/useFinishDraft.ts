import { StackActions } from '@react-navigation/native';

import { useAccount } from '../../../context/AccountContext';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';

const CAPTURE_FLOW_ROUTES = ['Capture', 'Developing', 'Compose', 'SendInstant'];

/** For a stack screen. Returns a function that closes the capture flow's screens at the top of the stack. */
export function useCloseCaptureFlow(): () => void {
  const navigation = useRootNavigation();
  return () => {
    const { routes } = navigation.getState();
    const screenCount = [...routes]
      .reverse()
      .findIndex(route => !CAPTURE_FLOW_ROUTES.includes(route.name));
    if (screenCount > 0) {
      navigation.dispatch(StackActions.pop(screenCount));
    }
  };
}

/** Returns the function to call once a draft's photo is queued or sent. It deletes the draft and closes the capture flow. */
export function useFinishDraft(): (snapId: string) => void {
  const { draftStore } = useAccount();
  const closeCaptureFlow = useCloseCaptureFlow();
  return snapId => {
    void draftStore.deleteDraft(snapId);
    closeCaptureFlow();
  };
}
