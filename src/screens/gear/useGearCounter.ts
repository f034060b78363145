import { useEffect, useEffectEvent, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { showErrorToast } from '../../components/feedback/Toast';
import { quantitySchema } from '../../domain/gear/gearForms';
import type { GearCount } from '../../domain/gear/gearViews';
import { logUnexpectedError } from '../../hooks/queryClient';
import { useBackgroundEffect } from '../../hooks/useAppStateEffect';
import { useSaveGearCounts } from '../../hooks/useGear';
import { useServices } from '../../hooks/useServices';

/** The input of each edited entry, by entry id. It updates before the stored quantity. */
type InputTexts = Partial<Record<string, string>>;

export interface GearCounter {
  textStore: StoreApi<InputTexts>;
  /** Shows the stored quantity again. */
  resetText(entryId: string): void;
  changeText(entryId: string, text: string): void;
  /** Saves the valid texts that were typed since the last call, and resets the invalid ones. */
  saveTypedCounts(): void;
  saveCounts(counts: GearCount[]): Promise<void>;
}

/** Saves are queued and not dropped, so fast taps all count. */
export function useGearCounter(): GearCounter {
  const { haptics, logger } = useServices();
  const saveGearCounts = useSaveGearCounts();
  const [textStore] = useState(() => createStore<InputTexts>(() => ({})));
  const [unsavedIds] = useState(() => new Set<string>());

  function resetText(entryId: string): void {
    textStore.setState({ [entryId]: undefined });
  }

  function writeCounts(counts: GearCount[]): Promise<void> {
    counts.forEach(({ id }) => unsavedIds.delete(id));
    return saveGearCounts(counts).catch(error => {
      counts.forEach(({ id }) => resetText(id));
      logUnexpectedError(logger, 'gearCount', error);
      showErrorToast(error);
    });
  }

  function changeText(entryId: string, text: string): void {
    textStore.setState({ [entryId]: text });
    unsavedIds.add(entryId);
  }

  function saveTypedCounts(): void {
    for (const id of unsavedIds) {
      const quantity = quantitySchema.safeParse(textStore.getState()[id]).data;
      if (quantity === undefined) {
        resetText(id);
      } else {
        void writeCounts([{ id, quantity }]);
      }
    }
    unsavedIds.clear();
  }

  function saveCounts(counts: GearCount[]): Promise<void> {
    counts.forEach(({ id, quantity }) => textStore.setState({ [id]: String(quantity) }));
    haptics.triggerFeedback('selection');
    return writeCounts(counts);
  }

  const handleUnmount = useEffectEvent(saveTypedCounts);
  useEffect(() => () => handleUnmount(), []);
  useBackgroundEffect(saveTypedCounts);

  return { textStore, resetText, changeText, saveTypedCounts, saveCounts };
}
