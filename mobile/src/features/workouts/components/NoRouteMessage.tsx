import RouteOff from 'lucide-react-native/icons/route-off';

import { StatusMessage } from '../../../components/StatusMessage';

export function NoRouteMessage() {
  return (
    <StatusMessage
      icon={RouteOff}
      title="No route recorded"
      description="This one was indoors, or recorded without GPS."
    />
  );
}
