import { CommonActions, type RouteProp } from '@react-navigation/native';

import { useAccount } from '../../../context/AccountContext';
import type { RootRoutes } from '../../../navigation/routes/rootRoutes';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';

type RootRoute = {
  [Name in keyof RootRoutes]: RouteProp<RootRoutes, Name>;
}[keyof RootRoutes];

/** The snapId of the capture flow that routes[index] belongs to. */
function findFlowSnapId(
  routes: RootRoute[],
  index: number,
): string | undefined {
  const route = routes[index];
  switch (route?.name) {
    case 'Capture':
      return findFlowSnapId(routes, index + 1);
    case 'Developing':
      return route.params.snapId;
    case 'Compose':
    case 'SendInstant':
      return route.params.photo.snapId;
    default:
      return undefined;
  }
}

/** For a stack screen. Returns a function that closes a photo's capture flow, also below a screen that a notification has opened. */
export function useCloseCaptureFlow(): (snapId: string) => void {
  const navigation = useRootNavigation();
  return snapId =>
    navigation.dispatch(state => {
      const routes = state.routes.filter(
        (_route, index) =>
          findFlowSnapId(state.routes as RootRoute[], index) !== snapId,
      );
      return CommonActions.reset({
        ...state,
        routes,
        index: routes.length - 1,
      });
    });
}

/** Returns the function to call once a draft's photo is queued or sent. It deletes the draft and closes the capture flow. */
export function useFinishDraft(): (snapId: string) => void {
  const { draftStore } = useAccount();
  const closeCaptureFlow = useCloseCaptureFlow();
  return snapId => {
    void draftStore.deleteDraft(snapId);
    closeCaptureFlow(snapId);
  };
}
