import { type SwapTab, swapTabSchema } from '@sameroll/contracts/profile';
import { View } from 'react-native';

import { ModalSheet } from '../../../components/ModalSheet';
import { OptionRow } from '../../../components/OptionRow';
import { SWAP_TABS } from '../lib/swapTabs';

const TITLE = 'Choose your fifth tab';

interface SwapPickerSheetProps {
  selectedTab: SwapTab;
  onSelect: (swapTab: SwapTab) => void;
  onClose: () => void;
}

export function SwapPickerSheet({
  selectedTab,
  onSelect,
  onClose,
}: SwapPickerSheetProps) {
  return (
    <ModalSheet title={TITLE} onClose={onClose}>
      <View role="radiogroup" aria-label={TITLE}>
        {swapTabSchema.options.map(swapTab => (
          <OptionRow
            key={swapTab}
            {...SWAP_TABS[swapTab]}
            role="radio"
            isChecked={swapTab === selectedTab}
            onPress={() => {
              onClose();
              onSelect(swapTab);
            }}
          />
        ))}
      </View>
    </ModalSheet>
  );
}
