import { compact } from 'es-toolkit';
import fc from 'fast-check';
import { planMerge } from '../../src/domain/merge/planMerge';
import { buildRecordSet, listRowIds } from '../../src/domain/records/recordSets';
import { pickChangedFields, stampFields, stampNewRow } from '../../src/domain/records/stamps';
import { listForeignKeys, RECORD_TABLE_NAMES, TABLES } from '../../src/domain/records/tables';
import * as builders from '../builders';
import { NOW } from '../testServices';
import { pickValueFields } from './devices';

// Seeded random histories of three devices, each of which is its data and a clock. Values come from
// short lists, so that names collide and edits conflict often.

const SEED = 4;
const DEVICE_COUNT = 3;
const SETTINGS = { reminderHour: 8, reminderMinute: 0, expiryWarnDays: 30, defaultVessel: '' };

const TABLE_MODELS = {
  craft: {
    buildRow: builders.buildCraft,
    changes: [
      { name: 'LB1' },
      { name: 'lb1', personCapacity: 32 },
      { name: 'LB2' },
      { vesselName: 'MV Borealis' },
      { inspectionIntervalDays: 14 },
    ],
  },
  departments: {
    buildRow: builders.buildDepartment,
    changes: [{ name: 'Deck' }, { name: 'Hotel' }, { name: 'HOTEL' }],
  },
  checkItems: {
    buildRow: builders.buildCheckItem,
    changes: [{ name: 'Plugs' }, { name: 'Lights' }, { isEnabled: false }],
  },
  defectUpdates: {
    buildRow: builders.buildDefectUpdate,
    changes: [{ isVoided: true }, { isVoided: false }],
  },
  defects: {
    buildRow: builders.buildDefect,
    changes: [
      { status: 'COMPLETED', completedAt: NOW },
      { status: 'ACTIVE', completedAt: null },
      { workOrderNo: 'WO-1' },
      { workOrderNo: 'WO-2', isCritical: true },
      { workOrderNo: null },
    ],
  },
  photos: {
    buildRow: fields => builders.buildPhoto({ fileName: 'photo.jpg', ...fields }),
    changes: [{ caption: 'Aft' }, { caption: null, isInReport: true }],
  },
  gearItems: {
    buildRow: builders.buildGearItem,
    changes: [{ name: 'Water' }, { name: 'hand flares' }, { requiredQty: 4 }, { requiredQty: 9 }],
  },
  gearEntries: {
    buildRow: builders.buildGearEntry,
    changes: [
      { quantity: 2, countedAt: NOW },
      { quantity: 5, expiresAt: '2028-01-31' },
      { requiredQty: 12 },
      { requiredQty: 6 },
    ],
  },
  inspectionRecords: {
    buildRow: builders.buildInspectionRecord,
    changes: [{ inspectedAt: '2027-03-01' }, { isVoided: true }, { inspectorName: 'Bosun' }],
  },
  inspectionSchedules: {
    buildRow: builders.buildInspectionSchedule,
    changes: [{ intervalMonths: 6 }, { isEnabled: false }],
  },
  checklistDocs: {
    // A joined checklist keeps the file that each device already has, so one name stands for both.
    buildRow: fields => builders.buildChecklistDoc({ fileName: 'checklist.pdf', ...fields }),
    changes: [{ displayName: 'Weekly' }, { displayName: 'Monthly' }],
  },
};

/** Merges `incomingData` into `device`, and returns the plan. */
export async function mergeData(device, incomingData) {
  const plan = await planMerge(device.data, incomingData);
  device.data = plan.result;
  return plan;
}

/** Skips a row that no form would allow, because it repeats a natural key. */
function saveRow(device, tableName, row) {
  const { records } = device.data;
  const { getNaturalKey = ({ id }) => id } = TABLES[tableName];
  const otherRows = records[tableName].filter(({ id }) => id !== row.id);
  if (otherRows.every(other => getNaturalKey(other) !== getNaturalKey(row))) {
    device.data = { ...device.data, records: { ...records, [tableName]: [...otherRows, row] } };
  }
}

/** Returns `records` without the rows that have one of `ids`, as the foreign keys would leave them. */
export function deleteRows(records, ids) {
  const absentIds = new Set(ids);
  return buildRecordSet(tableName => {
    const listOrphanedKeys = row =>
      listForeignKeys(tableName).filter(key => absentIds.has(row[key.fieldName]));
    const isDeleted = row =>
      listRowIds(row).some(id => absentIds.has(id)) ||
      listOrphanedKeys(row).some(key => key.onDelete === 'CASCADE');
    records[tableName].filter(isDeleted).forEach(row => absentIds.add(row.id));
    return records[tableName]
      .filter(row => !isDeleted(row))
      .map(row => ({
        ...row,
        ...Object.fromEntries(listOrphanedKeys(row).map(key => [key.fieldName, null])),
      }));
  });
}

function selectRow(device, tableName, rowIndex) {
  const rows = device.data.records[tableName];
  return rows[rowIndex % rows.length];
}

const RECORD_ACTIONS = {
  CREATE(device, { tableName, rowIndex, changes }, id) {
    const parentEntries = listForeignKeys(tableName).map(key => [
      key.fieldName,
      selectRow(device, key.tableName, rowIndex)?.id ??
        (key.onDelete === 'SET_NULL' ? null : undefined),
    ]);
    const row = TABLE_MODELS[tableName].buildRow({
      ...changes,
      ...Object.fromEntries(parentEntries),
      id,
    });
    if (parentEntries.every(([, parentId]) => parentId !== undefined)) {
      saveRow(device, tableName, {
        ...row,
        ...stampNewRow(tableName, pickValueFields(row), device.now),
      });
    }
  },
  EDIT(device, { tableName, rowIndex, changes }) {
    const row = selectRow(device, tableName, rowIndex);
    if (row) {
      const fieldNames = Object.keys(pickChangedFields(changes, row));
      saveRow(device, tableName, {
        ...row,
        ...changes,
        ...stampFields(tableName, row, fieldNames, device.now),
      });
    }
  },
  MOVE(device, { rowIndex, idPrefix }) {
    const craft = selectRow(device, 'craft', idPrefix);
    if (craft) {
      const changes = { craftId: craft.id };
      RECORD_ACTIONS.EDIT(device, { tableName: 'defects', rowIndex, changes });
    }
  },
  DELETE(device, { tableName, rowIndex }) {
    const row = selectRow(device, tableName, rowIndex);
    const ids = row ? listRowIds(row) : [];
    const naturalKey = (row && TABLES[tableName].getNaturalKey?.(row)) ?? null;
    const { records, deletedIds } = device.data;
    device.data = {
      ...device.data,
      records: deleteRows(records, ids),
      deletedIds: [...deletedIds, ...ids.map(id => ({ id, tableName, naturalKey }))],
    };
  },
};

/** Returns the devices after `steps`, and every backup that one of them merged on the way. */
async function runHistory(steps) {
  const devices = Array.from({ length: DEVICE_COUNT }, () => ({
    data: { records: buildRecordSet(() => []), deletedIds: [], settings: SETTINGS },
    now: NOW,
  }));
  const merges = [];
  for (const [stepIndex, step] of steps.entries()) {
    const device = devices[step.deviceIndex];
    device.now = new Date(Date.parse(device.now) + step.hourCount * 3_600_000).toISOString();
    if (step.action === 'MERGE') {
      const incomingData = devices[step.rowIndex % DEVICE_COUNT].data;
      await mergeData(device, incomingData);
      merges.push({ device, incomingData });
    } else {
      // A join keeps the smallest id, so ids must not follow the order of creation.
      RECORD_ACTIONS[step.action](device, step, `${step.idPrefix}-${stepIndex}`);
    }
  }
  return { devices, merges };
}

function buildStepArbitrary(actions) {
  return fc.constantFrom(...RECORD_TABLE_NAMES).chain(tableName =>
    fc.record({
      action: fc.constantFrom(...actions),
      tableName: fc.constant(tableName),
      changes: fc.constantFrom(...TABLE_MODELS[tableName].changes),
      deviceIndex: fc.nat(DEVICE_COUNT - 1),
      rowIndex: fc.nat(5),
      idPrefix: fc.nat(9),
      // 0 gives equal stamps, and a negative count sets the clock back.
      hourCount: fc.constantFrom(0, 0, 1, 5, -72),
    }),
  );
}

/** Runs `assertProperty` on the outcome of each of `historyCount` histories. */
export function checkHistories(
  { hasDeletes, hasMoves = true, historyCount = 200 },
  assertProperty,
) {
  const actions = ['CREATE', 'CREATE', 'CREATE', 'CREATE', 'EDIT', 'EDIT', 'EDIT', 'MERGE'];
  const step = buildStepArbitrary(
    compact([...actions, hasMoves && 'MOVE', hasDeletes && 'DELETE']),
  );
  return fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 160, size: 'max' }), async steps => {
      await assertProperty(await runHistory(steps));
    }),
    { seed: SEED, numRuns: historyCount, unbiased: true },
  );
}
