import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppMark } from '../../components/AppMark';
import { PillButton } from '../../components/PillButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScrollBody } from '../../components/ScrollBody';
import { SurfaceCard } from '../../components/SurfaceCard';
import { ThemedText } from '../../components/ThemedText';
import { WelcomePrints } from '../../features/auth/components/WelcomePrints';
import { useAuthMethods } from '../../features/auth/hooks/useAuthMethods';
import type { ScreenProps } from '../../navigation/routes/rootRoutes';
import { RADIUS, SPACING } from '../../theme/metrics';
import type { Theme } from '../../theme/theme';
import { useActiveTheme } from '../../theme/ThemeScope';
import { useStyles } from '../../theme/useStyles';

const MEMBER_TEXT = {
  title: 'A film camera for friends.',
  description:
    'No followers, no rankings. Just your people, all on the same roll.',
  switchTitle: "I'm a parent",
};

const PARENT_TEXT = {
  title: 'Set limits, together.',
  description:
    "Sign in as yourself, then enter your teen's link code. You'll see time totals, never content.",
  switchTitle: "I'm not a parent",
};

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const styles = useStyles(buildStyles);
  const { colors } = useActiveTheme();
  const methods = useAuthMethods();
  const [isParent, setIsParent] = useState(false);
  const text = isParent ? PARENT_TEXT : MEMBER_TEXT;

  return (
    <ScreenFrame>
      <ScrollBody>
        <WelcomePrints />
        <SurfaceCard style={styles.card}>
          <View style={styles.brand}>
            <View style={styles.mark}>
              <AppMark size={34} color={colors.onPrimary} />
            </View>
            <ThemedText
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={1}
              style={styles.name}
            >
              Sameroll
            </ThemedText>
          </View>
          <ThemedText variant="title">{text.title}</ThemedText>
          <ThemedText color="textSecondary" style={styles.description}>
            {text.description}
          </ThemedText>
          {methods.phone && (
            <PillButton
              title="Continue with phone"
              icon={Smartphone}
              onPress={() =>
                navigation.navigate('Address', { method: 'phone', isParent })
              }
            />
          )}
          <PillButton
            title="Continue with e-mail"
            icon={Mail}
            variant={methods.phone ? 'secondary' : 'primary'}
            onPress={() =>
              navigation.navigate('Address', { method: 'email', isParent })
            }
          />
          <PillButton
            isCompact
            variant="plain"
            title={text.switchTitle}
            onPress={() => setIsParent(!isParent)}
          />
        </SurfaceCard>
      </ScrollBody>
    </ScreenFrame>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { gap: SPACING.sm, padding: SPACING.xl, paddingBottom: SPACING.sm },
    brand: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      marginBottom: SPACING.sm,
    },
    mark: {
      padding: SPACING.md,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.primary,
    },
    name: { fontSize: 36, lineHeight: 44, letterSpacing: -1 },
    description: { marginBottom: SPACING.sm },
  });
