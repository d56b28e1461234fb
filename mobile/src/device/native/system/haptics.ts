import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '../../system';

const FEEDBACK_TYPE_BY_KIND = {
  light: 'impactLight',
  medium: 'impactMedium',
  success: 'notificationSuccess',
} as const;

export const haptics: Haptics = {
  playFeedback: kind => trigger(FEEDBACK_TYPE_BY_KIND[kind]),
};
