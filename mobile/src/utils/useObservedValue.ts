import { useSyncExternalStore } from 'react';

import type { ObservableValue } from './ObservableValue';

export function useObservedValue<Value>(
  observable: ObservableValue<Value>,
): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}
