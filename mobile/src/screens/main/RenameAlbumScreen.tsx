import { renameAlbum } from '../../api/albums';
import { AlbumForm } from '../../features/albums/components/AlbumForm';
import { useAlbumMutation } from '../../features/albums/hooks/useAlbumMutation';
import type { ScreenProps } from '../../navigation/routes/rootRoutes';

export function RenameAlbumScreen({
  navigation,
  route,
}: ScreenProps<'RenameAlbum'>) {
  const renameMutation = useAlbumMutation(route.params.albumId, renameAlbum, {
    meta: { suppressesErrorToast: true },
  });
  return (
    <AlbumForm
      title="Rename album"
      submitTitle="Save"
      initialName={route.params.name}
      mutation={renameMutation}
      onSubmit={renameMutation.mutate}
      onSaved={() => navigation.goBack()}
    />
  );
}
