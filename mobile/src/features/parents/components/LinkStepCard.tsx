import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../theme/metrics';

interface LinkStepCardProps {
  title: string;
  description: string;
  children: ReactNode;
}

/** One step of linking, on either side. */
export function LinkStepCard({
  title,
  description,
  children,
}: LinkStepCardProps) {
  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.text}>
        <ThemedText role="heading" variant="title">
          {title}
        </ThemedText>
        <ThemedText color="textSecondary">{description}</ThemedText>
      </View>
      {children}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg },
  text: { gap: SPACING.xs },
});
