import HeartOff from 'lucide-react-native/icons/heart-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { Platform } from 'react-native';

import { StatusMessage } from '../../../components/StatusMessage';
import type { HealthPermission } from '../../../device/health';
import {
  useOpenHealthSettings,
  useRequestHealthPermission,
} from '../hooks/useHealthPermission';
import { HEALTH_APP_NAME } from '../lib/healthAppName';

export function HealthAccessMessage({
  permission,
}: {
  permission: Exclude<HealthPermission, 'granted'>;
}) {
  const permissionRequest = useRequestHealthPermission();
  const settingsRequest = useOpenHealthSettings();

  switch (permission) {
    case 'undetermined':
      return (
        <StatusMessage
          icon={HeartPulse}
          title="Fly over your runs, rides and hikes"
          description={`Sameroll reads them from ${HEALTH_APP_NAME}. They stay on this phone until you share one.`}
          action={{
            title: 'Allow health access',
            onPress: permissionRequest.mutate,
          }}
        />
      );
    case 'denied':
      return (
        <StatusMessage
          icon={HeartOff}
          isError
          title="Health access is off"
          description={`To see your workouts here, let Sameroll read them in ${HEALTH_APP_NAME}.`}
          action={{
            title: `Open ${HEALTH_APP_NAME}`,
            onPress: settingsRequest.mutate,
          }}
        />
      );
    case 'unavailable':
      return (
        <StatusMessage
          icon={HeartOff}
          title={`${HEALTH_APP_NAME} isn't available`}
          description={`Sameroll needs ${HEALTH_APP_NAME} on this phone to read your workouts.`}
          action={Platform.select({
            android: {
              title: 'Get Health Connect',
              onPress: settingsRequest.mutate,
            },
          })}
        />
      );
  }
}
