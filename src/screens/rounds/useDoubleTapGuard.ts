import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

const DOUBLE_TAP_TIMEOUT_MS = 350;

/**
 * Returns true for a moment after mounting and after each return to the screen. Its main button then
 * appears under the user's finger, where a double tap would record checks that nobody has seen.
 */
export function useDoubleTapGuard(): boolean {
  const [isGuarded, setIsGuarded] = useState(true);
  useFocusEffect(
    useCallback(() => {
      const timeoutId = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_TIMEOUT_MS);
      return () => {
        clearTimeout(timeoutId);
        setIsGuarded(true);
      };
    }, []),
  );
  return isGuarded;
}
