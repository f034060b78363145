import { memoize, sortBy } from 'es-toolkit';
import type { ParseKeys } from 'i18next';
import { isEntryCounted } from '../../domain/gear/gearStatus';
import type { ColumnName, SheetKind } from '../../domain/spreadsheets/columns';
import { listSheetLots } from '../../domain/spreadsheets/gearStock';
import { sortByName } from '../../domain/text/names';
import { toLocalDate } from '../../domain/time/localTime';
import { getCraftLabels } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import type {
  Craft,
  Defect,
  GearEntry,
  GearItem,
  InspectionRecord,
  InspectionSchedule,
  Instant,
  RecordSet,
} from '../../types/entities';
import { getRequiredValue, groupByCraftId, indexById } from '../../utils/collections';

/** A date column holds a `CalendarDate`. Null and undefined are blank cells. */
export type ExportRow = Partial<Record<ColumnName, string | number | null>>;

type DateGetter = (instant: Instant | null) => string | null;

/** A large export needs the same few words tens of thousands of times. */
const getText = memoize((key: ParseKeys) => t(key));

function formatFlag(isSet: boolean): string {
  return getText(isSet ? 'backup.values.yes' : 'backup.values.no');
}

function buildCraftRow(craft: Craft, schedules: readonly InspectionSchedule[]): ExportRow {
  const { name, vesselName, personCapacity, inspectionIntervalDays } = craft;
  const intervals = schedules
    .filter(({ isEnabled }) => isEnabled)
    .map(({ kind, intervalMonths }) => [kind, intervalMonths]);
  return {
    craft: name,
    type: getText(`craft.types.${craft.type}`),
    side: getText(`craft.sides.${craft.side}`),
    vesselName,
    personCapacity,
    inspectionIntervalDays,
    ...Object.fromEntries(intervals),
  };
}

function buildLotRows(entry: GearEntry, item: GearItem, getDate: DateGetter): ExportRow[] {
  return listSheetLots(entry).map(({ quantity, expiresAt }) => ({
    item: item.name,
    unit: item.unit,
    requiredQty: entry.requiredQty,
    quantity: isEntryCounted(entry) ? quantity : null,
    expiresAt,
    hasExpiry: formatFlag(item.hasExpiry),
    countedAt: getDate(entry.countedAt),
  }));
}

function buildDefectRow(
  defect: Defect,
  department: string | undefined,
  getDate: DateGetter,
): ExportRow {
  const { title, reportedAt, dueAt, workOrderNo, notes } = defect;
  return {
    title,
    status: getText(`defects.statuses.${defect.status}`),
    reportedAt,
    dueAt,
    completedAt: getDate(defect.completedAt),
    department,
    workOrderNo,
    isCritical: formatFlag(defect.isCritical),
    notes,
  };
}

function buildInspectionRow(record: InspectionRecord): ExportRow {
  const { inspectedAt, inspectorName, engineRunMinutes, notes } = record;
  return {
    inspectedAt,
    inspectionKinds: record.inspectionKinds
      .map(kind => getText(`inspections.shortKinds.${kind}`))
      .join(', '),
    inspectorName,
    isSkipped: formatFlag(record.isSkipped),
    engineRunMinutes,
    notes,
    checkResults: record.checkResults
      .map(({ name, result }) => `${name}: ${getText(`spreadsheets.checkOutcomes.${result}`)}`)
      .join('\n'),
  };
}

/** Returns the rows of each sheet for `craftList`, in its order. */
export function buildExportRows(
  records: RecordSet,
  craftList: readonly Craft[],
  timeZone: string,
): Record<SheetKind, ExportRow[]> {
  const getDate: DateGetter = memoize(instant => instant && toLocalDate(instant, timeZone));
  const itemsById = indexById(records.gearItems);
  const departmentsById = indexById(records.departments);
  const schedulesByCraftId = groupByCraftId(records.inspectionSchedules);

  function listRowsByCraft<Row extends { craftId: string }>(
    rows: readonly Row[],
    buildRows: (row: Row) => ExportRow | ExportRow[],
  ): ExportRow[] {
    const rowsByCraftId = groupByCraftId(rows);
    return [...getCraftLabels(craftList)].flatMap(([craftId, label]) =>
      (rowsByCraftId.get(craftId) ?? []).flatMap(buildRows).map(row => ({ ...row, craft: label })),
    );
  }

  const itemOrder = new Map(sortByName(records.gearItems).map(({ id }, index) => [id, index]));
  const entries = sortBy(records.gearEntries, [entry => itemOrder.get(entry.gearItemId)]);
  const inspections = records.inspectionRecords.filter(record => !record.isVoided);
  return {
    CRAFT: craftList.map(craft => buildCraftRow(craft, schedulesByCraftId.get(craft.id) ?? [])),
    GEAR: listRowsByCraft(entries, entry =>
      buildLotRows(entry, getRequiredValue(itemsById, entry.gearItemId), getDate),
    ),
    DEFECTS: listRowsByCraft(sortBy(records.defects, ['status', 'reportedAt']), defect =>
      buildDefectRow(defect, departmentsById.get(defect.departmentId ?? '')?.name, getDate),
    ),
    INSPECTIONS: listRowsByCraft(sortBy(inspections, ['inspectedAt']), buildInspectionRow),
  };
}
