import type { Feature } from '@sameroll/contracts/limits';

export function useIsFeatureEnabled(_feature: Feature): boolean {
  return true;
}
