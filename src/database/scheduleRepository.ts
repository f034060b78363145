import { DEFAULT_INTERVAL_MONTHS } from '../domain/dueInspections';
import type { Craft, InspectionSchedule } from '../types/entities';
import { createRecords, updateRecord } from './records';
import type { WriteContext } from './runWrite';
import type { Database } from './schema';

export type ScheduleInput = Pick<InspectionSchedule, 'kind' | 'intervalMonths' | 'isEnabled'>;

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
      await createRecords(context, 'inspectionSchedules', [{ ...input, craftId: craft.id }], {
        intervalMonths: DEFAULT_INTERVAL_MONTHS[craft.type][input.kind],
      });
    }
  }
}
