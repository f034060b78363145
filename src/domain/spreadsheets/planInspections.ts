import { memoize } from 'es-toolkit';
import type { CheckResult, InspectionRecord } from '../../types/entities';
import { groupBy } from '../../utils/collections';
import { createId } from '../../utils/ids';
import { pickChangedFields } from '../records/stamps';
import { normalizeName } from '../text/names';
import type { NamedCheckResult } from './cellParsers';
import { getChangedText, pairRows } from './pairRows';
import type { CraftRow, PlanContext } from './planContext';

/** A row as the fields of a record. A blank cell is undefined. */
type InspectionRow = Pick<InspectionRecord, 'craftId' | 'inspectedAt'> & Pick<CraftRow, 'values'>;

type CheckResolver = (checkResults: readonly NamedCheckResult[]) => CheckResult[];

/** A check that this device lacks keeps its wording under an id of its own. */
function createCheckResolver({ draft }: PlanContext): CheckResolver {
  const checksByName = groupBy(draft.listRows('checkItems'), ({ name }) => normalizeName(name));
  const getCheckId = memoize(
    (name: string) => checksByName.get(normalizeName(name))?.[0].id ?? createId(),
  );
  return checkResults =>
    checkResults.map(({ name, result }) => ({ checkItemId: getCheckId(name), name, result }));
}

function areSameResults(
  first: readonly NamedCheckResult[],
  second: readonly NamedCheckResult[],
): boolean {
  return (
    first.length === second.length &&
    first.every(
      ({ name, result }, index) => name === second[index].name && result === second[index].result,
    )
  );
}

function hasSameKinds(
  { values: { inspectionKinds } }: InspectionRow,
  record: InspectionRecord,
): boolean {
  return (
    !inspectionKinds ||
    [...inspectionKinds].sort().join() === [...record.inspectionKinds].sort().join()
  );
}

function getKey({ craftId, inspectedAt }: InspectionRow | InspectionRecord): string {
  return `${craftId}/${inspectedAt}`;
}

/** A row updates the record of its craft and date that has the same kinds, or else creates one. */
export async function planInspections(
  context: PlanContext,
  craftRows: readonly CraftRow[],
): Promise<void> {
  const { draft } = context;
  const resolveChecks = createCheckResolver(context);

  function getChanges(
    { values }: InspectionRow,
    record: InspectionRecord,
  ): Partial<InspectionRecord> {
    const { isSkipped, engineRunMinutes, checkResults = record.checkResults } = values;
    return pickChangedFields(
      {
        isSkipped,
        engineRunMinutes,
        notes: getChangedText(values.notes, record.notes),
        inspectorName: getChangedText(values.inspectorName, record.inspectorName),
        checkResults: areSameResults(checkResults, record.checkResults)
          ? undefined
          : resolveChecks(checkResults),
      },
      record,
    );
  }

  function createRecord({ craftId, inspectedAt, values }: InspectionRow): void {
    draft.createRow('inspectionRecords', {
      craftId,
      inspectedAt,
      inspectionKinds: values.inspectionKinds ?? ['ROUTINE'],
      inspectorName: values.inspectorName ?? '',
      notes: values.notes ?? '',
      checkResults: resolveChecks(values.checkResults ?? []),
      engineRunMinutes: values.engineRunMinutes ?? null,
      isSkipped: values.isSkipped ?? false,
      isVoided: false,
    });
  }

  const rows = craftRows.map(({ craftId, values }) => ({
    craftId,
    values,
    inspectedAt: values.inspectedAt ?? context.today,
  }));
  const records = draft.listRows('inspectionRecords').filter(record => !record.isVoided);
  const recordsByRow = await pairRows<InspectionRow, InspectionRecord>(rows, records, [
    {
      getKey,
      accepts: (row, record) =>
        hasSameKinds(row, record) && Object.keys(getChanges(row, record)).length === 0,
    },
    { getKey, accepts: hasSameKinds },
  ]);
  await context.planEach(rows, row => {
    const record = recordsByRow.get(row);
    if (record) {
      draft.updateRow('inspectionRecords', record, getChanges(row, record));
    } else {
      createRecord(row);
    }
  });
}
