import { buildRouteOutline } from '@sameroll/contracts/routeGeometry';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';

import type { WorkoutUpload } from '../../../api/workouts';
import { Icon } from '../../../components/Icon';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../theme/metrics';
import type { RouteLookup } from '../lib/healthQueries';
import { WorkoutCard } from './WorkoutCard';

function getPrivacyNote(upload: WorkoutUpload, lookup: RouteLookup): string {
  if (upload.route.length > 0) {
    return 'The area around your start and finish is hidden. That part of the route never leaves this phone.';
  }
  if (lookup.route) {
    return 'This whole route is close to your start or finish, so friends get the numbers only.';
  }
  return lookup.consentSourceId
    ? 'Friends get the numbers only. To add the route, go back and allow route access.'
    : 'There is no route, so friends get the numbers only.';
}

interface SharePreviewProps {
  upload: WorkoutUpload;
  lookup: RouteLookup;
  onPlay: () => void;
}

export function SharePreview({ upload, lookup, onPlay }: SharePreviewProps) {
  return (
    <>
      <WorkoutCard
        workout={upload}
        outline={buildRouteOutline(upload.route)}
        onPlay={onPlay}
      />
      <View style={styles.note}>
        <Icon glyph={ShieldCheck} color="success" />
        <ThemedText
          variant="caption"
          color="textSecondary"
          style={styles.noteText}
        >
          {getPrivacyNote(upload, lookup)}
        </ThemedText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  noteText: { flex: 1 },
});
