import { getFirstGrapheme } from '@sameroll/contracts/text';
import { StyleSheet, Text, View } from 'react-native';

import { RADIUS } from '../theme/metrics';
import { AVATAR_COLORS, PALETTES } from '../theme/palettes';

const RING_MIN_SIZE = 40;

export function UserAvatar({
  user,
  size = 44,
}: {
  user: { id: string; displayName: string };
  size?: number;
}) {
  const color =
    AVATAR_COLORS[parseInt(user.id.slice(-2), 16) % AVATAR_COLORS.length];
  return (
    <View
      aria-hidden
      style={[
        size >= RING_MIN_SIZE && styles.ring,
        { width: size, height: size, borderColor: color },
      ]}
    >
      <View style={[styles.circle, { backgroundColor: color }]}>
        <Text
          allowFontScaling={false}
          style={[styles.initial, { fontSize: Math.max(12, size * 0.38) }]}
        >
          {getFirstGrapheme(user.displayName).toUpperCase()}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 2, borderWidth: 1.5, borderRadius: RADIUS.pill },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  initial: { color: PALETTES.lightHighContrast.text, fontWeight: '700' },
});
