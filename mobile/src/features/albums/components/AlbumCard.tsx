import { type Album, ALBUM_COVER_SNAP_COUNT } from '@sameroll/contracts/albums';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { FilmPerforations } from '../../../components/FilmPerforations';
import { Icon } from '../../../components/Icon';
import { PressableArea } from '../../../components/PressableArea';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';
import { useAccount } from '../../../context/AccountContext';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { FILM_COLORS, PALETTES } from '../../../theme/palettes';
import { SnapImage } from '../../media/components/SnapImage';
import { describeMembers, describeSnapCount } from '../lib/describeAlbum';

function AlbumCover({ album }: { album: Album }) {
  return (
    <View style={styles.cover}>
      <FilmPerforations color={FILM_COLORS.paper} />
      <View style={styles.frames}>
        {Array.from({ length: ALBUM_COVER_SNAP_COUNT }, (_, index) => {
          const snap = album.coverSnaps[index];
          return snap ? (
            <SnapImage
              key={snap.id}
              snap={snap}
              size="thumbnail"
              style={styles.frame}
            />
          ) : (
            <View key={index} style={[styles.frame, styles.emptyFrame]} />
          );
        })}
      </View>
      <FilmPerforations color={FILM_COLORS.paper} />
    </View>
  );
}

export function AlbumCard({ album }: { album: Album }) {
  const navigation = useRootNavigation();
  const details = `${describeSnapCount(album)} · ${describeMembers(album, useAccount().userId)}`;

  return (
    <PressableArea
      label={`${album.name}, ${details}`}
      onPress={() => navigation.navigate('AlbumDetail', { albumId: album.id })}
    >
      <SurfaceCard>
        <AlbumCover album={album} />
        <View style={styles.footer}>
          <View style={styles.text}>
            <ThemedText variant="title" align="left" numberOfLines={2}>
              {album.name}
            </ThemedText>
            <ThemedText variant="caption" color="textSecondary">
              {details}
            </ThemedText>
          </View>
          <Icon glyph={ChevronRight} color="textSecondary" />
        </View>
      </SurfaceCard>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  cover: {
    gap: 7,
    padding: 7,
    borderRadius: RADIUS.photo,
    overflow: 'hidden',
    backgroundColor: PALETTES.dark.background,
  },
  frames: { flexDirection: 'row', gap: 6 },
  frame: { flex: 1, aspectRatio: 3 / 4, borderRadius: RADIUS.print },
  emptyFrame: { backgroundColor: PALETTES.dark.surfaceVariant },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  text: { flex: 1 },
});
