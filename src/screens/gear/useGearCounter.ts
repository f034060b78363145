import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { showErrorToast } from '../../components/Toast';
import type { GearCount } from '../../database/gearEntryRepository';
import { quantitySchema } from '../../domain/gearForms';
import { logUnexpectedError } from '../../hooks/queryClient';
import { useSaveGearCounts } from '../../hooks/useGear';
import { useServices } from '../../hooks/useServices';
import { listIds } from '../../utils/collections';

interface CounterState {
  /** The input of each edited entry, which runs ahead of the stored quantity. */
  textByEntryId: Partial<Record<string, string>>;
  /** The entries that have been counted since the screen opened. */
  countedIds: ReadonlySet<string>;
}

export interface GearCounter {
  store: StoreApi<CounterState>;
  /** Shows `text`, and saves it if it is a valid quantity. Undefined shows the stored quantity. */
  changeText(entryId: string, text: string | undefined): void;
  saveCounts(counts: GearCount[]): Promise<void>;
}

/** Saves each change at once. Saves are queued and not dropped, so fast taps all count. */
export function useGearCounter(): GearCounter {
  const { haptics, logger } = useServices();
  const saveGearCounts = useSaveGearCounts();
  const [store] = useState(() =>
    createStore<CounterState>(() => ({ textByEntryId: {}, countedIds: new Set() })),
  );

  function setText(entryId: string, text: string | undefined): void {
    store.setState(({ textByEntryId }) => ({
      textByEntryId: { ...textByEntryId, [entryId]: text },
    }));
  }

  async function saveCounts(counts: GearCount[]): Promise<void> {
    counts.forEach(({ id, quantity }) => setText(id, String(quantity)));
    haptics.triggerFeedback('selection');
    try {
      await saveGearCounts(counts);
      store.setState(({ countedIds }) => ({
        countedIds: new Set([...countedIds, ...listIds(counts)]),
      }));
    } catch (error) {
      counts.forEach(({ id }) => setText(id, undefined));
      logUnexpectedError(logger, 'saveGearCounts', error);
      showErrorToast(error);
    }
  }

  function changeText(entryId: string, text: string | undefined): void {
    const { data: quantity } = quantitySchema.safeParse(text);
    if (quantity === undefined) {
      setText(entryId, text);
    } else {
      void saveCounts([{ id: entryId, quantity }]);
    }
  }

  return { store, changeText, saveCounts };
}
