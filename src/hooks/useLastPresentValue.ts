import { useState } from 'react';

/** Returns the latest `value` that was not absent, so that a closing screen keeps its content. */
export function useLastPresentValue<Value>(value: Value): Value {
  const [lastValue, setLastValue] = useState(value);
  const presentValue = value ?? lastValue;
  if (presentValue !== lastValue) setLastValue(presentValue);
  return presentValue;
}
