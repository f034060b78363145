import type { UseQueryResult } from '@tanstack/react-query';
import { applyStarterGear } from '../database/craft/craftSetup';
import {
  markRestAsFull,
  saveGearCounts,
  saveGearEntry,
} from '../database/gear/gearEntryRepository';
import { addGearItem, deleteGearItem } from '../database/gear/gearItemRepository';
import { updateGearItem } from '../database/gear/gearItemUpdate';
import {
  loadGearCountData,
  loadGearEntryFormData,
  loadGearItemFormData,
  loadGearMatrix,
  loadVesselGear,
} from '../database/gear/vesselGearQueries';
import { deleteRecord } from '../database/records/records';
import type {
  GearCountData,
  GearEntryFormData,
  GearItemFormData,
  VesselGear,
  VesselGearMatrix,
} from '../domain/gear/gearViews';
import { useLocalDay } from './useLocalDay';
import { createWriteHook, useRecordQuery, useWriteMutation } from './useRecords';

export function useVesselGear(vesselKey: string): UseQueryResult<VesselGear> {
  return useRecordQuery(['vesselGear', vesselKey], database => loadVesselGear(database, vesselKey));
}

export function useGearMatrix(vesselKey: string): UseQueryResult<VesselGearMatrix> {
  const { today } = useLocalDay();
  return useRecordQuery(['gearMatrix', vesselKey, today], database =>
    loadGearMatrix(database, vesselKey, today),
  );
}

export function useGearCountData(craftId: string): UseQueryResult<GearCountData> {
  const localDay = useLocalDay();
  return useRecordQuery(['gearCount', craftId, localDay], database =>
    loadGearCountData(database, craftId, localDay),
  );
}

export function useGearItemFormData(
  vesselKey: string,
  gearItemId: string | undefined,
): UseQueryResult<GearItemFormData> {
  return useRecordQuery(['gearItemForm', vesselKey, gearItemId], database =>
    loadGearItemFormData(database, vesselKey, gearItemId),
  );
}

export function useGearEntryFormData(
  gearItemId: string,
  craftId: string,
): UseQueryResult<GearEntryFormData> {
  return useRecordQuery(['gearEntryForm', gearItemId, craftId], database =>
    loadGearEntryFormData(database, gearItemId, craftId),
  );
}

export const useAddGearItem = createWriteHook(addGearItem);
export const useUpdateGearItem = createWriteHook(updateGearItem);
export const useDeleteGearItem = createWriteHook(deleteGearItem);
export const useSaveGearEntry = createWriteHook(saveGearEntry);

export function useRemoveGearEntry(): (entryId: string) => Promise<void> {
  return useWriteMutation((context, entryId) => deleteRecord(context, 'gearEntries', entryId));
}

export const useSaveGearCounts = createWriteHook(saveGearCounts, { affectsReminders: false });
/** A count of stock with lots can empty a lot, and with it a reminder. */
export const useSaveLotCounts = createWriteHook(saveGearCounts);
export const useMarkRestAsFull = createWriteHook(markRestAsFull);
export const useApplyStarterGear = createWriteHook(applyStarterGear);
