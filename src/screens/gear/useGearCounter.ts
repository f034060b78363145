import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { showErrorToast } from '../../components/Toast';
import type { CountEdit, GearCount } from '../../database/gearEntryRepository';
import { quantitySchema } from '../../domain/gearForms';
import { logUnexpectedError } from '../../hooks/queryClient';
import { useRevertCountEdit, useSaveCountEdit, useSaveGearCounts } from '../../hooks/useGear';
import { useServices } from '../../hooks/useServices';
import { listIds } from '../../utils/collections';

/** The input of each edited entry, by entry id. It updates before the stored quantity. */
type InputTexts = Partial<Record<string, string>>;

export interface GearCounter {
  textStore: StoreApi<InputTexts>;
  /** Shows the stored quantity again. */
  resetText(entryId: string): void;
  /** Saves valid `text`. Invalid `text` reverts the prefix that was saved, such as 4 for 450. */
  changeText(entryId: string, text: string): void;
  /** Makes what was typed final, so that later invalid text does not revert it. */
  endEdit(entryId: string): void;
  saveCounts(counts: GearCount[]): Promise<void>;
}

/** Saves each change at once. Saves are queued and not dropped, so fast taps all count. */
export function useGearCounter(): GearCounter {
  const { haptics, logger } = useServices();
  const saveGearCounts = useSaveGearCounts();
  const saveCountEdit = useSaveCountEdit();
  const revertCountEdit = useRevertCountEdit();
  const [textStore] = useState(() => createStore<InputTexts>(() => ({})));
  const [editsByEntryId] = useState(() => new Map<string, CountEdit>());

  function resetText(entryId: string): void {
    textStore.setState({ [entryId]: undefined });
  }

  function endEdit(entryId: string): void {
    editsByEntryId.delete(entryId);
  }

  function handleWriteError(entryIds: string[], error: unknown): void {
    entryIds.forEach(resetText);
    logUnexpectedError(logger, 'gearCount', error);
    showErrorToast(error);
  }

  function changeText(id: string, text: string): void {
    textStore.setState({ [id]: text });
    const quantity = quantitySchema.safeParse(text).data;
    const edit = editsByEntryId.get(id) ?? {};
    if (quantity !== undefined) {
      editsByEntryId.set(id, edit);
      saveCountEdit(edit, { id, quantity }).catch(error => handleWriteError([id], error));
    } else if (editsByEntryId.has(id)) {
      endEdit(id);
      revertCountEdit(edit).catch(error => handleWriteError([id], error));
    }
  }

  function saveCounts(counts: GearCount[]): Promise<void> {
    for (const { id, quantity } of counts) {
      endEdit(id);
      textStore.setState({ [id]: String(quantity) });
    }
    haptics.triggerFeedback('selection');
    return saveGearCounts(counts).catch(error => handleWriteError(listIds(counts), error));
  }

  return { textStore, resetText, changeText, endEdit, saveCounts };
}
