import { throttle } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { showErrorToast } from '../components/feedback/Toast';
import type { Form } from '../components/forms/FormFields';
import { deleteDraft, saveDraft } from '../database/defects/draftRepository';
import type { DefectDraft } from '../domain/defects/defectChanges';
import type { DefectFormValues } from '../domain/defects/defectForm';
import { logUnexpectedError } from '../services/logUnexpectedError';
import { useBackgroundEffect } from './useAppStateEffect';
import { useDiscardDraft } from './useDefects';
import { useFormScreen, type FormScreen } from './useFormScreen';
import { useServices } from './useServices';

const WRITE_INTERVAL_MS = 500;

export type DefectForm = Form<DefectFormValues, DefectFormValues>;

interface DraftOptions<Values> {
  draftId: string;
  /** True if the form started from a draft. */
  isRestored: boolean;
  /** Returns null if `values` hold no unsaved input. */
  buildDraft(values: Values): Omit<DefectDraft, 'id'> | null;
}

export interface DraftFormScreen extends FormScreen {
  /** Writes the draft at once. A failure is reported in `error` and not thrown. */
  writeDraft(): Promise<void>;
  /** Runs a task that deletes the draft. No draft is written afterwards, unless the task fails. */
  closeDraft<Result>(task: () => Promise<Result>): Promise<Result>;
}

/** Like `useFormScreen`, and synchronises the draft `draftId` with the unsaved input of `form`. */
export function useDraftFormScreen<Values extends FieldValues>(
  form: Form<Values, Values>,
  { draftId, isRestored, buildDraft }: DraftOptions<Values>,
): DraftFormScreen {
  const { database, clock, logger } = useServices();
  const discardDraft = useDiscardDraft();
  const [draftError, setDraftError] = useState<unknown>(null);
  const isClosedRef = useRef(false);

  async function writeDraft(): Promise<void> {
    if (isClosedRef.current) {
      return;
    }
    const draft = buildDraft(form.getValues());
    try {
      await (draft
        ? saveDraft(database, { ...draft, id: draftId }, clock.getNow())
        : deleteDraft(database, draftId));
      setDraftError(null);
    } catch (writeError) {
      logUnexpectedError(logger, 'writeDraft', writeError);
      setDraftError(writeError);
    }
  }

  async function closeDraft<Result>(task: () => Promise<Result>): Promise<Result> {
    isClosedRef.current = true;
    try {
      return await task();
    } catch (taskError) {
      isClosedRef.current = false;
      throw taskError;
    }
  }

  const handleChange = useEffectEvent(writeDraft);
  useEffect(() => {
    const scheduleWrite = throttle(() => handleChange(), WRITE_INTERVAL_MS);
    const unsubscribe = form.subscribe({ formState: { values: true }, callback: scheduleWrite });
    return () => {
      scheduleWrite.cancel();
      unsubscribe();
    };
  }, [form]);
  useBackgroundEffect(writeDraft);

  const formScreen = useFormScreen(form.formState.isDirty || isRestored, () =>
    closeDraft(() => discardDraft(draftId)).catch(showErrorToast),
  );
  return { ...formScreen, error: formScreen.error ?? draftError, writeDraft, closeDraft };
}
