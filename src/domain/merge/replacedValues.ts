import { isEqual } from 'es-toolkit';
import type { GearEntry, RecordTableName, StampedRecord } from '../../types/entities';
import { isEntryCounted } from '../gear/gearStatus';
import { GEAR_ENTRY_TABLE, STOCK_FIELD } from '../gear/gearTables';
import { hasOneDate, listStockLots } from '../gear/lots';
import { defineDate } from '../records/definitions';
import { getFields } from '../records/tables';
import { toLocalDate } from '../time/localTime';
import { getStockKey, getValueKey, STOCK_FIELD_NAMES } from './keptValues';
import type { DisplayValue, RecordLabel, RecordReader } from './recordLabels';

/** Users see `completedAt` as a day, so two completions on one day are the same value. */
const COMPLETION_DATE_FIELD = defineDate('backup.merge.completionDate');

/** For a foreign key, the values are the names of the parents. */
export interface ReplacedValue {
  key: string;
  record: RecordLabel;
  fieldName: string;
  /** Names the field and words its values. */
  field: DisplayValue['field'];
  oldValue: unknown;
  newValue: unknown;
  /** True for Notes whose old text stays in the defect's updates. */
  isKeptAsUpdate?: boolean;
}

export interface ChangeReaders {
  oldReader: RecordReader;
  newReader: RecordReader;
  timeZone: string;
}

export function isBlankValue(value: unknown): boolean {
  return value === null || value === '' || (Array.isArray(value) && value.length === 0);
}

/** A blank or an uncounted quantity is filled, not replaced. A reopening is listed as the status. */
function isReplacement(
  oldRow: StampedRecord,
  { fieldName, oldValue, newValue }: ReplacedValue,
): boolean {
  const isUncounted = fieldName === 'quantity' && !isEntryCounted(oldRow as GearEntry);
  const isReopened = fieldName === 'completedAt' && newValue === null;
  return !isBlankValue(oldValue) && !isUncounted && !isReopened && !isEqual(oldValue, newValue);
}

/**
 * The stored fields of split stock only make sense together, so this lists them as one value: the
 * stock by date, or only the totals if one of them is 0.
 */
function combineStockValues(
  values: ReplacedValue[],
  oldEntry: GearEntry,
  newEntry: GearEntry,
  record: RecordLabel,
): ReplacedValue[] {
  if (!isEntryCounted(oldEntry) || (hasOneDate(oldEntry) && hasOneDate(newEntry))) {
    return values;
  }
  const entries = [oldEntry, newEntry];
  const hasStock = entries.every(entry => entry.quantity > 0);
  const [oldValue, newValue] = entries.map(entry =>
    hasStock ? listStockLots(entry) : entry.quantity,
  );
  const field = hasStock ? STOCK_FIELD : GEAR_ENTRY_TABLE.fields.quantity;
  const key = getStockKey(oldEntry);
  const stockValue = { key, record, fieldName: 'quantity', field, oldValue, newValue };
  const otherValues = values.filter(({ fieldName }) => !STOCK_FIELD_NAMES.includes(fieldName));
  return isEqual(oldValue, newValue) ? otherValues : [stockValue, ...otherValues];
}

/** Lists the values of `localRow` that `newRow` overwrites. Both refer to the new parents. */
export function listReplacedValues(
  tableName: RecordTableName,
  localRow: StampedRecord,
  newRow: StampedRecord,
  { oldReader, newReader, timeZone }: ChangeReaders,
): ReplacedValue[] {
  const oldRow = oldReader.getRow(tableName, localRow.id);
  const record = newReader.getLabel(tableName, newRow);

  function readValue(reader: RecordReader, row: StampedRecord, fieldName: string): unknown {
    const { value } = reader.getDisplayValue(tableName, row, fieldName);
    return fieldName === 'completedAt' && value ? toLocalDate(value as string, timeZone) : value;
  }

  const values = Object.entries(getFields(tableName))
    .filter(([fieldName]) => Reflect.get(localRow, fieldName) !== Reflect.get(newRow, fieldName))
    .map(([fieldName, field]) => ({
      key: getValueKey(tableName, localRow, fieldName),
      record,
      fieldName,
      field: fieldName === 'completedAt' ? COMPLETION_DATE_FIELD : field,
      oldValue: readValue(oldReader, oldRow, fieldName),
      newValue: readValue(newReader, newRow, fieldName),
    }))
    .filter(value => value.field.labelKey !== null && isReplacement(oldRow, value));
  return tableName === 'gearEntries'
    ? combineStockValues(values, oldRow as GearEntry, newRow as GearEntry, record)
    : values;
}
