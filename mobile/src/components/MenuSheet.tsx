import { View } from 'react-native';

import type { IconGlyph } from './Icon';
import { ModalSheet } from './ModalSheet';
import { OptionRow } from './OptionRow';

export interface MenuAction {
  title: string;
  subtitle?: string;
  icon: IconGlyph;
  isDestructive?: boolean;
  onPress: () => unknown;
}

export interface Menu {
  title: string;
  actions: MenuAction[];
}

export function MenuSheet({
  title,
  actions,
  onClose,
}: Menu & { onClose: () => void }) {
  return (
    <ModalSheet title={title} onClose={onClose}>
      <View>
        {actions.map(action => (
          <OptionRow
            key={action.title}
            {...action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </ModalSheet>
  );
}
