import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '../../../components/PillButton';
import { RoundButton } from '../../../components/RoundButton';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';
import { useDevice } from '../../../context/DeviceContext';
import { SPACING } from '../../../theme/metrics';
import { ThemeScope } from '../../../theme/ThemeScope';
import { useHasLargeText } from '../../../theme/useHasLargeText';
import { formatCode, spellCode } from '../../../utils/formatCode';
import { useProfile } from '../../profile/hooks/useProfile';

export function InviteCodeCard() {
  const { shareSheet } = useDevice();
  const { inviteCode } = useProfile();
  const hasLargeText = useHasLargeText();
  const shareMutation = useMutation({
    mutationFn: () =>
      shareSheet.shareText(
        `Add me on Sameroll. My invite code: ${formatCode(inviteCode)}`,
      ),
  });

  const buttonProps = {
    label: 'Share your invite code',
    icon: Share,
    onPress: () => shareMutation.mutate(),
  };
  return (
    <ThemeScope isAlwaysDark>
      <SurfaceCard style={styles.card}>
        <View
          accessible
          aria-label={`Your invite code: ${spellCode(inviteCode)}`}
        >
          <ThemedText
            variant="overline"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}
          >
            Your invite code
          </ThemedText>
          <ThemedText
            selectable
            variant="title"
            color="primary"
            maxFontSizeMultiplier={1.3}
            style={styles.code}
          >
            {formatCode(inviteCode)}
          </ThemedText>
        </View>
        {hasLargeText ? (
          <RoundButton {...buttonProps} variant="primary" />
        ) : (
          <PillButton {...buttonProps} title="Share" />
        )}
      </SurfaceCard>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  code: { marginTop: 2, letterSpacing: 2 },
});
