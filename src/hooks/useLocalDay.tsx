import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { shallow } from 'zustand/shallow';
import { getLocalDay, type LocalDay } from '../domain/time/localTime';
import { useRequiredContext } from '../utils/useRequiredContext';
import { useForegroundEffect } from './useAppStateEffect';
import { useServices } from './useServices';

// Polling notices midnight and also a clock or time zone that changes while the app is open.
const POLL_INTERVAL_MS = 10_000;

const LocalDayContext = createContext<LocalDay | null>(null);

/** Changes at midnight, with the time zone, and on return to the foreground. */
export function useLocalDay(): LocalDay {
  return useRequiredContext(LocalDayContext, 'LocalDayContext');
}

export function LocalDayProvider({ children }: PropsWithChildren): ReactNode {
  const { clock } = useServices();
  const [localDay, setLocalDay] = useState(() => getLocalDay(clock));

  const refreshLocalDay = useCallback(() => {
    const currentDay = getLocalDay(clock);
    if (!shallow(currentDay, localDay)) {
      setLocalDay(currentDay);
    }
  }, [clock, localDay]);

  useForegroundEffect(refreshLocalDay);
  useEffect(() => {
    const intervalId = setInterval(refreshLocalDay, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [refreshLocalDay]);

  return <LocalDayContext value={localDay}>{children}</LocalDayContext>;
}
