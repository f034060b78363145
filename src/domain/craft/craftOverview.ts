import { sumBy } from 'es-toolkit';
import type { Craft } from '../../types/entities';
import { countWhere, groupBy } from '../../utils/collections';
import {
  countGearStatuses,
  getGearStatus,
  type GearEntryWithItem,
  type GearStatusCounts,
} from '../gear/gearStatus';
import {
  getRoutineInspection,
  isDueOrOverdue,
  listScheduledInspections,
  type CraftInspectionData,
  type DatedInspection,
  type DueInspection,
} from '../inspections/dueInspections';
import { sortByName } from '../text/names';
import type { LocalDay } from '../time/localTime';
import { getVesselKey } from './vessels';

interface CraftOverviewData extends CraftInspectionData {
  activeDefectCount: number;
  criticalDefectCount: number;
  lateDefectCount: number;
  gearEntries: GearEntryWithItem[];
}

/** The state of one craft on one day. */
export interface CraftOverview {
  craft: Craft;
  activeDefectCount: number;
  /** Counts active defects only. */
  criticalDefectCount: number;
  /** Counts the active defects whose Fix by date has passed. */
  lateDefectCount: number;
  routineInspection: DatedInspection;
  scheduledInspections: DueInspection[];
  gearCounts: GearStatusCounts;
}

export interface VesselOverview {
  key: string;
  name: string;
  overviews: CraftOverview[];
}

interface VesselTotals {
  dueInspectionCount: number;
  activeDefectCount: number;
  gearAttentionCount: number;
}

export function buildCraftOverview(
  data: CraftOverviewData,
  localDay: LocalDay,
  expiryWarnDays: number,
): CraftOverview {
  return {
    craft: data.craft,
    activeDefectCount: data.activeDefectCount,
    criticalDefectCount: data.criticalDefectCount,
    lateDefectCount: data.lateDefectCount,
    routineInspection: getRoutineInspection(data, localDay),
    scheduledInspections: listScheduledInspections(data, localDay.today),
    gearCounts: countGearStatuses(
      data.gearEntries.map(entry => getGearStatus(entry, localDay.today, expiryWarnDays)),
    ),
  };
}

export function listInspections(overview: CraftOverview): DueInspection[] {
  return [overview.routineInspection, ...overview.scheduledInspections];
}

export function isCraftOverdue(overview: CraftOverview): boolean {
  return listInspections(overview).some(inspection => inspection.state === 'OVERDUE');
}

export function getVesselTotals(overviews: readonly CraftOverview[]): VesselTotals {
  return {
    dueInspectionCount: countWhere(overviews.flatMap(listInspections), isDueOrOverdue),
    activeDefectCount: sumBy(overviews, overview => overview.activeDefectCount),
    gearAttentionCount: sumBy(overviews, overview => overview.gearCounts.attentionCount),
  };
}

/** Returns the vessels in name order. Each vessel keeps the order of `overviews`. */
export function groupByVessel(overviews: readonly CraftOverview[]): VesselOverview[] {
  const groups = groupBy(overviews, ({ craft }) => getVesselKey(craft));
  return sortByName(
    Array.from(groups, ([key, group]) => ({
      key,
      name: group[0].craft.vesselName,
      overviews: group,
    })),
  );
}

export interface CraftRecordCounts {
  defectCount: number;
  photoCount: number;
  gearEntryCount: number;
  inspectionCount: number;
}
