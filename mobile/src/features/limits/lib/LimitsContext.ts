import type { Feature } from '@sameroll/contracts/limits';
import type { Lock } from '@sameroll/contracts/lock';
import { createContext } from 'react';

export const LockContext = createContext<Lock | null>(null);

export const DisabledFeaturesContext = createContext<Feature[]>([]);
