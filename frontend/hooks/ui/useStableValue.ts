import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

/** Returns a value equal to `value` that keeps its identity until its content changes. */
export function useStableValue<Value>(value: Value): Value {
  const [previousValue, setPreviousValue] = useState(value);
  const stableValue = replaceEqualDeep(previousValue, value);
  if (stableValue !== previousValue) {
    setPreviousValue(stableValue);
  }
  return stableValue;
}
