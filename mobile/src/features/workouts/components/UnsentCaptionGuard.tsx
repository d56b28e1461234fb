import { usePreventRemove } from '@react-navigation/native';
import { type Control, useWatch } from 'react-hook-form';

import { useSheets } from '../../../components/SheetProvider';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import type { PostFormValues } from '../../compose/hooks/usePostForm';

/** Asks before the screen closes with a caption. A component, so that typing does not render the screen. */
export function UnsentCaptionGuard({
  control,
}: {
  control: Control<PostFormValues>;
}) {
  const navigation = useRootNavigation();
  const { showConfirmation } = useSheets();
  const caption = useWatch({ control, name: 'caption' });

  usePreventRemove(caption.trim() !== '', ({ data }) =>
    showConfirmation({
      title: 'Discard your caption?',
      description: "This workout hasn't been posted yet.",
      confirmTitle: 'Discard',
      cancelTitle: 'Keep writing',
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
  return null;
}
