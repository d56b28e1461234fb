import { useFocusEffect } from '@react-navigation/native';
import type { Lock } from '@sameroll/contracts/lock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { IconBadge } from '../../../components/IconBadge';
import { PillButton } from '../../../components/PillButton';
import { ScreenFrame } from '../../../components/ScreenFrame';
import { ScrollBody } from '../../../components/ScrollBody';
import { ThemedText } from '../../../components/ThemedText';
import { useTimeText } from '../../../components/useTimeText';
import { useDevice } from '../../../context/DeviceContext';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { SPACING } from '../../../theme/metrics';
import { useEnabledChatKinds } from '../../chats/hooks/useChats';
import { formatUnlockTime } from '../lib/lockText';
import { UnlockTimeCard } from './UnlockTimeCard';

const HEADINGS = {
  daily_limit_reached: { icon: Hourglass, title: "That's all for today" },
  quiet_hours_active: { icon: MoonStar, title: "It's quiet hours" },
};

export function LockedView({ lock }: { lock: Lock }) {
  const navigation = useRootNavigation();
  const { backButton, systemSettings } = useDevice();
  const chatKinds = useEnabledChatKinds();
  const unlockTime = useTimeText(() => formatUnlockTime(lock.unlockAt));
  const { icon, title } = HEADINGS[lock.reason];

  useFocusEffect(
    useCallback(() => {
      Keyboard.dismiss();
      systemSettings.announceText(title);
      // Android's Back would otherwise close the hidden screen or sheet.
      return backButton.subscribe(() => true);
    }, [backButton, systemSettings, title]),
  );

  return (
    <ScreenFrame>
      <ScrollBody contentStyle={styles.body}>
        <IconBadge icon={icon} size={72} color="primary" />
        <ThemedText role="heading" variant="heading" align="center">
          {title}
        </ThemedText>
        <ThemedText color="textSecondary" align="center">
          {`Sameroll opens again ${unlockTime}. Anything you were in the middle of will still be here.`}
        </ThemedText>
        <UnlockTimeCard unlockAt={lock.unlockAt} />
        {(chatKinds.dm || chatKinds.group) && (
          <PillButton
            title="Read chats"
            icon={MessageCircle}
            onPress={() => navigation.navigate('ReadOnlyChats')}
            style={styles.button}
          />
        )}
        <PillButton
          title="Settings"
          icon={Settings}
          variant="secondary"
          onPress={() => navigation.navigate('Settings')}
          style={styles.button}
        />
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  body: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
  },
  button: { alignSelf: 'stretch' },
});
