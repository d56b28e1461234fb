import { zodResolver } from '@hookform/resolvers/zod';
import { captionSchema } from '@sameroll/contracts/posts';
import {
  audienceIdsSchema,
  visibilitySchema,
} from '@sameroll/contracts/visibility';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useProfile } from '../../profile/hooks/useProfile';

const postFormSchema = z.object({
  caption: captionSchema,
  audience: z.object({
    visibility: visibilitySchema,
    audienceIds: audienceIdsSchema,
  }),
  albumId: z.string().nullable(),
});

export type PostFormValues = z.infer<typeof postFormSchema>;

export function usePostForm({
  caption = '',
  audience,
  albumId = null,
}: Partial<PostFormValues> = {}) {
  const { defaultVisibility } = useProfile();
  return useForm<PostFormValues>({
    resolver: zodResolver(postFormSchema),
    mode: 'onChange',
    defaultValues: {
      caption,
      audience: audience ?? { visibility: defaultVisibility, audienceIds: [] },
      albumId,
    },
  });
}
