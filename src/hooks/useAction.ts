import { useRef, useState } from 'react';
import { showErrorToast } from '../components/feedback/Toast';
import { logUnexpectedError } from '../services/logUnexpectedError';
import type { Logger } from '../types/platform';
import { useServices } from './useServices';

export interface Action {
  /** Ignored while an earlier task is pending, so that a double tap acts once. Never rejects. */
  runTask(task: () => Promise<unknown>): Promise<void>;
  isPending: boolean;
}

/** Runs the asynchronous work behind a control. A failure goes to `onError`, by default a toast. */
export function useAction(onError: (error: unknown) => void = showErrorToast): Action {
  return useLoggedAction(useServices().logger, onError);
}

/** `useAction` for a screen that is shown without the database. */
export function useLoggedAction(logger: Logger, onError: (error: unknown) => void): Action {
  const [isPending, setIsPending] = useState(false);
  // The second tap of a double tap can arrive before `isPending` has rendered.
  const isPendingRef = useRef(false);

  async function runTask(task: () => Promise<unknown>): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await task();
    } catch (error) {
      logUnexpectedError(logger, 'action', error);
      onError(error);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { runTask, isPending };
}
