import { Platform } from 'react-native';

export const HEALTH_APP_NAME =
  Platform.OS === 'android' ? 'Health Connect' : 'Health';
