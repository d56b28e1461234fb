import type { SwapTab } from '@sameroll/contracts/profile';

import { useSheets } from '../../../components/SheetProvider';
import { useIsFeatureEnabled } from '../../limits/hooks/useIsFeatureEnabled';
import { useProfile } from '../../profile/hooks/useProfile';
import { useUpdateProfile } from '../../profile/hooks/useUpdateProfile';
import { SwapPickerSheet } from '../components/SwapPickerSheet';

/** The feature in the bottom bar's last slot. It is Albums while a parent has turned Workouts off. */
export function useSwapSlot() {
  const { showSheet } = useSheets();
  const profile = useProfile();
  const profileUpdate = useUpdateProfile();
  const canSwap = useIsFeatureEnabled('workouts');
  const swapTab: SwapTab = canSwap ? profile.swapTab : 'albums';

  function showSwapPicker() {
    showSheet(closeSheet => (
      <SwapPickerSheet
        selectedTab={swapTab}
        onSelect={selectedTab => profileUpdate.mutate({ swapTab: selectedTab })}
        onClose={closeSheet}
      />
    ));
  }

  return { swapTab, canSwap, showSwapPicker };
}
