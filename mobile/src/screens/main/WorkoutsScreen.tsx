import { QueryFallback } from '../../components/QueryFallback';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScrollBody } from '../../components/ScrollBody';
import { TitleBar } from '../../components/TitleBar';
import { HealthAccessMessage } from '../../features/workouts/components/HealthAccessMessage';
import { WorkoutList } from '../../features/workouts/components/WorkoutList';
import { WorkoutListSkeleton } from '../../features/workouts/components/WorkoutListItem';
import { useHealthPermission } from '../../features/workouts/hooks/useHealthPermission';
import { HEALTH_QUERY_KEY } from '../../features/workouts/lib/healthQueries';
import { useRefetchOnFocus } from '../../utils/useRefetchOnFocus';

export function WorkoutsScreen() {
  const permission = useHealthPermission();
  useRefetchOnFocus(HEALTH_QUERY_KEY);

  return (
    <ScreenFrame
      header={
        <TitleBar
          title="Workouts"
          subtitle="Only you see these until you share one"
        />
      }
    >
      {permission.data === 'granted' ? (
        <WorkoutList />
      ) : (
        <ScrollBody onRefresh={permission.refetch}>
          {permission.data ? (
            <HealthAccessMessage permission={permission.data} />
          ) : (
            <QueryFallback
              query={permission}
              skeleton={<WorkoutListSkeleton />}
            />
          )}
        </ScrollBody>
      )}
    </ScreenFrame>
  );
}
