import { useEffect, useReducer } from 'react';

const POLL_INTERVAL_MS = 1000;

/** Returns readValue(), and renders the component again each second while isActive. */
export function usePolledValue<Value>(
  readValue: () => Value,
  isActive: boolean,
): Value {
  const [, forceRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );
  useEffect(() => {
    if (isActive) {
      const timer = setInterval(forceRender, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isActive]);
  return readValue();
}
