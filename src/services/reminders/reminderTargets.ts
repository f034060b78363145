import { listCraftInspectionData } from '../../database/craft/craftOverviewQueries';
import { listCraft } from '../../database/craft/craftRepository';
import { listWatchedEntries } from '../../database/gear/gearEntryQueries';
import { listDatedDefects } from '../../database/reminders/reminderRepository';
import type { Database } from '../../database/schema';
import { getNoticeDayCount } from '../../domain/craft/craftStates';
import { getVesselKey } from '../../domain/craft/vessels';
import { listDatedLots } from '../../domain/gear/lots';
import {
  getRoutineInspection,
  listScheduledInspections,
} from '../../domain/inspections/dueInspections';
import type { ReminderSubject, ReminderTarget } from '../../domain/reminders/reminderTargets';
import type { LocalDay } from '../../domain/time/localTime';
import { getCraftLabels } from '../../i18n/format';
import { getKindTitle } from '../../i18n/inspectionText';
import { getRequiredValue, listIds } from '../../utils/collections';

const DEFECT_NOTICE_DAY_COUNT = 7;

type TargetFields = Pick<ReminderTarget, 'kind' | 'targetId' | 'name' | 'dueAt' | 'noticeDayCount'>;

/** Returns every due date, expiry date and Fix by date of all vessels. */
export async function listReminderTargets(
  database: Database,
  localDay: LocalDay,
  expiryWarnDays: number,
): Promise<ReminderTarget[]> {
  const craftList = await listCraft(database);
  const craftLabels = getCraftLabels(craftList);
  const vesselKeys = new Map(craftList.map(craft => [craft.id, getVesselKey(craft)]));

  function buildTarget(
    fields: TargetFields,
    ids: ReminderSubject & { craftId: string },
    keySuffix = '',
  ): ReminderTarget {
    return {
      ...fields,
      targetKey: `${fields.targetId}/${fields.dueAt}/${keySuffix}`,
      craftLabel: getRequiredValue(craftLabels, ids.craftId),
      subject: { ...ids, kind: fields.kind, vesselKey: getRequiredValue(vesselKeys, ids.craftId) },
    };
  }

  const inspectionTargets = (
    await listCraftInspectionData(database, craftList, localDay.today)
  ).flatMap(data =>
    [getRoutineInspection(data, localDay), ...listScheduledInspections(data, localDay.today)]
      .filter(inspection => inspection.state !== 'NO_RECORD')
      .map(inspection =>
        buildTarget(
          {
            kind: 'INSPECTION',
            targetId: data.craft.id,
            name: getKindTitle(inspection.kind, [data.craft]),
            dueAt: inspection.dueAt,
            noticeDayCount: getNoticeDayCount(inspection),
          },
          { craftId: data.craft.id },
          inspection.kind,
        ),
      ),
  );
  const gearTargets = (await listWatchedEntries(database, listIds(craftList))).flatMap(entry =>
    listDatedLots(entry).map(({ expiresAt }) =>
      buildTarget(
        {
          kind: 'GEAR_EXPIRY',
          targetId: entry.id,
          name: entry.name,
          dueAt: expiresAt,
          noticeDayCount: expiryWarnDays,
        },
        { craftId: entry.craftId, gearItemId: entry.gearItemId },
      ),
    ),
  );
  const defectTargets = (await listDatedDefects(database)).map(({ id, craftId, title, dueAt }) =>
    buildTarget(
      {
        kind: 'DEFECT_DUE',
        targetId: id,
        name: title,
        dueAt,
        noticeDayCount: DEFECT_NOTICE_DAY_COUNT,
      },
      { craftId, defectId: id },
    ),
  );
  return [...inspectionTargets, ...gearTargets, ...defectTargets];
}
