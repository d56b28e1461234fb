import { LINK_CODE_LIFETIME_MINUTES } from '@sameroll/contracts/parents';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { createLinkCode } from '../../../api/parents';
import { PillButton } from '../../../components/PillButton';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';
import { useAccount } from '../../../context/AccountContext';
import { SPACING } from '../../../theme/metrics';
import { ThemeScope } from '../../../theme/ThemeScope';
import { formatCode, spellCode } from '../../../utils/formatCode';
import { formatTimeOfDay } from '../../../utils/formatTime';
import { LinkStepCard } from './LinkStepCard';

/** Where a teen creates the code for their parent. */
export function LinkCodeCard() {
  const { http } = useAccount();
  const creation = useMutation({ mutationFn: () => createLinkCode(http) });
  const code = creation.data;

  return (
    <LinkStepCard
      title="Give your parent a code"
      description={`They open Sameroll on their own phone, tap "I'm a parent" and enter it within ${LINK_CODE_LIFETIME_MINUTES} minutes. Then you confirm it's them.`}
    >
      {code && (
        <ThemeScope isAlwaysDark>
          <SurfaceCard style={styles.codeCard}>
            <ThemedText
              selectable
              aria-label={`Your link code: ${spellCode(code.linkCode)}`}
              variant="heading"
              color="primary"
              maxFontSizeMultiplier={1.2}
              style={styles.code}
            >
              {formatCode(code.linkCode)}
            </ThemedText>
            <ThemedText variant="caption" color="textSecondary" align="center">
              {`Works once, until ${formatTimeOfDay(code.expiresAt)}`}
            </ThemedText>
          </SurfaceCard>
        </ThemeScope>
      )}
      <PillButton
        title={code ? 'Get a new code' : 'Get a code'}
        variant={code ? 'secondary' : 'primary'}
        isBusy={creation.isPending}
        onPress={() => creation.mutate()}
      />
    </LinkStepCard>
  );
}

const styles = StyleSheet.create({
  codeCard: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.lg },
  code: { letterSpacing: 3 },
});
