import MapPinned from 'lucide-react-native/icons/map-pinned';

import { QueryFallback } from '../../../components/QueryFallback';
import { SkeletonShape } from '../../../components/SkeletonShape';
import { StatusMessage } from '../../../components/StatusMessage';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { RADIUS } from '../../../theme/metrics';
import {
  useRequestRouteConsent,
  useRouteLookup,
} from '../hooks/useRouteLookup';
import type { LocalWorkout } from '../lib/localWorkouts';
import { NoRouteMessage } from './NoRouteMessage';
import { ROUTE_PANEL_HEIGHT, RoutePanel } from './RoutePanel';

/** The workout's route, or why it cannot be shown. */
export function RouteSection({ workout }: { workout: LocalWorkout }) {
  const lookup = useRouteLookup(workout);
  const consentRequest = useRequestRouteConsent(workout);
  if (!lookup.data) {
    return (
      <QueryFallback
        query={lookup}
        skeleton={
          <SkeletonShape
            height={ROUTE_PANEL_HEIGHT}
            borderRadius={RADIUS.card}
          />
        }
      />
    );
  }

  const { route, consentSourceId } = lookup.data;
  if (route) {
    return <RoutePanel route={route.points} />;
  }
  return (
    <SurfaceCard>
      {consentSourceId ? (
        <StatusMessage
          icon={MapPinned}
          title="See where you went"
          description="Another app recorded this route, so your phone asks before Sameroll can read it."
          action={{
            title: 'Allow route access',
            onPress: () => consentRequest.mutate(consentSourceId),
          }}
        />
      ) : (
        <NoRouteMessage />
      )}
    </SurfaceCard>
  );
}
