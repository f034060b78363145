import type { UseQueryResult } from '@tanstack/react-query';
import { listCraft } from '../database/craft/craftRepository';
import {
  listCheckItems,
  moveCheckItem,
  saveCheckItem,
} from '../database/inspections/checkItemRepository';
import type { CheckItem, Craft } from '../types/entities';
import { createWriteHook, useRecordQuery } from './useRecords';

const MUTATION_OPTIONS = { affectsReminders: false };

export interface CheckItemData {
  checkItems: CheckItem[];
  /** Their intervals decide the label of the routine kind. */
  craftList: Craft[];
}

export function useCheckItems(): UseQueryResult<CheckItemData> {
  return useRecordQuery(['checkItems'], async database => ({
    checkItems: await listCheckItems(database),
    craftList: await listCraft(database),
  }));
}

export const useSaveCheckItem = createWriteHook(saveCheckItem, MUTATION_OPTIONS);
export const useMoveCheckItem = createWriteHook(moveCheckItem, MUTATION_OPTIONS);
