import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useSheets } from './SheetProvider';

/** While hasUnsavedText is true, asks before the screen closes. */
export function useDiscardConfirmation(
  hasUnsavedText: boolean,
  title: string,
): void {
  const navigation = useNavigation();
  const { showConfirmation } = useSheets();
  usePreventRemove(hasUnsavedText, ({ data }) =>
    showConfirmation({
      title,
      description: "What you typed won't be kept.",
      confirmTitle: 'Discard',
      cancelTitle: 'Keep editing',
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
}
