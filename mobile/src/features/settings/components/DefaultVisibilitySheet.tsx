import { defaultVisibilitySchema } from '@sameroll/contracts/visibility';
import { View } from 'react-native';

import { ModalSheet } from '../../../components/ModalSheet';
import { OptionRow } from '../../../components/OptionRow';
import { VISIBILITY_OPTIONS } from '../../compose/lib/visibilityOptions';
import { useProfile } from '../../profile/hooks/useProfile';
import { useUpdateProfile } from '../../profile/hooks/useUpdateProfile';

export function DefaultVisibilitySheet({ onClose }: { onClose: () => void }) {
  const profile = useProfile();
  const profileUpdate = useUpdateProfile();

  return (
    <ModalSheet title="Who sees new posts" onClose={onClose}>
      <View role="radiogroup" aria-label="Default visibility">
        {defaultVisibilitySchema.options.map(defaultVisibility => (
          <OptionRow
            key={defaultVisibility}
            {...VISIBILITY_OPTIONS[defaultVisibility]}
            role="radio"
            isChecked={profile.defaultVisibility === defaultVisibility}
            onPress={() => {
              profileUpdate.mutate({ defaultVisibility });
              onClose();
            }}
          />
        ))}
      </View>
    </ModalSheet>
  );
}
