import type { AddressInput, AuthMethod } from '@sameroll/contracts/auth';

export type AuthRoutes = {
  Welcome: undefined;
  Address: { method: AuthMethod; isParent: boolean };
  Code: { address: AddressInput; isParent: boolean };
  FirstRun: undefined;
};
