import { AlbumDetailScreen } from '../../screens/main/AlbumDetailScreen';
import { NewAlbumScreen } from '../../screens/main/NewAlbumScreen';
import { RenameAlbumScreen } from '../../screens/main/RenameAlbumScreen';
import type { ScreenGroup } from './screenGroup';

export const albumScreens: ScreenGroup = {
  AlbumDetail: { component: AlbumDetailScreen },
  NewAlbum: { component: NewAlbumScreen },
  RenameAlbum: { component: RenameAlbumScreen },
};
