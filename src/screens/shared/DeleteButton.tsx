import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { useConfirmation } from '../../components/feedback/ConfirmProvider';
import type { FormScreen } from '../../hooks/useFormScreen';

interface DeleteButtonProps {
  formScreen: FormScreen;
  question: string;
  /** Names everything that is deleted. */
  consequence: string;
  /** Runs as a task of `formScreen` after the user confirms. */
  onDelete(): Promise<void>;
  label?: string;
  confirmLabel?: string;
}

/** The destructive action at the end of a form. */
export function DeleteButton({
  formScreen,
  question,
  consequence,
  onDelete,
  label,
  confirmLabel,
}: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  async function confirmDelete(): Promise<void> {
    if (
      await requestConfirmation({
        title: question,
        body: consequence,
        confirmLabel: confirmLabel ?? t('common.delete'),
      })
    ) {
      await formScreen.runTask(onDelete);
    }
  }

  return (
    <Button
      variant="text"
      icon="trash-can-outline"
      label={label ?? t('common.delete')}
      isDisabled={formScreen.isPending}
      onPress={confirmDelete}
    />
  );
}
