import { useEffect, useState } from 'react';

const DOUBLE_TAP_TIMEOUT_MS = 350;

/**
 * Returns true for a moment after mounting. The main button of the next step appears under the
 * user's finger, where a double tap would record a boat that nobody has seen.
 */
export function useDoubleTapGuard(): boolean {
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return isGuarded;
}
