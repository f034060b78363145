import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showSuccessToast, type ToastAction } from '../../components/feedback/Toast';
import type { StatusChange } from '../../domain/defects/defectUpdates';
import { useAction } from '../../hooks/useAction';
import { useRevertStatusChange, useUndeleteDefect } from '../../hooks/useDefects';
import type { DeletedDefect } from '../../services/defects/deleteDefect';

interface DefectToasts {
  showStatusToast(statusChange: StatusChange): void;
  showDeletionToast(deletedDefect: DeletedDefect): void;
}

/** The toasts that offer Undo. Their actions keep working after the form has closed. */
export function useDefectToasts(): DefectToasts {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const revertStatusChange = useRevertStatusChange();
  const undeleteDefect = useUndeleteDefect();
  const { runTask } = useAction();

  function buildUndoAction(undo: () => Promise<void>): ToastAction {
    return { label: t('common.undo'), onPress: () => runTask(undo) };
  }

  function showStatusToast(statusChange: StatusChange): void {
    const { defectId, previousFields } = statusChange;
    const undoAction = buildUndoAction(() => revertStatusChange(statusChange));
    const closeOutAction = {
      label: t('defects.closeOut.offer'),
      onPress: () => navigation.navigate('CloseOutForm', { defectId }),
    };
    if (previousFields.status === 'ACTIVE') {
      showSuccessToast(t('defects.form.completed'), [undoAction, closeOutAction]);
    } else {
      showSuccessToast(t('defects.form.reopened'), [undoAction]);
    }
  }

  function showDeletionToast(deletedDefect: DeletedDefect): void {
    showSuccessToast(t('defects.form.deleted'), [
      buildUndoAction(() => undeleteDefect(deletedDefect)),
    ]);
  }

  return { showStatusToast, showDeletionToast };
}
