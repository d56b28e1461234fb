import type { Album } from '@sameroll/contracts/albums';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import { StyleSheet, View } from 'react-native';

import { QueryFallback } from '../../components/QueryFallback';
import { QueryList } from '../../components/QueryList';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScrollBody } from '../../components/ScrollBody';
import { StatusMessage } from '../../components/StatusMessage';
import { TitleBar } from '../../components/TitleBar';
import { AddSnapsButton } from '../../features/albums/components/AddSnapsButton';
import {
  AlbumGridBlock,
  AlbumGridSkeleton,
} from '../../features/albums/components/AlbumGridBlock';
import { AlbumMembersCard } from '../../features/albums/components/AlbumMembersCard';
import { AlbumMenuButton } from '../../features/albums/components/AlbumMenuButton';
import { PendingAlbumSnaps } from '../../features/albums/components/PendingAlbumSnaps';
import { useAlbumGrid } from '../../features/albums/hooks/useAlbumGrid';
import { useAlbums } from '../../features/albums/hooks/useAlbums';
import type { ScreenProps } from '../../navigation/routes/rootRoutes';
import { CONTROL_HEIGHT, SPACING } from '../../theme/metrics';

function AlbumDetail({
  album,
  grid,
}: {
  album: Album;
  grid: ReturnType<typeof useAlbumGrid>;
}) {
  const items = grid.data?.flatMap(block => block.columns.flat()) ?? [];
  return (
    <ScreenFrame
      header={
        <TitleBar
          title={album.name}
          dismissButton="back"
          trailing={<AlbumMenuButton album={album} />}
        />
      }
    >
      <QueryList
        query={grid}
        keyExtractor={block => block.key}
        renderItem={({ item }) => <AlbumGridBlock block={item} />}
        estimatedItemSize={800}
        gap={SPACING.md}
        header={
          <View style={styles.header}>
            <AlbumMembersCard album={album} />
            <PendingAlbumSnaps albumId={album.id} />
          </View>
        }
        footer={<View style={styles.buttonClearance} />}
        skeleton={<AlbumGridSkeleton />}
        emptyMessage={
          <>
            <StatusMessage
              icon={Images}
              title="A fresh roll"
              description="Add the first snap, from the camera or your Journal."
            />
            <View style={styles.buttonClearance} />
          </>
        }
      />
      <AddSnapsButton
        album={album}
        addedSnapIds={items.map(item => item.snapId)}
      />
    </ScreenFrame>
  );
}

export function AlbumDetailScreen({
  navigation,
  route,
}: ScreenProps<'AlbumDetail'>) {
  const { albumId } = route.params;
  const albums = useAlbums();
  const grid = useAlbumGrid(albumId);
  const album = albums.data?.find(({ id }) => id === albumId);

  if (album) {
    return <AlbumDetail album={album} grid={grid} />;
  }
  return (
    <ScreenFrame header={<TitleBar title="Album" dismissButton="back" />}>
      <ScrollBody>
        {albums.isSuccess && albums.fetchStatus === 'idle' ? (
          <StatusMessage
            isError
            icon={ImageOff}
            title="This album isn't available"
            description="It was deleted, or you're no longer in it."
            action={{ title: 'Go back', onPress: () => navigation.goBack() }}
          />
        ) : (
          <QueryFallback query={albums} skeleton={<AlbumGridSkeleton />} />
        )}
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  buttonClearance: { height: CONTROL_HEIGHT.button + SPACING.lg },
});
