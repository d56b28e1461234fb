import Bell from 'lucide-react-native/icons/bell';

import { OptionRow } from '../../../components/OptionRow';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { useSwapSlot } from '../../swap/hooks/useSwapSlot';
import { SWAP_TABS } from '../../swap/lib/swapTabs';
import { SettingsSection } from './SettingsSection';

export function AppSection() {
  const navigation = useRootNavigation();
  const { swapTab, canSwap, showSwapPicker } = useSwapSlot();

  return (
    <SettingsSection title="App">
      <OptionRow
        hasChevron
        icon={Bell}
        title="Notifications"
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      {canSwap && (
        <OptionRow
          hasChevron
          icon={SWAP_TABS[swapTab].icon}
          title="Swap slot"
          subtitle={SWAP_TABS[swapTab].title}
          onPress={showSwapPicker}
        />
      )}
    </SettingsSection>
  );
}
