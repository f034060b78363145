import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { showErrorToast } from '../../components/Toast';
import type { GearCount, StampedGearCount } from '../../database/gearEntryRepository';
import { logUnexpectedError } from '../../hooks/queryClient';
import { useRestoreGearCount, useSaveGearCounts } from '../../hooks/useGear';
import { useServices } from '../../hooks/useServices';

/** The input of each edited entry, by entry id. It updates before the stored quantity. */
type InputTexts = Partial<Record<string, string>>;

export interface GearCounter {
  textStore: StoreApi<InputTexts>;
  /** Undefined shows the stored quantity. */
  setText(entryId: string, text: string | undefined): void;
  saveCounts(counts: GearCount[]): Promise<void>;
  restoreCount(count: StampedGearCount): Promise<void>;
}

/** Saves each change at once. Saves are queued and not dropped, so fast taps all count. */
export function useGearCounter(): GearCounter {
  const { haptics, logger } = useServices();
  const saveGearCounts = useSaveGearCounts();
  const restoreGearCount = useRestoreGearCount();
  const [textStore] = useState(() => createStore<InputTexts>(() => ({})));

  function setText(entryId: string, text: string | undefined): void {
    textStore.setState({ [entryId]: text });
  }

  function handleWriteError(counts: GearCount[], error: unknown): void {
    counts.forEach(({ id }) => setText(id, undefined));
    logUnexpectedError(logger, 'saveGearCounts', error);
    showErrorToast(error);
  }

  function saveCounts(counts: GearCount[]): Promise<void> {
    counts.forEach(({ id, quantity }) => setText(id, String(quantity)));
    haptics.triggerFeedback('selection');
    return saveGearCounts(counts).catch(error => handleWriteError(counts, error));
  }

  function restoreCount(count: StampedGearCount): Promise<void> {
    return restoreGearCount(count).catch(error => handleWriteError([count], error));
  }

  return { textStore, setText, saveCounts, restoreCount };
}
