import {
  type NotificationKind,
  notificationKindSchema,
} from '@sameroll/contracts/notifications';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Heart from 'lucide-react-native/icons/heart';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Scan from 'lucide-react-native/icons/scan';
import Timer from 'lucide-react-native/icons/timer';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';

import type { IconGlyph } from '../../components/Icon';
import { OptionRow } from '../../components/OptionRow';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScrollBody } from '../../components/ScrollBody';
import { SurfaceCard } from '../../components/SurfaceCard';
import { ThemedText } from '../../components/ThemedText';
import { TitleBar } from '../../components/TitleBar';
import { useIsFeatureEnabled } from '../../features/limits/hooks/useIsFeatureEnabled';
import { useProfile } from '../../features/profile/hooks/useProfile';
import { useUpdateProfile } from '../../features/profile/hooks/useUpdateProfile';
import { NotificationPermissionNote } from '../../features/settings/components/NotificationPermissionNote';
import { toggleItem } from '../../utils/toggleItem';

const OPTION_BY_KIND: Record<
  NotificationKind,
  { title: string; icon: IconGlyph; feature?: 'instants' | 'groups' }
> = {
  message: { title: 'Messages', icon: MessageCircle },
  instant: { title: 'Instants', icon: Timer, feature: 'instants' },
  instant_screenshot: {
    title: 'Screenshots of your Instants',
    icon: Scan,
    feature: 'instants',
  },
  game_turn: {
    title: 'Your turn in a game',
    icon: Gamepad2,
    feature: 'groups',
  },
  boost: { title: 'Boosts', icon: Heart },
  comment: { title: 'Comments', icon: MessageSquareText },
  friend_request: { title: 'Friend requests', icon: UserPlus },
  friend_accepted: { title: 'Accepted requests', icon: UserCheck },
  album_invite: { title: 'Album invitations', icon: Images },
  album_snap: { title: 'New snaps in albums', icon: ImagePlus },
};

export function NotificationSettingsScreen() {
  const mutedKinds = useProfile().mutedNotificationKinds;
  const profileUpdate = useUpdateProfile();
  const enabledFeatures = {
    instants: useIsFeatureEnabled('instants'),
    groups: useIsFeatureEnabled('groups'),
  };
  const shownKinds = notificationKindSchema.options.filter(kind => {
    const { feature } = OPTION_BY_KIND[kind];
    return !feature || enabledFeatures[feature];
  });

  function toggleKind(kind: NotificationKind) {
    profileUpdate.mutate({
      mutedNotificationKinds: toggleItem(mutedKinds, kind),
    });
  }

  return (
    <ScreenFrame
      header={<TitleBar dismissButton="back" title="Notifications" />}
    >
      <ScrollBody>
        <NotificationPermissionNote />
        <SurfaceCard hasRows>
          {shownKinds.map(kind => (
            <OptionRow
              key={kind}
              role="switch"
              title={OPTION_BY_KIND[kind].title}
              icon={OPTION_BY_KIND[kind].icon}
              isChecked={!mutedKinds.includes(kind)}
              onPress={() => toggleKind(kind)}
            />
          ))}
        </SurfaceCard>
        <ThemedText variant="caption" color="textSecondary" align="center">
          Notifications arrive while Sameroll is running. What you missed is
          there when you open it again.
        </ThemedText>
      </ScrollBody>
    </ScreenFrame>
  );
}
