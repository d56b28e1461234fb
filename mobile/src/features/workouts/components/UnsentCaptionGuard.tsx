import { type Control, useWatch } from 'react-hook-form';

import { useDiscardConfirmation } from '../../../components/useDiscardConfirmation';
import type { PostFormValues } from '../../compose/hooks/usePostForm';

/** Asks before the screen closes with a caption. A component, so that typing does not render the screen. */
export function UnsentCaptionGuard({
  control,
}: {
  control: Control<PostFormValues>;
}) {
  const caption = useWatch({ control, name: 'caption' });

  useDiscardConfirmation(caption.trim() !== '', 'Discard your caption?');
  return null;
}
