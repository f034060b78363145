import type {
  Defect,
  DefectUpdate,
  RecordSet,
  RecordTableName,
  StampedRecord,
} from '../../types/entities';
import { buildRecordSet } from '../records/recordSets';
import { getFieldStamp, getStampKey, stampFields } from '../records/stamps';
import { getFields } from '../records/tables';
import { MAX_ID_LENGTH } from '../records/valueSchemas';
import { toLocalDate } from '../time/localTime';
import type { MergeInput } from './mergeAnswers';
import type { MergedTables } from './mergedTables';

/** Identifies a value of a local row. Fields that share a stamp have one key. */
export function getValueKey(tableName: RecordTableName, rowId: string, fieldName: string): string {
  return `${tableName}/${rowId}/${getStampKey(tableName, fieldName)}`;
}

/** The other device's `COMPLETED` update still arrives, so a defect that stays active needs this one. */
function buildReopenedUpdate(defect: Defect, timeZone: string): DefectUpdate {
  const stamp = getFieldStamp('defects', defect, 'status');
  return {
    id: `${Date.parse(stamp)}.reopened.${defect.id}`.slice(0, MAX_ID_LENGTH),
    defectId: defect.id,
    kind: 'REOPENED',
    text: '',
    authorName: '',
    writtenAt: toLocalDate(stamp, timeZone),
    photoId: null,
    isVoided: false,
    createdAt: stamp,
    updatedAt: stamp,
    fieldUpdatedAt: {},
  };
}

/**
 * Returns the local records as if the user had just typed each kept value again. Its stamp is later
 * than the one in `tables`, the merge that would replace it, so it wins here and on other devices.
 */
export function restampKeptValues(
  { localData, keptValueKeys, now, timeZone }: MergeInput,
  tables: MergedTables,
): RecordSet {
  const keptKeys = new Set(keptValueKeys);
  const keptRowIds = new Set(keptValueKeys.map(key => key.split('/')[1]));

  function restampRow<Row extends StampedRecord>(tableName: RecordTableName, localRow: Row): Row {
    const mergedRow = tables[tableName].rowsById.get(localRow.id) ?? localRow;
    let row = localRow;
    for (const fieldName of Object.keys(getFields(tableName))) {
      if (keptKeys.has(getValueKey(tableName, row.id, fieldName))) {
        const winningStamps = stampFields(tableName, mergedRow, [fieldName], now);
        const stamp = getFieldStamp(tableName, winningStamps, fieldName);
        row = { ...row, ...stampFields(tableName, row, [fieldName], stamp) };
      }
    }
    return row;
  }

  const records = buildRecordSet(tableName =>
    localData.records[tableName].map(row =>
      keptRowIds.has(row.id) ? restampRow(tableName, row) : row,
    ),
  );
  const reopenedUpdates = records.defects
    .filter(
      ({ id, status }) => status === 'ACTIVE' && keptKeys.has(getValueKey('defects', id, 'status')),
    )
    .map(defect => buildReopenedUpdate(defect, timeZone));
  return { ...records, defectUpdates: [...records.defectUpdates, ...reopenedUpdates] };
}
