export type WorkoutRoutes = {
  WorkoutDetail: { sourceId: string };
};
