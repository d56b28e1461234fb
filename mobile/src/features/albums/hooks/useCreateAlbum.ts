import type { CreateAlbumInput } from '@sameroll/contracts/albums';
import { useMutation } from '@tanstack/react-query';

import {
  createAlbum,
  createAlbumsQuery,
  reloadAlbum,
} from '../../../api/albums';
import { useAccount } from '../../../context/AccountContext';

export function useCreateAlbum() {
  const { http, queryClient } = useAccount();
  return useMutation({
    meta: { suppressesErrorToast: true },
    mutationFn: (input: CreateAlbumInput) => createAlbum(http, input),
    onSuccess(album) {
      queryClient.setQueryData(
        createAlbumsQuery(http).queryKey,
        (albums = []) => [
          album,
          ...albums.filter(other => other.id !== album.id),
        ],
      );
      void reloadAlbum(queryClient, album.id);
    },
  });
}
