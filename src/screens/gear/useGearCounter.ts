import { useEffect, useEffectEvent, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { showErrorToast } from '../../components/feedback/Toast';
import { quantitySchema } from '../../domain/gear/gearForms';
import type { GearCell } from '../../domain/gear/gearMatrix';
import type { GearCount } from '../../domain/gear/gearViews';
import { hasOneDate } from '../../domain/gear/lots';
import { useBackgroundEffect } from '../../hooks/useAppStateEffect';
import { useSaveGearCounts, useSaveLotCounts } from '../../hooks/useGear';
import { useServices } from '../../hooks/useServices';
import { logUnexpectedError } from '../../services/logUnexpectedError';
import type { StockLot } from '../../types/entities';

/** The input of each edited entry, by entry id. It updates before the stored quantity. */
type InputTexts = Partial<Record<string, string>>;

/** A lower count of split stock, which is saved once the user has chosen the lot. */
export interface LotQuestion {
  cell: GearCell;
  quantity: number;
}

export interface GearCounter {
  textStore: StoreApi<InputTexts>;
  lotQuestion: LotQuestion | null;
  /** Discards the input and shows the stored quantity again. */
  resetText(entryId: string): void;
  changeText(entryId: string, text: string): void;
  /** Saves `quantity`, or first sets `lotQuestion`. */
  submitCount(cell: GearCell, quantity: number): void;
  /** Submits the text that was typed for `cell`, or resets it if it is invalid. */
  submitText(cell: GearCell): void;
  /** Without `lot`, the count is discarded. */
  answerLotQuestion(lot?: StockLot): void;
  /** Submits every typed text, then calls `onSubmitted` unless one of them set `lotQuestion`. */
  submitAllTexts(onSubmitted: () => void): void;
}

/** Saves are queued and not dropped, so fast taps all count. */
export function useGearCounter(cells: readonly GearCell[]): GearCounter {
  const { haptics, logger } = useServices();
  const saveGearCounts = useSaveGearCounts();
  const saveLotCounts = useSaveLotCounts();
  const [textStore] = useState(() => createStore<InputTexts>(() => ({})));
  const [unsavedIds] = useState(() => new Set<string>());
  const [lotQuestion, setLotQuestion] = useState<LotQuestion | null>(null);

  function resetText(entryId: string): void {
    textStore.setState({ [entryId]: undefined });
    unsavedIds.delete(entryId);
  }

  function changeText(entryId: string, text: string): void {
    textStore.setState({ [entryId]: text });
    unsavedIds.add(entryId);
  }

  function saveCount(count: GearCount): void {
    const hasLots = cells.some(({ entry }) => entry.id === count.id && !hasOneDate(entry));
    unsavedIds.delete(count.id);
    (hasLots ? saveLotCounts : saveGearCounts)([count]).catch(error => {
      resetText(count.id);
      logUnexpectedError(logger, 'gearCount', error);
      showErrorToast(error);
    });
  }

  /** Returns the typed quantity. An invalid text is reset. */
  function takeTypedQuantity(entryId: string): number | undefined {
    const quantity = quantitySchema.safeParse(textStore.getState()[entryId]).data;
    if (quantity === undefined) {
      resetText(entryId);
    }
    return quantity;
  }

  function submitCount(cell: GearCell, quantity: number): void {
    const { entry, status } = cell;
    changeText(entry.id, String(quantity));
    haptics.triggerFeedback('selection');
    if (status.lots.length > 1 && quantity > 0 && quantity < entry.quantity) {
      setLotQuestion({ cell, quantity });
    } else {
      saveCount({ id: entry.id, quantity });
    }
  }

  function submitText(cell: GearCell): void {
    const quantity = unsavedIds.has(cell.entry.id) ? takeTypedQuantity(cell.entry.id) : undefined;
    if (quantity !== undefined) {
      submitCount(cell, quantity);
    }
  }

  function submitAllTexts(onSubmitted: () => void): void {
    cells.forEach(submitText);
    if (!cells.some(({ entry }) => unsavedIds.has(entry.id))) {
      onSubmitted();
    }
  }

  function answerLotQuestion(lot?: StockLot): void {
    if (lotQuestion && lot) {
      saveCount({ id: lotQuestion.cell.entry.id, quantity: lotQuestion.quantity, loweredLot: lot });
    } else if (lotQuestion) {
      resetText(lotQuestion.cell.entry.id);
    }
    setLotQuestion(null);
  }

  /** For when no question can be asked. A lower count of split stock comes off the latest lot. */
  function saveTypedCounts(): void {
    setLotQuestion(null);
    for (const id of [...unsavedIds]) {
      const quantity = takeTypedQuantity(id);
      if (quantity !== undefined) {
        saveCount({ id, quantity });
      }
    }
  }

  const handleUnmount = useEffectEvent(saveTypedCounts);
  useEffect(() => () => handleUnmount(), []);
  useBackgroundEffect(saveTypedCounts);

  return {
    textStore,
    lotQuestion,
    resetText,
    changeText,
    submitCount,
    submitText,
    submitAllTexts,
    answerLotQuestion,
  };
}
