import { z } from 'zod';

import { idSchema } from './common';

export const UPLOAD_MAX_BYTE_COUNT = 10 * 1024 * 1024;
export const UPLOAD_MAX_PIXEL_COUNT = 50_000_000;
export const FULL_SIZE_MAX_EDGE_PIXELS = 2048;
export const ACCESS_CHECK_MAX_KEY_COUNT = 500;

export const mediaSizeSchema = z.enum(['thumbnail', 'feed', 'full']);
export type MediaSize = z.infer<typeof mediaSizeSchema>;

const mediaPurposeSchema = z.enum(['snap', 'instant']);
export type MediaPurpose = z.infer<typeof mediaPurposeSchema>;

export const uploadQuerySchema = z.object({
  purpose: mediaPurposeSchema.default('snap'),
});

export const uploadResultSchema = z.object({
  mediaKey: idSchema,
  width: z.int(),
  height: z.int(),
});
export type UploadResult = z.infer<typeof uploadResultSchema>;

export const mediaParamsSchema = z.object({ mediaKey: idSchema });
export const mediaQuerySchema = z.object({
  size: mediaSizeSchema.default('full'),
});

export const checkMediaAccessSchema = z.object({
  mediaKeys: z.array(idSchema).max(ACCESS_CHECK_MAX_KEY_COUNT),
});

export const mediaAccessSchema = z.object({
  visibleMediaKeys: z.array(idSchema),
});
export type MediaAccess = z.infer<typeof mediaAccessSchema>;
