import { debounce } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Form } from '../components/forms/FormFields';
import { deleteDraft, saveDraft } from '../database/defects/draftRepository';
import { getDefectChanges, hasDefectChanges } from '../domain/defects/defectChanges';
import type { DefectFormValues } from '../domain/defects/defectForm';
import type { DefectFormData } from '../domain/defects/defectViews';
import { logUnexpectedError } from './queryClient';
import { useServices } from './useServices';

const DEBOUNCE_MS = 300;

export type DefectForm = Form<DefectFormValues, DefectFormValues>;

interface DraftWriter {
  /** Writes the draft at once. A failure is reported in `error` and not thrown. */
  writeDraft(): Promise<void>;
  /** Runs a task that deletes the draft. No draft is written afterwards, unless the task fails. */
  closeDraft(task: () => Promise<unknown>): Promise<void>;
  error: unknown;
}

/** Synchronises the draft `draftId` with the unsaved changes of `form`. */
export function useDefectDraft(
  form: DefectForm,
  { craft, defect, baseValues, checkItemId }: DefectFormData,
  draftId: string,
): DraftWriter {
  const { database, clock, logger } = useServices();
  const [error, setError] = useState<unknown>(null);
  const isClosedRef = useRef(false);

  async function writeDraft(): Promise<void> {
    if (isClosedRef.current) {
      return;
    }
    const values = form.getValues();
    const changes = getDefectChanges(baseValues, values);
    const draft = {
      id: draftId,
      craftId: craft.id,
      defectId: defect?.id ?? null,
      title: values.title,
      reportedAt: values.reportedAt,
      checkItemId,
      changes,
    };
    try {
      await (hasDefectChanges(changes)
        ? saveDraft(database, draft, clock.getNow())
        : deleteDraft(database, draftId));
      setError(null);
    } catch (writeError) {
      logUnexpectedError(logger, 'writeDraft', writeError);
      setError(writeError);
    }
  }

  async function closeDraft(task: () => Promise<unknown>): Promise<void> {
    isClosedRef.current = true;
    try {
      await task();
    } catch (taskError) {
      isClosedRef.current = false;
      throw taskError;
    }
  }

  const handleTimeout = useEffectEvent(writeDraft);
  useEffect(() => {
    const scheduleWrite = debounce(() => handleTimeout(), DEBOUNCE_MS);
    const unsubscribe = form.subscribe({ formState: { values: true }, callback: scheduleWrite });
    return () => {
      scheduleWrite.cancel();
      unsubscribe();
    };
  }, [form]);

  return { writeDraft, closeDraft, error };
}
