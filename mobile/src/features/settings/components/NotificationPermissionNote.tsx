import { useQuery } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';

import { OptionRow } from '../../../components/OptionRow';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { useDevice } from '../../../context/DeviceContext';

/** Renders only while the system keeps the app from showing notifications. */
export function NotificationPermissionNote() {
  const { pushGateway, systemSettings } = useDevice();
  const { data: hasPermission = true } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => pushGateway.hasPermission(),
    networkMode: 'always',
    // Reads it again on each return from the system's settings.
    staleTime: 0,
  });

  return hasPermission ? null : (
    <SurfaceCard hasRows>
      <OptionRow
        hasChevron
        icon={BellOff}
        title="Notifications are off on this phone"
        subtitle="Open Settings to allow them"
        onPress={() => systemSettings.openSettings()}
      />
    </SurfaceCard>
  );
}
