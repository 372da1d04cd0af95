import { useIsFocused } from '@react-navigation/native';
import noop from 'lodash/noop';
import { useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

function skipSubscription(): () => void {
  return noop;
}

/** Follows `store` only while the screen is focused, so a tap in the wizard renders no screen beneath it. */
export function useStoreWhileFocused<State, Value>(
  store: StoreApi<State>,
  selectValue: (state: State) => Value,
): Value {
  const isFocused = useIsFocused();
  return useSyncExternalStore(isFocused ? store.subscribe : skipSubscription, () =>
    selectValue(store.getState()),
  );
}
