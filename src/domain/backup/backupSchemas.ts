import { z } from 'zod';
import {
  CRAFT_SIDES,
  CRAFT_TYPES,
  DEFECT_STATUSES,
  INSPECTION_KINDS,
  RECORD_TABLE_NAMES,
  SCHEDULE_KINDS,
  type Instant,
  type RecordTableName,
  type RecordTables,
} from '../../types/entities';
import { isCalendarDate } from '../dates';
import { markupSchema } from '../markup';
import { EPOCH } from '../stamps';
import { SCHEMA_VERSION } from './backupFormat';
import { mapTables } from './recordSets';

// The limits of the forms do not apply here. These limits only keep date arithmetic in range.
const MAX_INTERVAL_DAYS = 36_600;
const MAX_INTERVAL_MONTHS = 1_200;
const SUPPORTED_YEAR_PATTERN = /^[1-8]/;

const NORMALIZED_INSTANT_PATTERN = z.regexes.datetime({ precision: 3 });

/** Accepts null and an absent key, and gives `fallback` for both. */
function addFallback<Value>(schema: z.ZodType<Value>, fallback: NoInfer<Value>): z.ZodType<Value> {
  return schema.nullish().transform(value => value ?? fallback);
}

/** Accepts null and an absent key, and gives null for both. */
function allowNull<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return schema.nullable().default(null);
}

/** Instants are compared as strings, so each must have the form that `toISOString` prints. */
function isNormalizedInstant(value: unknown): boolean {
  return (
    typeof value === 'string' &&
    NORMALIZED_INSTANT_PATTERN.test(value) &&
    SUPPORTED_YEAR_PATTERN.test(value)
  );
}

function hasNormalizedInstants(value: unknown): boolean {
  return (
    typeof value === 'object' &&
    value !== null &&
    !Array.isArray(value) &&
    Object.values(value).every(isNormalizedInstant)
  );
}

const id = z.string().regex(/^[\w.:-]{1,100}$/);
// The database drops NUL characters, so text that kept them would differ from its stored row.
const text = z.string().overwrite(value => value.replaceAll('\0', ''));
const name = text.regex(/\S/);
const optionalText = addFallback(text, '');
const flag = addFallback(z.boolean(), false);
const count = z.int32().min(0);
const positiveCount = z.int32().min(1);
const date = z.string().refine(isCalendarDate);
// Half of all values are instants. The first alternatives accept an export of this app without
// converting or copying them, which is several times faster.
const instant = z.union([
  z.custom<Instant>(isNormalizedInstant),
  z.iso
    .datetime({ offset: true })
    .regex(SUPPORTED_YEAR_PATTERN)
    .transform(value => new Date(value).toISOString()),
]);
const stamps = z.union([
  z.custom<Record<string, Instant>>(hasNormalizedInstants),
  z.record(z.string(), instant),
]);
const fileName = name.refine(value => !/[/\\]|^\.\.?$/.test(value));

const stampedRow = z.object({
  id,
  updatedAt: addFallback(instant, EPOCH),
  fieldUpdatedAt: addFallback(stamps, {}),
});
const aliasedRow = stampedRow.extend({ aliasIds: addFallback(z.array(id), []) });

const defectRow = stampedRow
  .extend({
    craftId: id,
    title: name,
    notes: optionalText,
    departmentId: allowNull(id),
    workOrderNo: allowNull(text),
    isCritical: flag,
    status: z.enum(DEFECT_STATUSES),
    reportedAt: date,
    completedAt: allowNull(instant),
    createdAt: instant,
  })
  // The app relies on `completedAt` being set exactly when a defect is completed.
  .refine(defect => defect.status === 'ACTIVE' || defect.completedAt !== null, {
    path: ['completedAt'],
  })
  .overwrite(defect => (defect.status === 'ACTIVE' ? { ...defect, completedAt: null } : defect));

export const ROW_SCHEMAS: { [Table in RecordTableName]: z.ZodType<RecordTables[Table]> } = {
  craft: aliasedRow.extend({
    name,
    type: z.enum(CRAFT_TYPES),
    side: z.enum(CRAFT_SIDES),
    vesselName: optionalText,
    inspectionIntervalDays: positiveCount.max(MAX_INTERVAL_DAYS),
    personCapacity: allowNull(positiveCount),
    lastInspectionAt: allowNull(date),
    createdAt: instant,
  }),
  departments: aliasedRow.extend({ name, sortOrder: z.int32() }),
  defects: defectRow,
  photos: stampedRow.extend({
    defectId: id,
    fileName,
    caption: allowNull(text),
    width: positiveCount,
    height: positiveCount,
    markup: addFallback(markupSchema, []),
    isInReport: flag,
    createdAt: instant,
  }),
  gearItems: aliasedRow.extend({
    name,
    unit: optionalText,
    requiredQty: count,
    hasExpiry: flag,
    createdAt: instant,
  }),
  gearEntries: aliasedRow.extend({
    gearItemId: id,
    craftId: id,
    quantity: count,
    requiredQtyOverride: allowNull(count),
    expiresAt: allowNull(date),
  }),
  inspectionRecords: stampedRow.extend({
    craftId: id,
    inspectedAt: date,
    notes: optionalText,
    inspectionKinds: addFallback(z.array(z.enum(INSPECTION_KINDS)).min(1), ['ROUTINE']),
    inspectorName: optionalText,
    isSkipped: flag,
    isVoided: flag,
  }),
  inspectionSchedules: aliasedRow.extend({
    craftId: id,
    kind: z.enum(SCHEDULE_KINDS),
    intervalMonths: positiveCount.max(MAX_INTERVAL_MONTHS),
    isEnabled: addFallback(z.boolean(), true),
  }),
  checklistDocs: aliasedRow.extend({
    displayName: name,
    fileName,
    sizeBytes: count,
    importedAt: instant,
  }),
};

export const versionSchema = z.object({ schemaVersion: z.int() });

const unparsedRows = z.array(z.unknown());

/** The top level of `data.json`. Rows are parsed one by one, to stop at the first invalid row. */
export const documentSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  exportedAt: instant,
  deviceId: z.string(),
  deviceName: optionalText,
  isPartial: flag,
  ...mapTables(() => unparsedRows),
  inspectionSchedules: addFallback(unparsedRows, []),
  deletedIds: addFallback(z.array(z.object({ id, tableName: z.enum(RECORD_TABLE_NAMES) })), []),
  settings: z.object({
    reminderHour: count.max(23),
    reminderMinute: count.max(59),
    expiryWarnDays: positiveCount.max(MAX_INTERVAL_DAYS),
    defaultVessel: optionalText,
  }),
});
