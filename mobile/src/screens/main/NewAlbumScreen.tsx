import { useState } from 'react';

import { AlbumForm } from '../../features/albums/components/AlbumForm';
import { InviteesCard } from '../../features/albums/components/InviteesCard';
import { useCreateAlbum } from '../../features/albums/hooks/useCreateAlbum';
import type { ScreenProps } from '../../navigation/routes/rootRoutes';
import { generateId } from '../../utils/generateId';

export function NewAlbumScreen({ navigation, route }: ScreenProps<'NewAlbum'>) {
  const [albumId] = useState(() => route.params?.albumId ?? generateId());
  const [inviteeIds, setInviteeIds] = useState<string[]>([]);
  const creation = useCreateAlbum();

  return (
    <AlbumForm
      title="New album"
      submitTitle="Create album"
      mutation={creation}
      onSubmit={name =>
        creation.mutate({ id: albumId, name, memberIds: inviteeIds })
      }
      onSaved={() =>
        route.params
          ? navigation.goBack()
          : navigation.replace('AlbumDetail', { albumId })
      }
    >
      <InviteesCard inviteeIds={inviteeIds} onChange={setInviteeIds} />
    </AlbumForm>
  );
}
