import type { UseQueryResult } from '@tanstack/react-query';
import { listCraftOverviews } from '../database/craft/craftOverviewQueries';
import {
  countCraftRecords,
  createCraft,
  listCraft,
  listVesselCraft,
  renameVessel,
} from '../database/craft/craftRepository';
import { copyCraft, updateCraftWithGear } from '../database/craft/craftSetup';
import { listEntriesWithItems } from '../database/gear/gearEntryQueries';
import { listSchedules } from '../database/inspections/scheduleRepository';
import { getRecord } from '../database/records/records';
import { getSettings } from '../database/settingsRepository';
import {
  groupByVessel,
  type CraftOverview,
  type CraftRecordCounts,
  type VesselOverview,
} from '../domain/craft/craftOverview';
import type { GearEntryWithItem } from '../domain/gear/gearStatus';
import { deleteRecordWithFiles } from '../services/storage/deleteRecordWithFiles';
import type { Craft, InspectionSchedule } from '../types/entities';
import { useLocalDay } from './useLocalDay';
import { createWriteHook, useRecordQuery, useServiceMutation } from './useRecords';

export interface CraftFormData {
  /** The craft that is edited or copied, or null for a blank form. */
  craft: Craft | null;
  schedules: InspectionSchedule[];
  gearEntries: GearEntryWithItem[];
  recordCounts: CraftRecordCounts | null;
  allCraft: Craft[];
  defaultVessel: string;
}

export function useAllCraft(): UseQueryResult<Craft[]> {
  return useRecordQuery(['allCraft'], listCraft);
}

export function useVesselCraft(vesselKey: string): UseQueryResult<Craft[]> {
  return useRecordQuery(['vesselCraft', vesselKey], database =>
    listVesselCraft(database, vesselKey),
  );
}

export function useVesselOverview(vesselKey: string): UseQueryResult<CraftOverview[]> {
  const localDay = useLocalDay();
  return useRecordQuery(['vesselOverview', vesselKey, localDay], async database =>
    listCraftOverviews(database, await listVesselCraft(database, vesselKey), localDay),
  );
}

export function useVesselOverviews(): UseQueryResult<VesselOverview[]> {
  const localDay = useLocalDay();
  return useRecordQuery(['vesselOverviews', localDay], async database =>
    groupByVessel(await listCraftOverviews(database, await listCraft(database), localDay)),
  );
}

export function useCraftOverview(craftId: string): UseQueryResult<CraftOverview> {
  const localDay = useLocalDay();
  return useRecordQuery(['craftOverview', craftId, localDay], async database => {
    const craft = await getRecord(database, 'craft', craftId);
    const [overview] = await listCraftOverviews(database, [craft], localDay);
    return overview;
  });
}

export function useCraftFormData(craftId: string | undefined): UseQueryResult<CraftFormData> {
  return useRecordQuery(['craftForm', craftId], async database => ({
    craft: craftId ? await getRecord(database, 'craft', craftId) : null,
    schedules: craftId ? await listSchedules(database, [craftId]) : [],
    gearEntries: craftId ? await listEntriesWithItems(database, [craftId]) : [],
    recordCounts: craftId ? await countCraftRecords(database, craftId) : null,
    allCraft: await listCraft(database),
    defaultVessel: (await getSettings(database)).defaultVessel,
  }));
}

export const useCreateCraft = createWriteHook(createCraft);
export const useCopyCraft = createWriteHook(copyCraft);
export const useRenameVessel = createWriteHook(renameVessel);
export const useUpdateCraft = createWriteHook(updateCraftWithGear);

export function useDeleteCraft(): (craftId: string) => Promise<void> {
  return useServiceMutation((services, craftId) =>
    deleteRecordWithFiles(services, 'craft', craftId),
  );
}
