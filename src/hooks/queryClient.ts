import { QueryCache, QueryClient } from '@tanstack/react-query';
import { logUnexpectedError } from '../services/logUnexpectedError';
import type { Logger } from '../types/platform';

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
