import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../domain/errors';
import { BelowHeader } from './CollapsingHeader';
import { ErrorState } from './ErrorState';
import { Placeholder } from './Placeholder';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/**
 * Shows the loading, failed and "record deleted" states of `query`, or else `children`. A failed
 * refetch keeps the earlier data on screen, so that a form does not lose its input.
 */
export function QueryView<Data>({
  query: { data, error, refetch },
  children,
}: QueryViewProps<Data>): ReactNode {
  const isRecordDeleted = hasErrorCode(error, 'RECORD_NOT_FOUND');
  if (data !== undefined && !isRecordDeleted) {
    return children(data);
  }
  return (
    <BelowHeader>
      {error ? (
        <ErrorState error={error} onRetry={isRecordDeleted ? undefined : refetch} />
      ) : (
        <Placeholder />
      )}
    </BelowHeader>
  );
}
