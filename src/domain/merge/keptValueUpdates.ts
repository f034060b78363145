import type { Defect, DefectUpdate, Instant } from '../../types/entities';
import { getRequiredValue } from '../../utils/collections';
import { getFieldStamp, stampFields } from '../records/stamps';
import { MAX_ID_LENGTH } from '../records/valueSchemas';
import { toLocalDate } from '../time/localTime';
import type { MergedTables } from './mergedTables';

// The update that records the other device's change arrives even if the user keeps the local value.
// These functions make the defect's updates agree with that value again. Each takes the restamped
// `defect`, and `tables`, the merge that would have replaced the value.

function buildUpdate(
  defect: Defect,
  { kind, text }: Pick<DefectUpdate, 'kind' | 'text'>,
  stamp: Instant,
  timeZone: string,
): DefectUpdate {
  return {
    id: `${Date.parse(stamp)}.${kind}.${defect.id}`.slice(0, MAX_ID_LENGTH),
    defectId: defect.id,
    kind,
    text,
    authorName: '',
    writtenAt: toLocalDate(stamp, timeZone),
    photoId: null,
    isVoided: false,
    createdAt: stamp,
    updatedAt: stamp,
    fieldUpdatedAt: {},
  };
}

/** Returns `update` voided, and a `NOTE` with its text and photo if it has either. */
function voidUpdate(update: DefectUpdate, stamp: Instant): DefectUpdate[] {
  const stamps = stampFields('defectUpdates', update, ['isVoided'], stamp);
  const voidedUpdate = { ...update, ...stamps, isVoided: true };
  const noteId = `NOTE.${update.id}`.slice(0, MAX_ID_LENGTH);
  return update.text !== '' || update.photoId !== null
    ? [voidedUpdate, { ...update, id: noteId, kind: 'NOTE' }]
    : [voidedUpdate];
}

/**
 * A defect that stays active is reopened. One that stays completed keeps its own close-out and date,
 * so the other device's completions and reopenings are voided.
 */
export function correctStatusUpdates(
  defect: Defect,
  tables: MergedTables,
  timeZone: string,
): DefectUpdate[] {
  const stamp = getFieldStamp('defects', defect, 'status');
  if (defect.status === 'ACTIVE') {
    return [buildUpdate(defect, { kind: 'REOPENED', text: '' }, stamp, timeZone)];
  }
  return tables.defectUpdates.matches
    .filter(({ row, localRows }) => row.defectId === defect.id && localRows.length === 0)
    .filter(({ row }) => !row.isVoided && (row.kind === 'COMPLETED' || row.kind === 'REOPENED'))
    .flatMap(({ row }) => voidUpdate(row, stamp));
}

export function buildMovedBackUpdate(
  defect: Defect,
  tables: MergedTables,
  timeZone: string,
): DefectUpdate {
  const { craftId } = getRequiredValue(tables.defects.rowsById, defect.id);
  const text = getRequiredValue(tables.craft.rowsById, craftId).name;
  const stamp = getFieldStamp('defects', defect, 'craftId');
  return buildUpdate(defect, { kind: 'MOVED', text }, stamp, timeZone);
}
