import { selectChecksOfKind, type CheckItemInput } from '../../domain/inspections/checkItems';
import type { CheckItem } from '../../types/entities';
import { listIds } from '../../utils/collections';
import { createRecords, updateRecord } from '../records/records';
import type { WriteContext } from '../records/runWrite';
import type { Database } from '../schema';

export function listCheckItems(database: Database): Promise<CheckItem[]> {
  return database.selectFrom('checkItems').selectAll().orderBy('sortOrder').orderBy('id').execute();
}

/** Updates `checkItemId`, or adds a check at the end of its kind if it is undefined. */
export async function saveCheckItem(
  context: WriteContext,
  checkItemId: string | undefined,
  input: CheckItemInput,
): Promise<void> {
  if (checkItemId) {
    await updateRecord(context, 'checkItems', checkItemId, input);
  } else {
    const lastSortOrder = (await listCheckItems(context.transaction)).at(-1)?.sortOrder ?? -1;
    await createRecords(context, 'checkItems', [{ ...input, sortOrder: lastSortOrder + 1 }]);
  }
}

/** Moves `check` to `targetIndex` among the checks of its kind. */
export async function moveCheckItem(
  context: WriteContext,
  check: CheckItem,
  targetIndex: number,
): Promise<void> {
  const checks = selectChecksOfKind(
    await listCheckItems(context.transaction),
    check.inspectionKind,
  );
  const orderedIds = listIds(checks).filter(id => id !== check.id);
  orderedIds.splice(targetIndex, 0, check.id);
  for (const [index, id] of orderedIds.entries()) {
    await updateRecord(context, 'checkItems', id, { sortOrder: checks[0].sortOrder + index });
  }
}
