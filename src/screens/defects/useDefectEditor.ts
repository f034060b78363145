import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../components/feedback/Toast';
import { buildDefectFormSchema, type DefectFormValues } from '../../domain/defects/defectForm';
import type { DefectFormData } from '../../domain/defects/defectViews';
import { useDefectDraft, type DefectForm } from '../../hooks/useDefectDraft';
import { useDeleteDefect, useDiscardDraft, useSaveDefect } from '../../hooks/useDefects';
import { useFormScreen, type FormScreen } from '../../hooks/useFormScreen';
import { useLocalDay } from '../../hooks/useLocalDay';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import type { DefectStatus } from '../../types/entities';
import { createId } from '../../utils/ids';

interface DefectEditor {
  form: DefectForm;
  formScreen: FormScreen;
  /** True if the form started from a draft. */
  isRestored: boolean;
  writeDraft(): Promise<void>;
  /** The one path for Save, Mark completed and Reopen. `status` overrides the status control. */
  submitForm(status?: DefectStatus): Promise<void>;
  deleteAndClose(defectId: string): Promise<void>;
}

/** The state and the actions of the defect form. */
export function useDefectEditor(data: DefectFormData): DefectEditor {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { today } = useLocalDay();
  const { craft, defect, checkItemId, baseValues, initialValues } = data;
  const [draftId] = useState(() => data.restoredDraftId ?? defect?.id ?? createId());
  const [isRestored] = useState(data.restoredDraftId !== undefined);
  const form = useSchemaForm(buildDefectFormSchema(defect?.reportedAt ?? today), initialValues);
  const { writeDraft, closeDraft, error: draftError } = useDefectDraft(form, data, draftId);
  const saveDefect = useSaveDefect();
  const deleteDefect = useDeleteDefect();
  const discardDraft = useDiscardDraft();
  const formScreen = useFormScreen(form.formState.isDirty || isRestored, () =>
    closeDraft(() => discardDraft(draftId)).catch(showErrorToast),
  );

  async function saveAndClose(values: DefectFormValues): Promise<void> {
    await closeDraft(() =>
      saveDefect({
        craftId: craft.id,
        defectId: defect?.id ?? null,
        checkItemId,
        draftId,
        baseValues,
        values,
      }),
    );
    if (values.status === baseValues.status) {
      formScreen.closeScreen(t('defects.form.saved', { count: 1 + values.otherCraftIds.length }));
    } else {
      haptics.triggerFeedback('success');
      formScreen.closeScreen(t(`defects.form.statusChanged.${values.status}`));
    }
  }

  function submitForm(status?: DefectStatus): Promise<void> {
    return form.handleSubmit(values =>
      saveAndClose({ ...values, status: status ?? values.status }),
    )();
  }

  async function deleteAndClose(defectId: string): Promise<void> {
    await closeDraft(async () => {
      await discardDraft(draftId);
      await deleteDefect(defectId);
    });
    formScreen.closeScreen(t('defects.form.deleted'));
  }

  return {
    form,
    formScreen: { ...formScreen, error: formScreen.error ?? draftError },
    isRestored,
    writeDraft,
    submitForm,
    deleteAndClose,
  };
}
