import { useEffect, useState } from 'react';
import type { Form } from '../../components/forms/FormFields';
import { findRepeatedRecord } from '../../domain/inspections/corrections';
import {
  boatAnswersSchema,
  createBoatAnswers,
  type BoatAnswers,
} from '../../domain/rounds/boatAnswers';
import { updateCurrentBoat, type RoundData } from '../../domain/rounds/round';
import { useAction } from '../../hooks/useAction';
import { useSaveCurrentBoat, type RoundDraft } from '../../hooks/useRound';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';

export type BoatForm = Form<BoatAnswers, BoatAnswers>;

export interface BoatEditor {
  form: BoatForm;
  /** Writes the boat's record and moves to the next boat. */
  submitBoat(): Promise<void>;
  isPending: boolean;
  error: unknown;
}

/** The form of the current boat. Each change goes into the round's draft. */
export function useBoatForm({ sameDayRecords }: RoundData, draft: RoundDraft): BoatEditor {
  const { round, setRound } = draft;
  const { craftId, answers } = round.boats[round.currentIndex];
  const { haptics } = useServices();
  const saveCurrentBoat = useSaveCurrentBoat();
  const [error, setError] = useState<unknown>(null);
  const { runTask, isPending } = useAction(setError);
  const form = useSchemaForm(
    boatAnswersSchema,
    answers ?? createBoatAnswers(findRepeatedRecord(sameDayRecords, { craftId, isSkipped: false })),
  );

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          setRound(previous => updateCurrentBoat(previous, { answers: { ...values } })),
      }),
    [form, setRound],
  );

  async function saveBoat(validAnswers: BoatAnswers): Promise<void> {
    setError(null);
    setRound(await saveCurrentBoat(round, validAnswers));
    haptics.triggerFeedback('success');
  }

  return {
    form,
    submitBoat: () => runTask(form.handleSubmit(saveBoat)),
    isPending,
    error: error ?? draft.error,
  };
}
