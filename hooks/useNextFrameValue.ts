import { useEffect, useState } from 'react';

import { waitForNextFrame } from './waitForNextFrame';

/** Returns `value` one frame late, so that a cheap part of a screen is drawn before a costly one. */
export function useNextFrameValue<Value>(value: Value): Value {
  const [lateValue, setLateValue] = useState(value);
  useEffect(() => void waitForNextFrame().then(() => setLateValue(value)), [value]);
  return lateValue;
}
