import type { Friend } from '@sameroll/contracts/friends';
import {
  type Audience,
  visibilitySchema,
} from '@sameroll/contracts/visibility';
import { useState } from 'react';

import { OptionRow } from '../../../components/OptionRow';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { formatNameList, getFirstName } from '../../../utils/formatNames';
import { FriendPickerSheet } from '../../friends/components/FriendPickerSheet';
import { useFriends } from '../../friends/hooks/useFriends';
import { VISIBILITY_OPTIONS } from '../lib/visibilityOptions';

interface AudiencePickerProps {
  audience: Audience;
  onChange: (audience: Audience) => void;
}

export function AudiencePicker({ audience, onChange }: AudiencePickerProps) {
  const friends = useFriends().data;
  const [isPickingFriends, setIsPickingFriends] = useState(false);

  function listNames(isIncluded: (friend: Friend) => boolean): string {
    return formatNameList(friends?.filter(isIncluded).map(getFirstName) ?? []);
  }

  const subtitles = {
    all: "Everyone you've added",
    best: listNames(friend => friend.isBestFriend) || "Friends you've starred",
    custom:
      listNames(friend => audience.audienceIds.includes(friend.id)) ||
      'Choose by name',
    private: 'Stays in your Journal',
  };

  return (
    <SurfaceCard hasRows role="radiogroup" aria-label="Who can see it">
      {visibilitySchema.options.map(visibility => (
        <OptionRow
          key={visibility}
          {...VISIBILITY_OPTIONS[visibility]}
          role="radio"
          subtitle={subtitles[visibility]}
          isChecked={audience.visibility === visibility}
          onPress={() =>
            visibility === 'custom'
              ? setIsPickingFriends(true)
              : onChange({ visibility, audienceIds: [] })
          }
        />
      ))}
      {isPickingFriends && (
        <FriendPickerSheet
          title={VISIBILITY_OPTIONS.custom.title}
          confirmTitle="Done"
          initialIds={audience.audienceIds}
          onConfirm={audienceIds => {
            setIsPickingFriends(false);
            onChange({ visibility: 'custom', audienceIds });
          }}
          onClose={() => setIsPickingFriends(false)}
        />
      )}
    </SurfaceCard>
  );
}
