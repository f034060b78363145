import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  applyDefectChanges,
  getDefectChanges,
  hasDefectChanges,
  type DefectDraft,
} from '../../domain/defects/defectChanges';
import { buildDefectFormSchema, type DefectFormValues } from '../../domain/defects/defectForm';
import type { DefectFormData } from '../../domain/defects/defectViews';
import {
  useDraftFormScreen,
  type DefectForm,
  type DraftFormScreen,
} from '../../hooks/useDefectDraft';
import { useDeleteDefect, useSaveDefect } from '../../hooks/useDefects';
import { useLocalDay } from '../../hooks/useLocalDay';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { usePreference, useStores } from '../../hooks/useStores';
import { getCraftLabels } from '../../i18n/format';
import type { DefectStatus } from '../../types/entities';
import { getRequiredValue } from '../../utils/collections';
import { createId } from '../../utils/ids';
import { useDefectToasts } from './useDefectToasts';

interface SubmitOptions {
  /** Overrides the status control. */
  status?: DefectStatus;
  targetCraftId?: string;
}

export interface DefectEditor {
  form: DefectForm;
  formScreen: DraftFormScreen;
  /** True if the form started from a draft. */
  isRestored: boolean;
  /** The one path for Save, Mark completed, Reopen and Move to craft. */
  submitForm(options?: SubmitOptions): Promise<void>;
  deleteAndClose(defectId: string): Promise<void>;
}

/** Carries the unsaved input over to `baseValues` when an update or a merge changes the defect. */
function useRebasedInput(form: DefectForm, baseValues: DefectFormValues): void {
  const previousBaseRef = useRef(baseValues);

  useEffect(() => {
    if (previousBaseRef.current === baseValues) {
      return;
    }
    const changes = getDefectChanges(previousBaseRef.current, form.getValues());
    previousBaseRef.current = baseValues;
    form.reset(baseValues, { keepFieldsRef: true });
    form.reset(applyDefectChanges(baseValues, changes), {
      keepFieldsRef: true,
      keepDefaultValues: true,
    });
  }, [form, baseValues]);
}

function buildDraft(
  { craft, defect, checkItemId, baseValues }: DefectFormData,
  values: DefectFormValues,
): Omit<DefectDraft, 'id'> | null {
  const changes = getDefectChanges(baseValues, values);
  const { title, reportedAt } = values;
  return hasDefectChanges(changes)
    ? { craftId: craft.id, defectId: defect?.id ?? null, title, reportedAt, checkItemId, changes }
    : null;
}

/** The state and the actions of the defect form. */
export function useDefectEditor(data: DefectFormData): DefectEditor {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { savedDefect } = useStores();
  const { today } = useLocalDay();
  const authorName = usePreference('inspectorName');
  const { craft, otherCraft, defect, checkItemId, baseValues, initialValues } = data;
  const [draftId] = useState(() => data.restoredDraftId ?? defect?.id ?? createId());
  const [isRestored] = useState(data.restoredDraftId !== undefined);
  const form = useSchemaForm(buildDefectFormSchema(defect?.reportedAt ?? today), initialValues);
  useRebasedInput(form, baseValues);
  const formScreen = useDraftFormScreen(form, {
    draftId,
    isRestored,
    buildDraft: values => buildDraft(data, values),
  });
  const saveDefect = useSaveDefect();
  const deleteDefect = useDeleteDefect();
  const { showStatusToast, showDeletionToast } = useDefectToasts();

  function getCraftLabel(craftId: string): string {
    return getRequiredValue(getCraftLabels([craft, ...otherCraft]), craftId);
  }

  async function saveAndClose(values: DefectFormValues, targetCraftId?: string): Promise<void> {
    const { defectId, statusChange } = await formScreen.closeDraft(() =>
      saveDefect({
        craftId: craft.id,
        defectId: defect?.id ?? null,
        checkItemId,
        draftId,
        baseValues,
        values,
        authorName,
        move: targetCraftId
          ? { craftId: targetCraftId, previousCraftLabel: getCraftLabel(craft.id) }
          : undefined,
      }),
    );
    if (targetCraftId) {
      formScreen.closeScreen(t('defects.move.moved', { craftName: getCraftLabel(targetCraftId) }));
    } else if (statusChange) {
      haptics.triggerFeedback('success');
      formScreen.closeScreen();
      showStatusToast(statusChange);
    } else {
      formScreen.closeScreen(t('defects.form.saved', { count: 1 + values.otherCraftIds.length }));
    }
    if (!defect) {
      savedDefect.setState({ defect: { id: defectId, status: values.status } });
    }
  }

  function submitForm({ status, targetCraftId }: SubmitOptions = {}): Promise<void> {
    return form.handleSubmit(values =>
      saveAndClose({ ...values, status: status ?? values.status }, targetCraftId),
    )();
  }

  async function deleteAndClose(defectId: string): Promise<void> {
    const deletedDefect = await formScreen.closeDraft(() => deleteDefect(defectId));
    formScreen.closeScreen();
    showDeletionToast(deletedDefect);
  }

  return { form, formScreen, isRestored, submitForm, deleteAndClose };
}
