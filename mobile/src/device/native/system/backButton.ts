import { BackHandler } from 'react-native';

import type { BackButton } from '../../system';

export const backButton: BackButton = {
  subscribe(handler) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      handler,
    );
    return () => subscription.remove();
  },
};
