import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { QueryList } from '../../components/QueryList';
import { RoundButton } from '../../components/RoundButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { SkeletonShape } from '../../components/SkeletonShape';
import { StatusMessage } from '../../components/StatusMessage';
import { SurfaceCard } from '../../components/SurfaceCard';
import { TitleBar } from '../../components/TitleBar';
import { AlbumCard } from '../../features/albums/components/AlbumCard';
import { PendingAlbumSnaps } from '../../features/albums/components/PendingAlbumSnaps';
import { useAlbums } from '../../features/albums/hooks/useAlbums';
import { usePendingOperations } from '../../features/queue/hooks/usePendingOperations';
import { useRootNavigation } from '../../navigation/routes/useRootNavigation';
import { albumSnapOperation } from '../../offline/operations/albumSnapOperation';
import { RADIUS, SPACING } from '../../theme/metrics';

export function AlbumsScreen() {
  const navigation = useRootNavigation();
  const albums = useAlbums();
  const hasPendingSnaps = usePendingOperations(albumSnapOperation).length > 0;
  const openNewAlbumScreen = () => navigation.navigate('NewAlbum');

  return (
    <ScreenFrame
      header={
        <TitleBar
          title="Albums"
          trailing={
            <RoundButton
              icon={Plus}
              label="New album"
              onPress={openNewAlbumScreen}
            />
          }
        />
      }
    >
      <QueryList
        query={albums}
        keyExtractor={album => album.id}
        renderItem={({ item }) => <AlbumCard album={item} />}
        estimatedItemSize={260}
        gap={SPACING.md}
        header={
          hasPendingSnaps ? (
            <View style={styles.header}>
              <PendingAlbumSnaps />
            </View>
          ) : undefined
        }
        skeleton={
          <SurfaceCard>
            <SkeletonShape height={176} borderRadius={RADIUS.photo} />
            <SkeletonShape width="50%" height={20} />
            <SkeletonShape width="70%" height={12} />
          </SurfaceCard>
        }
        emptyMessage={
          <StatusMessage
            icon={Images}
            title="No albums yet"
            description="One roll for a trip, a party or a whole year. You and up to six friends all add to it."
            action={{ title: 'Start an album', onPress: openNewAlbumScreen }}
          />
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
});
