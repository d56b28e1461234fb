import { StyleSheet, View } from 'react-native';

import type { IconGlyph } from '../../../components/Icon';
import { IconBadge } from '../../../components/IconBadge';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../theme/metrics';
import { useHasLargeText } from '../../../theme/useHasLargeText';

export interface NoticeParagraph {
  icon: IconGlyph;
  title: string;
  text: string;
}

export function NoticeCard({ paragraphs }: { paragraphs: NoticeParagraph[] }) {
  const hasLargeText = useHasLargeText();
  return (
    <SurfaceCard style={styles.card}>
      {paragraphs.map(({ icon, title, text }) => (
        <View key={title} style={styles.paragraph}>
          {!hasLargeText && <IconBadge icon={icon} color="primary" />}
          <View style={styles.text}>
            <ThemedText role="heading" variant="strong">
              {title}
            </ThemedText>
            <ThemedText color="textSecondary">{text}</ThemedText>
          </View>
        </View>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.lg },
  paragraph: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
