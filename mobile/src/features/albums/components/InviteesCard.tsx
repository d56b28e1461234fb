import { ALBUM_MAX_MEMBER_COUNT } from '@sameroll/contracts/albums';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { ERROR_TEXT_BY_CODE } from '../../../api/errorText';
import { OptionRow } from '../../../components/OptionRow';
import { RoundButton } from '../../../components/RoundButton';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { UserLine } from '../../../components/UserLine';
import { FriendPickerSheet } from '../../friends/components/FriendPickerSheet';
import { useFriends } from '../../friends/hooks/useFriends';

const MAX_INVITEE_COUNT = ALBUM_MAX_MEMBER_COUNT - 1;

interface InviteesCardProps {
  inviteeIds: string[];
  onChange: (inviteeIds: string[]) => void;
}

export function InviteesCard({ inviteeIds, onChange }: InviteesCardProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isOverLimit, setIsOverLimit] = useState(false);
  const invitees = useFriends().data?.filter(({ id }) =>
    inviteeIds.includes(id),
  );

  function closePicker() {
    setIsPickerOpen(false);
    setIsOverLimit(false);
  }

  function handleConfirm(friendIds: string[]) {
    if (friendIds.length > MAX_INVITEE_COUNT) {
      setIsOverLimit(true);
    } else {
      onChange(friendIds);
      closePicker();
    }
  }

  return (
    <>
      <SurfaceCard hasRows>
        <OptionRow
          hasChevron
          icon={UserPlus}
          title="Invite friends"
          subtitle={`Up to ${MAX_INVITEE_COUNT}. Everyone can add snaps.`}
          onPress={() => setIsPickerOpen(true)}
        />
      </SurfaceCard>
      {invitees?.map(invitee => (
        <SurfaceCard key={invitee.id}>
          <UserLine user={invitee}>
            <RoundButton
              icon={X}
              variant="plain"
              label={`Remove ${invitee.displayName}`}
              onPress={() =>
                onChange(inviteeIds.filter(id => id !== invitee.id))
              }
            />
          </UserLine>
        </SurfaceCard>
      ))}
      {isPickerOpen && (
        <FriendPickerSheet
          title="Invite friends"
          confirmTitle="Done"
          initialIds={inviteeIds}
          errorText={isOverLimit ? ERROR_TEXT_BY_CODE.album_full : null}
          onConfirm={handleConfirm}
          onClose={closePicker}
        />
      )}
    </>
  );
}
