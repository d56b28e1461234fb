import type { Album } from '@sameroll/contracts/albums';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '../../../components/IconBadge';
import { ModalSheet } from '../../../components/ModalSheet';
import { OptionRow } from '../../../components/OptionRow';
import { QueryFallback } from '../../../components/QueryFallback';
import { SkeletonUserLine } from '../../../components/SkeletonShape';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { useAccount } from '../../../context/AccountContext';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { generateId } from '../../../utils/generateId';
import { SnapImage } from '../../media/components/SnapImage';
import { useAlbums } from '../hooks/useAlbums';
import { describeMembers } from '../lib/describeAlbum';

interface AlbumPickerRowProps {
  albumId: string | null;
  onChange: (albumId: string | null) => void;
}

function AlbumThumbnail({ album }: { album: Album | undefined }) {
  const snap = album?.coverSnaps[0];
  return snap ? (
    <SnapImage snap={snap} size="thumbnail" style={styles.thumbnail} />
  ) : (
    <IconBadge icon={Images} />
  );
}

/** Chooses the album that a new post's snap also goes to. It names the members, who see the snap whatever the post's audience. */
export function AlbumPickerRow({ albumId, onChange }: AlbumPickerRowProps) {
  const { userId } = useAccount();
  const navigation = useRootNavigation();
  const albums = useAlbums();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [newAlbumId, setNewAlbumId] = useState<string | null>(null);
  const selectedAlbum = albums.data?.find(({ id }) => id === albumId);
  const isNewAlbumCreated = albums.data?.some(({ id }) => id === newAlbumId);

  const selectNewAlbum = useEffectEvent(() => onChange(newAlbumId));
  useEffect(() => {
    if (isNewAlbumCreated) {
      selectNewAlbum();
    }
  }, [isNewAlbumCreated]);

  const isAlbumUnavailable = Boolean(albumId && albums.data && !selectedAlbum);
  useEffect(() => {
    if (isAlbumUnavailable) {
      onChange(null);
    }
  }, [isAlbumUnavailable, onChange]);

  function selectAlbum(id: string | null) {
    setIsSheetOpen(false);
    onChange(id);
  }

  function openNewAlbumScreen() {
    const id = generateId();
    setIsSheetOpen(false);
    setNewAlbumId(id);
    navigation.navigate('NewAlbum', { albumId: id });
  }

  return (
    <SurfaceCard hasRows>
      <OptionRow
        hasChevron
        title="Add to album"
        subtitle={
          selectedAlbum &&
          `${selectedAlbum.name} · ${describeMembers(selectedAlbum, userId)}`
        }
        leading={<AlbumThumbnail album={selectedAlbum} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ModalSheet title="Add to album" onClose={() => setIsSheetOpen(false)}>
          <View>
            <OptionRow
              role="radio"
              title="No album"
              icon={CircleSlash}
              isChecked={!selectedAlbum}
              onPress={() => selectAlbum(null)}
            />
            {albums.data?.map(album => (
              <OptionRow
                key={album.id}
                role="radio"
                title={album.name}
                subtitle={describeMembers(album, userId)}
                leading={<AlbumThumbnail album={album} />}
                isChecked={album.id === albumId}
                onPress={() => selectAlbum(album.id)}
              />
            )) ?? (
              <QueryFallback query={albums} skeleton={<SkeletonUserLine />} />
            )}
            <OptionRow
              title="New album"
              icon={Plus}
              onPress={openNewAlbumScreen}
            />
          </View>
        </ModalSheet>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 38, height: 38, borderRadius: 10 },
});
