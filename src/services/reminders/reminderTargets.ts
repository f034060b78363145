import { listCraftInspectionData } from '../../database/craft/craftOverviewQueries';
import { listCraft } from '../../database/craft/craftRepository';
import { listEntriesWithItems } from '../../database/gear/gearEntryQueries';
import type { Database } from '../../database/schema';
import type { GearEntryWithItem } from '../../domain/gear/gearStatus';
import {
  getRoutineInspection,
  listScheduledInspections,
  type CraftInspectionData,
} from '../../domain/inspections/dueInspections';
import type { ReminderTarget } from '../../domain/reminders/planReminders';
import type { LocalDay } from '../../domain/time/localTime';
import { getCraftLabels } from '../../i18n/format';
import { getRequiredValue, listIds } from '../../utils/collections';

function listInspectionTargets(
  data: CraftInspectionData,
  craftLabel: string,
  localDay: LocalDay,
): ReminderTarget[] {
  const inspections = [
    getRoutineInspection(data, localDay),
    ...listScheduledInspections(data, localDay.today),
  ];
  return inspections
    .filter(inspection => inspection.state !== 'NO_RECORD')
    .map(({ kind, dueAt }) => ({
      kind: 'INSPECTION',
      targetId: data.craft.id,
      craftLabel,
      dueAt,
      inspectionKind: kind,
    }));
}

/** Returns null for an entry without an expiry date. */
function buildGearTarget(
  { id, name, expiresAt }: GearEntryWithItem,
  craftLabel: string,
): ReminderTarget | null {
  return expiresAt === null
    ? null
    : { kind: 'GEAR_EXPIRY', targetId: id, craftLabel, dueAt: expiresAt, itemName: name };
}

/** Returns the inspections and gear entries of all vessels that have a due or expiry date. */
export async function listReminderTargets(
  database: Database,
  localDay: LocalDay,
): Promise<ReminderTarget[]> {
  const craftList = await listCraft(database);
  const craftLabels = getCraftLabels(craftList);
  const inspectionDataList = await listCraftInspectionData(database, craftList, localDay.today);
  const gearEntries = await listEntriesWithItems(database, listIds(craftList));

  const inspectionTargets = inspectionDataList.flatMap(data =>
    listInspectionTargets(data, getRequiredValue(craftLabels, data.craft.id), localDay),
  );
  const gearTargets = gearEntries
    .map(entry => buildGearTarget(entry, getRequiredValue(craftLabels, entry.craftId)))
    .filter(target => target !== null);
  return [...inspectionTargets, ...gearTargets];
}
