import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../domain/errors';
import { Button } from '../controls/Button';
import { BelowHeader } from '../layout/CollapsingHeader';
import { ErrorState } from './ErrorState';
import { Placeholder } from './Placeholder';

function CloseButton(): ReactNode {
  const { t } = useTranslation();
  return <Button label={t('common.close')} onPress={useNavigation().goBack} />;
}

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
        <ErrorState error={error} onRetry={isRecordDeleted ? undefined : refetch}>
          {isRecordDeleted && <CloseButton />}
        </ErrorState>
      ) : (
        <Placeholder />
      )}
    </BelowHeader>
  );
}
