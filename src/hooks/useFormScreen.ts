import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../components/feedback/ConfirmProvider';
import { showSuccessToast } from '../components/feedback/Toast';
import { useAction, type Action } from './useAction';

export interface FormScreen extends Action {
  /** The failure of the last task, or null. */
  error: unknown;
  /** Leaves the screen without asking about changes. `navigate` defaults to going back. */
  closeScreen(successMessage?: string, navigate?: () => void): void;
}

/**
 * The behaviour that all forms share: one task at a time, its error kept for display, and a question
 * before any way of leaving while `hasChanges` is true. `onDiscard` runs before such an exit.
 */
export function useFormScreen(hasChanges: boolean, onDiscard?: () => Promise<void>): FormScreen {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const [error, setError] = useState<unknown>(null);
  const action = useAction(setError);
  const isClosingRef = useRef(false);

  usePreventRemove(hasChanges || action.isPending, async ({ data }) => {
    if (isClosingRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    // The pending task closes the screen itself, or shows its error here.
    if (action.isPending) {
      return;
    }
    const isDiscarded = await requestConfirmation({
      title: t('common.discard.title'),
      body: t('common.discard.body'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
    });
    if (isDiscarded) {
      await onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  function runTask(task: () => Promise<unknown>): Promise<void> {
    setError(null);
    return action.runTask(task);
  }

  function closeScreen(successMessage?: string, navigate = navigation.goBack): void {
    isClosingRef.current = true;
    navigate();
    if (successMessage) {
      showSuccessToast(successMessage);
    }
  }

  return { runTask, isPending: action.isPending, error, closeScreen };
}
