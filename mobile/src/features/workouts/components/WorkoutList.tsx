import Footprints from 'lucide-react-native/icons/footprints';

import { QueryList } from '../../../components/QueryList';
import { StatusMessage } from '../../../components/StatusMessage';
import { useOpenHealthSettings } from '../hooks/useHealthPermission';
import { useLocalWorkouts } from '../hooks/useLocalWorkouts';
import { HEALTH_APP_NAME } from '../lib/healthAppName';
import { WorkoutListSkeleton, WorkoutListItem } from './WorkoutListItem';

export function WorkoutList() {
  const workouts = useLocalWorkouts();
  const settingsRequest = useOpenHealthSettings();

  return (
    <QueryList
      query={workouts}
      keyExtractor={workout => workout.sourceId}
      renderItem={({ item }) => <WorkoutListItem workout={item} />}
      estimatedItemSize={102}
      skeleton={<WorkoutListSkeleton />}
      emptyMessage={
        // HealthKit reports a denial as an empty list, so the text covers both causes.
        <StatusMessage
          icon={Footprints}
          title="No runs, rides or hikes yet"
          description={`Record one with your watch or any fitness app. Missing some? Check that ${HEALTH_APP_NAME} lets Sameroll read your workouts.`}
          action={{
            title: `Open ${HEALTH_APP_NAME}`,
            onPress: settingsRequest.mutate,
          }}
        />
      }
    />
  );
}
