import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../i18n/errorMessages';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry?(): void;
}

/** Fills the screen with the user's message for `error`. `children` are actions ahead of Retry. */
export function ErrorState({
  error,
  onRetry,
  children,
}: PropsWithChildren<ErrorStateProps>): ReactNode {
  const { t } = useTranslation();
  const { title, hint } = getErrorMessage(error);
  return (
    <EmptyState icon="alert-circle-outline" title={title} body={hint}>
      {children}
      {onRetry && (
        <Button
          variant={children ? 'outlined' : 'filled'}
          icon="refresh"
          label={t('common.retry')}
          onPress={onRetry}
        />
      )}
    </EmptyState>
  );
}
