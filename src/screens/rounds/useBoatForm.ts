import { useEffect, useState } from 'react';
import type { Form } from '../../components/forms/FormFields';
import { findRepeatedRecord } from '../../domain/inspections/corrections';
import {
  boatAnswersSchema,
  createBoatAnswers,
  type BoatAnswers,
} from '../../domain/rounds/boatAnswers';
import { getNextIndex, updateCurrentBoat, type RoundData } from '../../domain/rounds/round';
import { useAction } from '../../hooks/useAction';
import { useSaveCurrentBoat, type RoundDraft } from '../../hooks/useRound';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';

export type BoatForm = Form<BoatAnswers, BoatAnswers>;

export interface BoatEditor {
  form: BoatForm;
  /** Writes the boat's record and moves to the next boat. */
  submitBoat(): Promise<void>;
  /** Moves without finishing the boat. Changes to a boat that has a record correct it first. */
  moveToBoat(index: number): Promise<void>;
  isPending: boolean;
  error: unknown;
}

/** The form of the current boat. Each change goes into the round's draft. */
export function useBoatForm({ sameDayRecords }: RoundData, draft: RoundDraft): BoatEditor {
  const { round, setRound } = draft;
  const { craftId, answers, isSaved, hasUnsavedChanges } = round.boats[round.currentIndex];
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
          setRound(previous =>
            updateCurrentBoat(previous, { answers: { ...values }, hasUnsavedChanges: true }),
          ),
      }),
    [form, setRound],
  );

  function saveAndMove(currentIndex: number): Promise<void> {
    return runTask(
      form.handleSubmit(async validAnswers => {
        setError(null);
        setRound({ ...(await saveCurrentBoat(round, validAnswers)), currentIndex });
        haptics.triggerFeedback('success');
      }),
    );
  }

  async function moveToBoat(currentIndex: number): Promise<void> {
    if (isSaved && hasUnsavedChanges) {
      await saveAndMove(currentIndex);
    } else {
      setRound(previous => ({ ...previous, currentIndex }));
    }
  }

  return {
    form,
    submitBoat: () => saveAndMove(getNextIndex(round)),
    moveToBoat,
    isPending,
    error: error ?? draft.error,
  };
}
