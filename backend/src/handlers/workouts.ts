import {
  createWorkoutSchema,
  workoutParamsSchema,
  workoutSchema,
  workoutSummarySchema,
} from '@sameroll/contracts/workouts';

import { createWorkout, getVisibleWorkout } from '../services/workouts';
import type { RoutePlugin } from './routePlugin';

export const registerWorkoutRoutes: RoutePlugin = async (
  server,
  { dependencies },
) => {
  server.post(
    '/workouts',
    {
      config: { feature: 'workouts' },
      schema: {
        body: createWorkoutSchema,
        response: { 201: workoutSummarySchema },
      },
    },
    async ({ session, body }, reply) =>
      reply
        .code(201)
        .send(await createWorkout(dependencies, session.userId, body)),
  );

  server.get(
    '/workouts/:workoutId',
    {
      config: { feature: 'workouts' },
      schema: { params: workoutParamsSchema, response: { 200: workoutSchema } },
    },
    ({ session, params }) =>
      getVisibleWorkout(dependencies, session.userId, params.workoutId),
  );
};
