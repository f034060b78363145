import { foldText } from '../text/names';
import { listImportedColumnNames, type ColumnName, type SheetKind } from './columns';
import type { Cell } from './sheets';

/** The usual headers of each column, the most specific first. Each list has the export's header. */
const HEADERS: Record<ColumnName, string> = {
  craft: `craft, boat, lifeboat, lb, craft name, boat name, lifeboat name, boat no, lifeboat no,
    lb no, survival craft, boat id`,
  vesselName: 'vessel, vessel name, ship, ship name',
  type: 'type, craft type, boat type',
  side: 'side, ship side',
  personCapacity: 'capacity, persons, person capacity, no of persons, pax',
  inspectionIntervalDays: 'routine interval, inspection interval, interval',
  MONTHLY: 'monthly interval',
  LAUNCH: 'launch interval',
  ANNUAL: 'annual interval',
  FIVE_YEARLY: 'five-yearly interval',
  item: `item, item name, item description, equipment, equipment name, description, gear, article,
    name`,
  unit: 'unit, units, uom, unit of measure',
  requiredQty: `required, required qty, qty required, req, req qty, qty req, reqd, reqd qty,
    qty reqd, min, min qty, minimum, minimum qty, solas qty, standard qty, should be`,
  quantity: `qty on board, on board qty, on board, actual qty, qty actual, actual, in stock, rob,
    qty in stock, o/b, qty o/b, qty found, qty present, present, qty available, available,
    qty counted, current qty, qty, stock, count, amount`,
  expiresAt: `expiry, expiry date, exp date, exp, expires, expires on, expires at, expire date,
    expiration, expiration date, date of expiry, best before, use by, valid until,
    valid till, valid to, validity, expired date, date expiry`,
  hasExpiry: 'has expiry',
  countedAt: 'counted on, date counted, last counted',
  title: `defect, title, defect description, description of defect, deficiency, fault, finding,
    problem, issue, job, job title, job description, description`,
  status: 'status, state, job status',
  reportedAt: `reported, date reported, reported date, reported on, reported at, report date,
    date raised, raised, date found, opened, date opened, date`,
  dueAt: 'fix by, due, due date, target date, deadline',
  completedAt: `completed on, date completed, completed date, completed at, completion date,
    date closed, closed on, closed date, date done, date rectified, rectified date, date fixed,
    completed, closed, done, rectified, fixed`,
  department: 'department, dept, responsible dept',
  workOrderNo: `amos work order, work order, work order no, wo, wo no, amos, amos no, amos wo,
    amos wo no, job no`,
  isCritical: 'critical, is critical, safety critical',
  notes: 'notes, note, remarks, remark, comments, comment, details, description',
  inspectedAt: `inspected on, inspected, inspected at, inspection date, date inspected,
    date of inspection, last inspection, date`,
  inspectionKinds: 'inspection, inspection type, type of inspection, kind, type',
  inspectorName: 'inspector, inspected by, checked by, done by, officer, by',
  isSkipped: 'skipped',
  engineRunMinutes: 'engine run, engine run minutes, engine minutes',
  checkResults: 'check results',
};

/** Several kinds of list have these, so they say little about the kind. */
const GENERIC_HEADERS = `item, description, equipment, name, type, status, date, notes, note, remarks,
  remark, comments, comment, details`;

const REMARK_PATTERN = /[([]([^)\]]{0,40})[)\]]/g;

function normalizeHeader(text: string): string {
  return foldText(text)
    .replace('quantity', 'qty')
    .replace(/number|#/, 'no')
    .replace(/[\s.,:*?/'’_-]/g, '');
}

const HEADER_KEYS = new Map(
  Object.entries(HEADERS).map(([name, headers]) => [name, headers.split(',').map(normalizeHeader)]),
);
const KNOWN_HEADER_KEYS = new Set([...HEADER_KEYS.values()].flat());
const GENERIC_HEADER_KEYS = new Set(GENERIC_HEADERS.split(',').map(normalizeHeader));

/**
 * Ignores case, spacing and punctuation. A remark in brackets counts in "Qty (required)", where it
 * completes a usual header, and not in "Exp. date (dd/mm/yy)".
 */
export function getHeaderKey(header: Cell): string {
  const text = foldText(String(header));
  const key = normalizeHeader(text.replace(REMARK_PATTERN, ''));
  const remark = normalizeHeader([...text.matchAll(REMARK_PATTERN)].at(0)?.[1] ?? '');
  return [key + remark, remark + key].find(fullKey => KNOWN_HEADER_KEYS.has(fullKey)) ?? key;
}

export function isGenericHeaderKey(headerKey: string): boolean {
  return GENERIC_HEADER_KEYS.has(headerKey);
}

export type ColumnIndexes = Partial<Record<ColumnName, number>>;

/**
 * Gives each column of `kind` the best of `headerKeys` that is still free. An "Item" column often
 * holds line numbers, so a name is never read from a column whose samples are numbers.
 */
export function matchColumns(
  kind: SheetKind,
  headerKeys: readonly string[],
  listSamples: (columnIndex: number) => string[],
): ColumnIndexes {
  function hasOnly(pattern: RegExp, columnIndex: number): boolean {
    const samples = listSamples(columnIndex);
    return samples.length > 0 && samples.every(text => pattern.test(text));
  }

  const columnIndexes: ColumnIndexes = {};
  for (const columnName of listImportedColumnNames(kind)) {
    const isName = columnName === 'item' || columnName === 'title';
    const columnIndex = HEADER_KEYS.get(columnName)
      ?.map(key => headerKeys.indexOf(key))
      .filter(index => index >= 0 && !Object.values(columnIndexes).includes(index))
      .find(index => !(isName && hasOnly(/^[\d.]+$/, index)));
    if (columnIndex !== undefined) {
      columnIndexes[columnName] = columnIndex;
    }
  }
  // In a list of craft, "Name" is the craft's.
  if (kind === 'CRAFT' && headerKeys.includes('name')) {
    columnIndexes.craft ??= headerKeys.indexOf('name');
  }
  // Beside a column such as "On board", "Qty" is what the craft should carry.
  const qtyIndex = headerKeys.indexOf('qty');
  if (kind === 'GEAR' && qtyIndex >= 0 && qtyIndex !== columnIndexes.quantity) {
    columnIndexes.requiredQty ??= qtyIndex;
  }
  // A column such as "Closed" holds either a date, or Yes and No.
  const { completedAt, ...otherIndexes } = columnIndexes;
  const isStatus = completedAt !== undefined && hasOnly(/^(y|yes|n|no|✓|✔)$/i, completedAt);
  return isStatus ? { status: completedAt, ...otherIndexes } : columnIndexes;
}
