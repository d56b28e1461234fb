import { z } from 'zod';

import { idSchema, offsetTimestampSchema, timestampSchema } from './common';
import { uploadResultSchema } from './media';
import { createLineSchema } from './text';

const CAPTION_SUGGESTION_COUNT = 3;
const CAPTION_SUGGESTION_MAX_LENGTH = 300;

export const snapSchema = uploadResultSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  /** Shown until the image has loaded, as #rrggbb. */
  placeholderColor: z.string(),
  /** Keeps the UTC offset of the device that took it. */
  takenAt: timestampSchema,
});
export type Snap = z.infer<typeof snapSchema>;

export const createSnapSchema = z.object({
  id: idSchema,
  mediaKey: idSchema,
  takenAt: offsetTimestampSchema,
  captionSuggestions: z
    .array(createLineSchema(CAPTION_SUGGESTION_MAX_LENGTH))
    .max(CAPTION_SUGGESTION_COUNT)
    .default([]),
});
export type CreateSnapInput = z.infer<typeof createSnapSchema>;
