import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { EqualColumns } from '../../../components/layout/EqualColumns';

interface MergeFooterProps {
  error: unknown;
  /** Names the missing decision that disables Apply, or is null. */
  blockingMessage: string | null;
  hasChanges: boolean;
  /** Disables Apply while the review is being computed again. */
  isStale?: boolean;
  applyLabel: string;
  onApply(): void;
  /** Ends a review that has nothing to apply. */
  onDone(): void;
}

export function MergeFooter({
  error,
  blockingMessage,
  hasChanges,
  isStale = false,
  applyLabel,
  onApply,
  onDone,
}: MergeFooterProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!hasChanges && blockingMessage === null) {
    return (
      <>
        <ErrorNotice error={error} />
        <Button label={t('common.done')} isDisabled={isStale} onPress={onDone} />
      </>
    );
  }
  return (
    <>
      <ErrorNotice error={error} />
      {blockingMessage !== null && (
        <Caption align="center" aria-live="polite">
          {blockingMessage}
        </Caption>
      )}
      <EqualColumns>
        <Button variant="outlined" label={t('common.cancel')} onPress={navigation.goBack} />
        <Button
          label={applyLabel}
          isDisabled={blockingMessage !== null || isStale}
          onPress={onApply}
        />
      </EqualColumns>
    </>
  );
}
