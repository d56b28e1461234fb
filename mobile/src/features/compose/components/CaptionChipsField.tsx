import { type Control, useController } from 'react-hook-form';

import { CaptionChips } from '../../captions/components/CaptionChips';
import type { PostFormValues } from '../hooks/usePostForm';

/** CaptionChips bound to the post form's caption. */
export function CaptionChipsField({
  control,
  suggestions,
}: {
  control: Control<PostFormValues>;
  suggestions: readonly string[];
}) {
  const { field } = useController({ control, name: 'caption' });
  return (
    <CaptionChips
      suggestions={suggestions}
      caption={field.value}
      onChange={field.onChange}
    />
  );
}
