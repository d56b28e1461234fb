import { type Feature, isFeatureDisabled } from '@sameroll/contracts/limits';
import { useContext } from 'react';

import { DisabledFeaturesContext } from '../lib/LimitsContext';

export function useIsFeatureEnabled(feature: Feature): boolean {
  return !isFeatureDisabled(useContext(DisabledFeaturesContext), feature);
}
