import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

function useAppStateEffect(isForeground: boolean, callback: () => void): void {
  const handleChange = useEffectEvent(callback);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if ((state === 'active') === isForeground) {
        handleChange();
      }
    });
    return () => subscription.remove();
  }, [isForeground]);
}

/** Calls `callback` each time the app returns to the foreground. */
export function useForegroundEffect(callback: () => void): void {
  useAppStateEffect(true, callback);
}

/** Calls `callback` when the app leaves the foreground, after which the system may kill it. */
export function useBackgroundEffect(callback: () => void): void {
  useAppStateEffect(false, callback);
}
