import type { RecordSet, RecordTableName, RecordTables } from '../../types/entities';
import { getRequiredValue, groupBy, indexById } from '../../utils/collections';
import { isDeepEqual } from '../../utils/isDeepEqual';
import { mapTables } from '../backup/recordSets';
import { getRequiredQty } from '../gearStatus';
import { EPOCH, getFieldStamp } from '../stamps';
import type { RecordLabel } from './recordLabels';

/**
 * The fields that a user can edit, in the order in which the summary lists them. An item's
 * `requiredQty` is listed as the `requiredQtyOverride` of each entry that it changes.
 */
const LISTED_FIELD_NAMES = [
  'status',
  'notes',
  'title',
  'workOrderNo',
  'departmentId',
  'isCritical',
  'quantity',
  'expiresAt',
  'requiredQtyOverride',
  'unit',
  'hasExpiry',
  'caption',
  'markup',
  'isInReport',
  'name',
  'vesselName',
  'type',
  'side',
  'personCapacity',
  'inspectionIntervalDays',
  'inspectedAt',
  'inspectionKinds',
  'inspectorName',
  'isSkipped',
  'isVoided',
  'intervalMonths',
  'isEnabled',
  'displayName',
] as const;

export type ListedFieldName = (typeof LISTED_FIELD_NAMES)[number];
type ListedValues = Partial<Record<ListedFieldName, unknown>>;
type AnyRecord = RecordTables[RecordTableName];

/** For `departmentId` the values are names, and for `requiredQtyOverride` effective quantities. */
export interface ReplacedValue {
  record: RecordLabel;
  fieldName: ListedFieldName;
  oldValue: unknown;
  newValue: unknown;
}

export interface ComparedRecord {
  record: RecordLabel;
  localIds: string[];
}

export function isBlankValue(value: unknown): boolean {
  return value === null || value === '' || (Array.isArray(value) && value.length === 0);
}

/** Returns a function that gives the values of a row of `records` as the user sees them. */
function createValueReader(
  records: RecordSet,
): (tableName: RecordTableName, id: string) => ListedValues {
  const rowsByTable = mapTables(tableName => indexById<AnyRecord>(records[tableName]));
  const departmentsById = indexById(records.departments);
  const gearItemsById = indexById(records.gearItems);
  return (tableName, id) => {
    const row = getRequiredValue(rowsByTable[tableName], id);
    if ('departmentId' in row && row.departmentId !== null) {
      return { ...row, departmentId: getRequiredValue(departmentsById, row.departmentId).name };
    }
    if ('gearItemId' in row) {
      const { requiredQty } = getRequiredValue(gearItemsById, row.gearItemId);
      const isUncounted = row.quantity === 0 && getFieldStamp(row, 'quantity') === EPOCH;
      return {
        ...row,
        quantity: isUncounted ? null : row.quantity,
        requiredQtyOverride: getRequiredQty({ ...row, requiredQty }),
      };
    }
    return row;
  };
}

/** Filling a blank field replaces nothing. */
function compareValues(
  record: RecordLabel,
  oldValues: ListedValues,
  newValues: ListedValues,
): ReplacedValue[] {
  const replacedValues: ReplacedValue[] = [];
  for (const fieldName of Object.keys(oldValues) as ListedFieldName[]) {
    const oldValue = oldValues[fieldName];
    const newValue = newValues[fieldName];
    const isCandidate = oldValue !== newValue && LISTED_FIELD_NAMES.includes(fieldName);
    if (isCandidate && !isDeepEqual(oldValue, newValue) && !isBlankValue(oldValue)) {
      replacedValues.push({ record, fieldName, oldValue, newValue });
    }
  }
  return replacedValues;
}

/** Lists the local values that the merge overwrites. */
export function listReplacedValues(
  comparedRecords: readonly ComparedRecord[],
  localRecords: RecordSet,
  mergedRecords: RecordSet,
): ReplacedValue[] {
  const readOldValues = createValueReader(localRecords);
  const readNewValues = createValueReader(mergedRecords);
  const replacedValues = comparedRecords.flatMap(({ record, localIds }) =>
    localIds.flatMap(localId =>
      compareValues(
        record,
        readOldValues(record.tableName, localId),
        readNewValues(record.tableName, record.id),
      ),
    ),
  );
  const valuesByFieldName = groupBy(replacedValues, value => value.fieldName);
  return LISTED_FIELD_NAMES.flatMap(fieldName => valuesByFieldName.get(fieldName) ?? []);
}
