import type { UseQueryResult } from '@tanstack/react-query';
import { listCraftOverviews } from '../database/craftOverviewQueries';
import {
  countCraftRecords,
  listCraft,
  listVesselCraft,
  type CraftRecordCounts,
} from '../database/craftRepository';
import { createCraftWithGear, updateCraftWithGear } from '../database/craftSetup';
import { listGearLines } from '../database/gearLineQueries';
import { getRecord } from '../database/records';
import { listSchedules } from '../database/scheduleRepository';
import { getSettings } from '../database/settingsRepository';
import { groupByVessel, type CraftOverview, type VesselOverview } from '../domain/craftOverview';
import type { GearLine } from '../domain/gearStatus';
import { deleteRecordWithFiles } from '../services/deleteRecordWithFiles';
import type { Craft, InspectionSchedule } from '../types/entities';
import { createWriteHook, useRecordQuery, useServiceMutation } from './useRecords';
import { useToday } from './useToday';

export interface CraftFormData {
  /** The craft that is edited or copied, or null for a blank form. */
  craft: Craft | null;
  schedules: InspectionSchedule[];
  gearLines: GearLine[];
  recordCounts: CraftRecordCounts | null;
  allCraft: Craft[];
  defaultVessel: string;
}

export function useVesselCraft(vesselKey: string): UseQueryResult<Craft[]> {
  return useRecordQuery(['vesselCraft', vesselKey], database =>
    listVesselCraft(database, vesselKey),
  );
}

export function useVesselOverview(vesselKey: string): UseQueryResult<CraftOverview[]> {
  const localDay = useToday();
  return useRecordQuery(['vesselOverview', vesselKey, localDay], async database =>
    listCraftOverviews(database, await listVesselCraft(database, vesselKey), localDay),
  );
}

export function useVesselOverviews(): UseQueryResult<VesselOverview[]> {
  const localDay = useToday();
  return useRecordQuery(['vesselOverviews', localDay], async database =>
    groupByVessel(await listCraftOverviews(database, await listCraft(database), localDay)),
  );
}

export function useCraftOverview(craftId: string): UseQueryResult<CraftOverview> {
  const localDay = useToday();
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
    gearLines: craftId ? await listGearLines(database, [craftId]) : [],
    recordCounts: craftId ? await countCraftRecords(database, craftId) : null,
    allCraft: await listCraft(database),
    defaultVessel: (await getSettings(database)).defaultVessel,
  }));
}

export const useCreateCraft = createWriteHook(createCraftWithGear);
export const useUpdateCraft = createWriteHook(updateCraftWithGear);

export function useDeleteCraft(): (craftId: string) => Promise<void> {
  return useServiceMutation((services, craftId) =>
    deleteRecordWithFiles(services, 'craft', craftId),
  );
}
