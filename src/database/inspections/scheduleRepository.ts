import { DEFAULT_INTERVAL_MONTHS } from '../../domain/inspections/dueInspections';
import type { Craft, InspectionSchedule, ScheduleKind } from '../../types/entities';
import { createRecords, updateRecord } from '../records/records';
import type { WriteContext } from '../records/runWrite';
import type { Database } from '../schema';

interface ScheduleInput extends Pick<InspectionSchedule, 'kind' | 'isEnabled'> {
  /** Defaults to the stored interval, or else to the default of the craft type. */
  intervalMonths?: number;
}

export function listSchedules(
  database: Database,
  craftIds: readonly string[],
): Promise<InspectionSchedule[]> {
  return database
    .selectFrom('inspectionSchedules')
    .selectAll()
    .where('craftId', 'in', craftIds)
    .execute();
}

/** Updates the schedules of `craft`. A kind gets its row when it is first enabled. */
export async function saveSchedules(
  context: WriteContext,
  craft: Pick<Craft, 'id' | 'type'>,
  inputs: readonly ScheduleInput[],
): Promise<void> {
  const schedules = await listSchedules(context.transaction, [craft.id]);
  for (const input of inputs) {
    const schedule = schedules.find(({ kind }) => kind === input.kind);
    if (schedule) {
      await updateRecord(context, 'inspectionSchedules', schedule.id, input);
    } else if (input.isEnabled) {
      const defaults = { intervalMonths: DEFAULT_INTERVAL_MONTHS[craft.type][input.kind] };
      await createRecords(
        context,
        'inspectionSchedules',
        [{ ...defaults, ...input, craftId: craft.id }],
        defaults,
      );
    }
  }
}

/** Switches `kind` on or off for each of `craftList`. A craft keeps its own interval. */
export async function setSchedulesEnabled(
  context: WriteContext,
  craftList: readonly Craft[],
  kind: ScheduleKind,
  isEnabled: boolean,
): Promise<void> {
  for (const craft of craftList) {
    await saveSchedules(context, craft, [{ kind, isEnabled }]);
  }
}
