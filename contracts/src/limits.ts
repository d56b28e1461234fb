import { z } from 'zod';

import { timestampSchema, timeZoneSchema } from './common';

export const DAILY_LIMIT_MIN_MINUTES = 15;
export const DAILY_LIMIT_MAX_MINUTES = 240;
export const USAGE_REPORT_MAX_MINUTE_COUNT = 1440;

/** What a parent can turn off. */
export const featureSchema = z.enum([
  'instants',
  'dms',
  'groups',
  'workouts',
  'contacts',
]);
export type Feature = z.infer<typeof featureSchema>;

/** The toggles that must all be on for feature to work. An Instant is delivered in a DM. */
export function listRequiredFeatures(feature: Feature): Feature[] {
  return feature === 'instants' ? ['instants', 'dms'] : [feature];
}

export function isFeatureDisabled(
  disabled: Feature[],
  feature: Feature,
): boolean {
  return listRequiredFeatures(feature).some(name => disabled.includes(name));
}

const timeOfDaySchema = z.iso.time({ precision: -1 });

export const limitSettingsSchema = z.object({
  /** The zone of the link's days and quiet hours. */
  timeZone: timeZoneSchema,
  dailyLimitMin: z
    .int()
    .min(DAILY_LIMIT_MIN_MINUTES)
    .max(DAILY_LIMIT_MAX_MINUTES)
    .nullable(),
  /** HH:mm. A quietEnd before quietStart is on the next day. */
  quietStart: timeOfDaySchema.nullable(),
  quietEnd: timeOfDaySchema.nullable(),
  disabled: z.array(featureSchema).max(featureSchema.options.length),
});
export type LimitSettings = z.infer<typeof limitSettingsSchema>;

export const updateLimitsSchema = z
  .strictObject(limitSettingsSchema.shape)
  .partial()
  .refine(
    ({ quietStart, quietEnd }) => typeof quietStart === typeof quietEnd,
    'quietStart and quietEnd must be set or cleared together',
  )
  .refine(
    ({ quietStart, quietEnd }) => !quietStart || quietStart !== quietEnd,
    'quietStart must differ from quietEnd',
  );
export type UpdateLimitsInput = z.infer<typeof updateLimitsSchema>;

export const usageReportSchema = z.object({
  /** The sender's clock at the time of the request. The server corrects epochMinutes by that clock's error. */
  sentAt: timestampSchema,
  /** The minutes, counted from the Unix epoch, in which the app was in the foreground. */
  epochMinutes: z.array(z.int32()).max(USAGE_REPORT_MAX_MINUTE_COUNT),
});
export type UsageReport = z.infer<typeof usageReportSchema>;
