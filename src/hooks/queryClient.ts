import { QueryCache, QueryClient } from '@tanstack/react-query';
import { AppError } from '../domain/errors';
import type { Logger } from '../types/platform';

/** An `AppError` is expected and is shown to the user, so it is not logged. */
export function logUnexpectedError(logger: Logger, operation: string, error: unknown): void {
  if (!(error instanceof AppError)) {
    logger.logError(operation, error);
  }
}

/**
 * Data changes only through this app's mutations, so a result stays fresh until one invalidates it.
 * A result is evicted when its last observer unmounts, so that no form starts from stale values.
 */
export function createQueryClient(logger: Logger): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: error => logUnexpectedError(logger, 'query', error) }),
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
    },
  });
}
