import { z } from 'zod';

import { idSchema, offsetTimestampSchema, timestampSchema } from './common';
import { createLineSchema } from './text';

export const ROUTE_MAX_POINT_COUNT = 1000;
export const WORKOUT_MAX_DURATION_SECONDS = 366 * 24 * 60 * 60;
export const ALTITUDE_LIMIT_M = 10_000;
const WORKOUT_MAX_DISTANCE_M = 40_000_000;
const SOURCE_ID_MAX_LENGTH = 200;

export const workoutTypeSchema = z.enum(['run', 'ride', 'hike']);
export type WorkoutType = z.infer<typeof workoutTypeSchema>;

const secondsSchema = z.number().min(0).max(WORKOUT_MAX_DURATION_SECONDS);
const metersSchema = z.number().min(0).max(WORKOUT_MAX_DISTANCE_M);

const routePointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  /** Metres above sea level. */
  alt: z.number().min(-ALTITUDE_LIMIT_M).max(ALTITUDE_LIMIT_M).nullable(),
  /** Seconds since the start of the workout. */
  t: secondsSchema,
  /** Changes after each gap in the route. */
  segmentIndex: z.int().min(0).default(0),
});
export type RoutePoint = z.infer<typeof routePointSchema>;

const routeSchema = z
  .array(routePointSchema)
  .max(
    ROUTE_MAX_POINT_COUNT,
    `must have at most ${ROUTE_MAX_POINT_COUNT} points`,
  )
  .refine(route => route.length !== 1, 'must have no points or at least 2')
  .refine(
    route => route.every(({ t }, index) => t >= (route[index - 1]?.t ?? 0)),
    't must not decrease',
  );

const workoutStatisticsSchema = z.object({
  type: workoutTypeSchema,
  /** Keeps the UTC offset of the device that shared it. */
  start: timestampSchema,
  /** Excludes pauses where the health store does. */
  durationSeconds: secondsSchema,
  distanceM: metersSchema.nullable(),
  elevationGainM: metersSchema.nullable().default(null),
});
export type WorkoutStatistics = z.infer<typeof workoutStatisticsSchema>;

/** The part of a workout that a post embeds. */
export const workoutSummarySchema = workoutStatisticsSchema.extend({
  id: idSchema,
  /** The result of buildRouteOutline: the route's shape without its position. */
  outline: z.string().nullable(),
});
export type WorkoutSummary = z.infer<typeof workoutSummarySchema>;

export const workoutSchema = workoutSummarySchema.extend({
  route: z.array(routePointSchema),
});
export type Workout = z.infer<typeof workoutSchema>;

export const workoutParamsSchema = z.object({ workoutId: idSchema });

export const createWorkoutSchema = workoutStatisticsSchema
  .extend({
    id: idSchema,
    sourceId: createLineSchema(SOURCE_ID_MAX_LENGTH),
    start: offsetTimestampSchema,
    end: offsetTimestampSchema,
    route: routeSchema.default([]),
  })
  .refine(
    ({ start, end }) => Date.parse(end) >= Date.parse(start),
    'end must not be before start',
  );
export type CreateWorkoutInput = z.infer<typeof createWorkoutSchema>;
