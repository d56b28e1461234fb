import { type MutationMeta, useMutation } from '@tanstack/react-query';

import { reloadAlbum } from '../../../api/albums';
import type { HttpClient } from '../../../api/httpClient';
import { useAccount } from '../../../context/AccountContext';

/** For a request that changes one album, which is then reloaded. */
export function useAlbumMutation<Input = void>(
  albumId: string,
  sendRequest: (
    http: HttpClient,
    albumId: string,
    input: Input,
  ) => Promise<void>,
  options?: { meta?: MutationMeta; onSuccess?: () => void },
) {
  const { http, queryClient } = useAccount();
  return useMutation({
    ...options,
    mutationFn: (input: Input) => sendRequest(http, albumId, input),
    onSettled() {
      void reloadAlbum(queryClient, albumId);
    },
  });
}
