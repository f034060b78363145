import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { showErrorToast } from '../../components/Toast';
import type { GearCount } from '../../database/gearEntryRepository';
import { logUnexpectedError } from '../../hooks/queryClient';
import { useSaveGearCounts } from '../../hooks/useGear';
import { useServices } from '../../hooks/useServices';

/** The input of each edited entry, by entry id. It updates before the stored quantity. */
type InputTexts = Partial<Record<string, string>>;

export interface GearCounter {
  textStore: StoreApi<InputTexts>;
  /** Undefined shows the stored quantity. */
  setText(entryId: string, text: string | undefined): void;
  saveCounts(counts: GearCount[]): Promise<void>;
}

/** Saves each change at once. Saves are queued and not dropped, so fast taps all count. */
export function useGearCounter(): GearCounter {
  const { haptics, logger } = useServices();
  const saveGearCounts = useSaveGearCounts();
  const [textStore] = useState(() => createStore<InputTexts>(() => ({})));

  function setText(entryId: string, text: string | undefined): void {
    textStore.setState({ [entryId]: text });
  }

  async function saveCounts(counts: GearCount[]): Promise<void> {
    counts.forEach(({ id, quantity }) => setText(id, String(quantity)));
    haptics.triggerFeedback('selection');
    try {
      await saveGearCounts(counts);
    } catch (error) {
      counts.forEach(({ id }) => setText(id, undefined));
      logUnexpectedError(logger, 'saveGearCounts', error);
      showErrorToast(error);
    }
  }

  return { textStore, setText, saveCounts };
}
