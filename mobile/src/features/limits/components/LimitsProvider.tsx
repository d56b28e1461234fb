import { type Feature, featureSchema } from '@sameroll/contracts/limits';
import type { ReactNode } from 'react';

import { useProfile } from '../../profile/hooks/useProfile';
import { useLockState } from '../hooks/useLockState';
import { useLockWarning } from '../hooks/useLockWarning';
import { useOwnLimits } from '../hooks/useOwnLimits';
import { useReloadOnAccessChange } from '../hooks/useReloadOnAccessChange';
import { DisabledFeaturesContext, LockContext } from '../lib/LimitsContext';

const NO_FEATURES: Feature[] = [];

export function LimitsProvider({ children }: { children: ReactNode }) {
  const { isTeen } = useProfile();
  const limits = useOwnLimits().data;
  const { lock, warning } = useLockState();
  const disabled = (isTeen && limits?.link?.disabled) || NO_FEATURES;
  // Between a teen's sign-in and the first response, any feature might be off.
  const isUnknown = isTeen && !limits;

  useLockWarning(warning);
  useReloadOnAccessChange(lock !== null, disabled);

  return (
    <DisabledFeaturesContext
      value={isUnknown ? featureSchema.options : disabled}
    >
      <LockContext value={lock}>{children}</LockContext>
    </DisabledFeaturesContext>
  );
}
